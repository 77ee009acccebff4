import type {ReactElement} from 'react';

import {Clock} from '../../common/Clock';
import type {ScreenProps} from '../useWatchViewModel';
import {SidePanels} from './SidePanels';

/** A tap wakes the watch and scores nothing. */
export function AmbientScreen({
  watch,
  onWake,
}: ScreenProps & {onWake: () => void}): ReactElement {
  return (
    <div className="scoreboard ambient" onClick={onWake}>
      {watch.runningMatch && (
        <SidePanels watch={watch} match={watch.runningMatch} />
      )}
      <div className="banner">
        <Clock />
      </div>
    </div>
  );
}
