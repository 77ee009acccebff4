import './styles/case.css';
import './styles/screens.css';
import './styles/scoreboard.css';

import {type ReactElement, useRef} from 'react';

import {useDragGestures} from './input/useDragGestures';
import {useScoreInput} from './input/useScoreInput';
import {AmbientScreen} from './screens/AmbientScreen';
import {RouteScreen} from './screens/RouteScreen';
import type {ScreenProps} from './useWatchViewModel';
import {WatchCase} from './WatchCase';

interface WatchProps extends ScreenProps {
  diameterDp: number;
  isAmbient: boolean;
  onWake: () => void;
}

/** The stand-in for wear/app: the same screens and inputs, over the rules in `domain/`. */
export function Watch({
  watch,
  diameterDp,
  isAmbient,
  onWake,
}: WatchProps): ReactElement {
  const screenRef = useRef<HTMLElement>(null);
  const isScoring = watch.route === 'scoreboard' && !isAmbient;
  const input = useScoreInput({
    isEnabled: isScoring,
    onPoint: watch.awardPoint,
    onUndo: watch.undoAction,
  });
  const gestureProps = useDragGestures({
    onDrag: input.cancelPress,
    onSwipeLeft: () => isScoring && watch.openRoute('menu'),
    onSwipeRight: isAmbient ? onWake : watch.goBack,
  });

  function scrollScreen(distanceDp: number): void {
    screenRef.current?.scrollBy(0, distanceDp);
  }

  return (
    <WatchCase
      input={input}
      vibration={watch.lastVibration}
      onRotate={isScoring ? input.rotateCrown : scrollScreen}>
      <section
        // A new element starts at the top, and fits its text to the diameter.
        key={`${watch.route}-${diameterDp}`}
        ref={screenRef}
        className="watch-screen"
        aria-label="Watch screen"
        style={{width: diameterDp, height: diameterDp}}
        {...gestureProps}>
        {isAmbient ? (
          <AmbientScreen watch={watch} onWake={onWake} />
        ) : (
          <RouteScreen watch={watch} input={input} />
        )}
      </section>
    </WatchCase>
  );
}
