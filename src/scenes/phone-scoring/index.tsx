import type {ReactElement} from 'react';

import {selectPhoneMatch} from '../../features/phone-scoring/phoneScoringSlice';
import {useAppSelector} from '../../features/store/hooks';
import {MatchResult} from './MatchResult';
import {RemovedMatch} from './RemovedMatch';
import {RunningMatch} from './RunningMatch';

export function PhoneScoringScene(): ReactElement {
  const match = useAppSelector(selectPhoneMatch);

  if (match === null) {
    return <RemovedMatch />;
  }
  return match.status === 'in_progress' ? (
    <RunningMatch match={match} />
  ) : (
    <MatchResult match={match} />
  );
}
