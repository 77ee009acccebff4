import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Caches the system setting, which can only be read asynchronously. */
let isReducedMotionEnabled = false;

function subscribeToReducedMotion(listener: () => void): () => void {
  const updateSetting = (isEnabled: boolean): void => {
    isReducedMotionEnabled = isEnabled;
    listener();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    updateSetting,
  );
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(
    subscribeToReducedMotion,
    () => isReducedMotionEnabled,
  );
}
