import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {useServices} from '../../features/store/ServicesContext';

/** A new screen gains focus before the previous one loses it, so the requests overlap. */
let requestCount = 0;

/** Keeps the display on while the calling screen is focused. */
export function useKeepScreenOn(): void {
  const {screenWakeLock} = useServices();

  useFocusEffect(
    useCallback(() => {
      requestCount += 1;
      screenWakeLock.setKeepScreenOn(true);
      return () => {
        requestCount -= 1;
        screenWakeLock.setKeepScreenOn(requestCount > 0);
      };
    }, [screenWakeLock]),
  );
}
