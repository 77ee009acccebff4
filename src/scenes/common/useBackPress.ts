import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {useServices} from '../../features/store/ServicesContext';

/** While `isEnabled` on the focused screen, the system Back calls `onPress` instead of leaving. */
export function useBackPress(isEnabled: boolean, onPress: () => void): void {
  const {backButton} = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () =>
      isActive ? backButton.addPressListener(() => handlePress()) : undefined,
    [backButton, isActive],
  );
}
