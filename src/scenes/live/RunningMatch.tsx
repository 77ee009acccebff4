import {
  createScoreboard,
  formatDuration,
  getRecordLiveState,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {LiveStatisticsCard} from '../../components/LiveStatisticsCard';
import {ScoreboardCard} from '../../components/ScoreboardCard';
import {useTranslator} from '../../i18n/TranslatorContext';
import {formatUpdateAge} from '../../i18n/updateAge';
import {PhoneMatchCard} from './PhoneMatchCard';
import type {RunningViewModel} from './useLiveViewModel';

export function RunningMatch({
  match,
  concurrentMatch,
  updateAgeMs,
  isStale,
}: RunningViewModel): ReactElement {
  const translator = useTranslator();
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
      {concurrentMatch ? (
        <PhoneMatchCard match={concurrentMatch} />
      ) : (
        <LiveStatisticsCard pointLog={match} />
      )}
    </>
  );
}
