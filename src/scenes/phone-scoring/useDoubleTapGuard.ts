import {useLayoutEffect, useRef} from 'react';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Calls `onPress` unless the press is the second of a double tap. */
type HandlePress = (controlId: string, onPress: () => void) => void;

/**
 * Guards each control separately, so quick taps on different controls all count. After
 * mounting and after an overlay closes, it guards them all: the first tap has changed
 * the screen, and the second hits whichever control is now at that position.
 */
export function useDoubleTapGuard(isOverlayOpen = false): HandlePress {
  const lastPressRef = useRef({controlId: '', timeMs: 0});
  const layoutTimeMsRef = useRef(0);

  useLayoutEffect(() => {
    layoutTimeMsRef.current = Date.now();
  }, [isOverlayOpen]);

  return (controlId, onPress) => {
    const lastPress = lastPressRef.current;
    const isRepeated =
      lastPress.controlId === controlId && isWithinTimeout(lastPress.timeMs);
    if (isRepeated || isWithinTimeout(layoutTimeMsRef.current)) {
      return;
    }
    lastPressRef.current = {controlId, timeMs: Date.now()};
    onPress();
  };
}

/** Uses the absolute difference, so that a clock that is set back blocks no input. */
function isWithinTimeout(timeMs: number): boolean {
  return Math.abs(Date.now() - timeMs) < DOUBLE_TAP_TIMEOUT_MS;
}
