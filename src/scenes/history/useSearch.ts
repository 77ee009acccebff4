import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useServices} from '../../features/store/ServicesContext';

export interface SearchModel {
  isOpen: boolean;
  /** Empty while the search is closed. */
  text: string;
  changeText: (text: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
}

/** The system Back closes an open search before it leaves the screen. */
export function useSearch(): SearchModel {
  const {backButton} = useServices();
  const [text, setText] = useState<string | null>(null);
  const isOpen = text !== null;

  useFocusEffect(
    useCallback(
      () =>
        isOpen ? backButton.addPressListener(() => setText(null)) : undefined,
      [backButton, isOpen],
    ),
  );

  return {
    isOpen,
    text: text ?? '',
    changeText: setText,
    openSearch: () => setText(''),
    closeSearch: () => setText(null),
  };
}
