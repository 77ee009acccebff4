import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';

import {ScreenFocusContext} from '../components/Screen';

interface ScreenLayoutProps {
  children: ReactNode;
}

/** The `screenLayout` of both navigators. It tells components whether their screen is visible. */
export function renderScreenLayout({
  children,
}: ScreenLayoutProps): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

function ScreenFocusProvider({children}: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>;
}
