import {useLayoutEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {createProgressAnimation} from './createProgressAnimation';
import {useReducedMotion} from './useReducedMotion';

/** Returns a progress that runs from 0 to 1 when `value` changes. With reduced motion it stays 1. */
export function useChangeAnimation(
  value: string | boolean,
  durationMs: number,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(1));
  const previousValue = useRef(value);
  const isReducedMotion = useReducedMotion();

  useLayoutEffect(() => {
    const hasChanged = previousValue.current !== value;
    previousValue.current = value;
    if (hasChanged && !isReducedMotion) {
      progress.setValue(0);
      createProgressAnimation(progress, durationMs).start();
    }
  }, [value, isReducedMotion, progress, durationMs]);

  return progress;
}
