import type {ReactElement, ReactNode} from 'react';

import {HAPTIC_LABELS} from '../common/hapticLabels';
import {Icon} from '../common/Icon';
import {ROTARY_THRESHOLD_DP} from './input/rotaryFilter';
import type {ScoreInput} from './input/useScoreInput';
import type {Vibration} from './useWatchViewModel';

interface WatchCaseProps {
  input: ScoreInput;
  vibration: Vibration | null;
  /** Called for the crown and the mouse wheel. `distanceDp` is negative upwards. */
  onRotate: (distanceDp: number) => void;
  /** The screen. */
  children: ReactNode;
}

export function WatchCase({
  input,
  vibration,
  onRotate,
  children,
}: WatchCaseProps): ReactElement {
  return (
    <div
      ref={preventPageScroll}
      className="watch-case"
      onWheel={event => onRotate(event.deltaY)}
      onContextMenu={event => event.preventDefault()}>
      {children}
      <button
        className="stem upper"
        aria-label="Upper button"
        {...input.getPressProps('A')}
      />
      <div className="crown">
        <button
          aria-label="Turn crown up"
          onClick={() => onRotate(-ROTARY_THRESHOLD_DP)}
        />
        <button
          aria-label="Turn crown down"
          onClick={() => onRotate(ROTARY_THRESHOLD_DP)}
        />
      </div>
      <button
        className="stem lower"
        aria-label="Lower button"
        {...input.getPressProps('B')}
      />
      {vibration && (
        <div
          key={vibration.startedAtMs}
          className="vibration"
          data-cue={vibration.cue}>
          <p>
            <Icon name="vibrate" />
            {HAPTIC_LABELS[vibration.cue]}
          </p>
        </div>
      )}
    </div>
  );
}

/** React's wheel listeners are passive, so they cannot do this. */
function preventPageScroll(element: HTMLElement | null): void {
  element?.addEventListener('wheel', event => event.preventDefault(), {
    passive: false,
  });
}
