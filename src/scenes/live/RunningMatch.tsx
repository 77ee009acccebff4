import {
  createScoreboard,
  formatDuration,
  getRecordLiveState,
  type MatchRecord,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {LiveStatisticsCard} from '../../components/LiveStatisticsCard';
import {ScoreboardCard} from '../../components/ScoreboardCard';
import {useAppSelector} from '../../features/store/hooks';
import {selectIsWatchUnreachable} from '../../features/watch-sync/watchSyncSlice';
import {useTranslator} from '../../i18n/TranslatorContext';
import {formatUpdateAge} from '../../i18n/updateAge';
import {EndWatchMatchButton} from './EndWatchMatchButton';
import {OtherMatchLinks} from './OtherMatchLinks';
import {PhoneMatchCard} from './PhoneMatchCard';

interface RunningMatchProps {
  match: MatchRecord;
  concurrentMatch: MatchRecord | null;
  updateAgeMs: number;
}

export function RunningMatch({
  match,
  concurrentMatch,
  updateAgeMs,
}: RunningMatchProps): ReactElement {
  const translator = useTranslator();
  const isWatchUnreachable = useAppSelector(selectIsWatchUnreachable);
  const isWatchMatch = match.source === 'watch';
  const isStale = isWatchMatch && isWatchUnreachable;
  // The duration ends at the last change, so it does not grow while a match is suspended.
  const durationMs = Date.parse(match.updatedAt) - Date.parse(match.startedAt);

  return (
    <>
      <ScoreboardCard
        names={match}
        sport={match.sport}
        scoreboard={createScoreboard(getRecordLiveState(match))}
        isStale={isStale}
        durationText={formatDuration(durationMs)}
        statusText={formatUpdateAge(updateAgeMs, translator)}
      />
      {isStale && <EndWatchMatchButton match={match} />}
      {concurrentMatch ? (
        <PhoneMatchCard match={concurrentMatch} />
      ) : (
        <LiveStatisticsCard pointLog={match} />
      )}
      <OtherMatchLinks
        canStartPhoneMatch={isWatchMatch && concurrentMatch === null}
      />
    </>
  );
}
