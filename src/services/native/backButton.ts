import {BackHandler} from 'react-native';

import type {BackButton} from '../BackButton';

export const backButton: BackButton = {
  addPressListener(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
