import {
  createScoreboard,
  formatDuration,
  getDurationMs,
  getMatchOutcome,
  getRecordLiveState,
  type MatchRecord,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {OutcomeBadge} from '../../components/OutcomeBadge';
import {ScoreboardCard} from '../../components/ScoreboardCard';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {useOtherMatchActions} from './useOtherMatchActions';

export function FinishedMatch({match}: {match: MatchRecord}): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const {newMatchAction, followMatchAction} = useOtherMatchActions();

  return (
    <>
      <ScoreboardCard
        names={match}
        sport={match.sport}
        scoreboard={createScoreboard(getRecordLiveState(match))}
        badge={<OutcomeBadge outcome={getMatchOutcome(match)} />}
        durationText={formatDuration(getDurationMs(match) ?? 0)}
        statusText={translate('live.saved')}
      />
      <ListGroup>
        <ListRow
          icon="chart-line"
          label={translate('live.matchDetails')}
          onPress={() =>
            navigation.navigate('MatchDetail', {matchId: match.id})
          }
        />
        <ListRow {...newMatchAction} />
        <ListRow {...followMatchAction} />
      </ListGroup>
    </>
  );
}
