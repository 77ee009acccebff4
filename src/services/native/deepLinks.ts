import {Linking} from 'react-native';
import type {DeepLinks} from '../DeepLinks';

export const deepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
