import type {ReactElement} from 'react';

import type {ScoreInput} from '../input/useScoreInput';
import type {MatchScreenProps} from '../useWatchViewModel';
import {BannerLine} from './BannerLine';
import {SidePanels} from './SidePanels';

export function ScoreboardScreen({
  watch,
  match,
  input,
}: MatchScreenProps & {input: ScoreInput}): ReactElement {
  return (
    <div className="scoreboard">
      <SidePanels
        watch={watch}
        match={match}
        input={watch.preferences.isTouchLocked ? undefined : input}
      />
      <svg className="side-arcs" aria-hidden>
        <circle pathLength={360} />
        <circle pathLength={360} />
      </svg>
      <div className="banner" role="status">
        <BannerLine watch={watch} match={match} />
      </div>
    </div>
  );
}
