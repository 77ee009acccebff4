import type {Side} from '@wristpoint/domain';
import {type ComponentProps, useEffect, useRef, useState} from 'react';

import {createRotaryFilter} from './rotaryFilter';

// The values of InputFilter.kt.
const LONG_PRESS_MS = 600;
const DEBOUNCE_MS = 400;

interface ScoreInputOptions {
  isEnabled: boolean;
  onPoint: (side: Side) => void;
  onUndo: () => void;
}

export interface ScoreInput {
  /** Returns the props of a button that scores for `side` on release, and undoes when held. */
  getPressProps(side: Side): ComponentProps<'button'>;
  cancelPress(): void;
  rotateCrown(distanceDp: number): void;
}

export function useScoreInput({
  isEnabled,
  onPoint,
  onUndo,
}: ScoreInputOptions): ScoreInput {
  const [isDebouncing, setIsDebouncing] = useState(false);
  const [filterRotation] = useState(createRotaryFilter);
  const longPressTimer = useRef<number>(undefined);

  // The second tap of a double tap on Start, Resume or Undo lands on the scoreboard.
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(isEnabled), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      setIsArmed(false);
    };
  }, [isEnabled]);
  const isReady = isEnabled && isArmed && !isDebouncing;

  function runAction(action: () => void): void {
    setIsDebouncing(true);
    setTimeout(() => setIsDebouncing(false), DEBOUNCE_MS);
    action();
  }

  function requestPoint(side: Side): void {
    if (isReady) {
      runAction(() => onPoint(side));
    }
  }

  function cancelPress(): void {
    clearTimeout(longPressTimer.current);
    longPressTimer.current = undefined;
  }

  function startPress(): void {
    const isMultiTouch = longPressTimer.current !== undefined;
    cancelPress();
    if (isEnabled && !isMultiTouch) {
      longPressTimer.current = window.setTimeout(() => {
        cancelPress();
        runAction(onUndo);
      }, LONG_PRESS_MS);
    }
  }

  function releasePress(side: Side): void {
    if (longPressTimer.current !== undefined) {
      cancelPress();
      requestPoint(side);
    }
  }

  return {
    getPressProps: side => ({
      'aria-disabled': !isReady,
      onPointerDown: startPress,
      onPointerUp: () => releasePress(side),
      onPointerLeave: cancelPress,
      onClick(event) {
        const isKeyboardClick = event.detail === 0;
        if (isKeyboardClick) {
          requestPoint(side);
        }
      },
    }),
    cancelPress,
    rotateCrown(distanceDp) {
      const side = filterRotation(distanceDp, performance.now());
      if (side !== null) {
        requestPoint(side);
      }
    },
  };
}
