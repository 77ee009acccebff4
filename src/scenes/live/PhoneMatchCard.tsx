import {
  createScoreboard,
  getRecordLiveState,
  type MatchRecord,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {SetTable} from '../../components/SetTable';
import {formatMatchStage} from '../../i18n/matchStage';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useOtherMatchActions} from './useOtherMatchActions';

/** The phone's running match, shown below the watch's. */
export function PhoneMatchCard({match}: {match: MatchRecord}): ReactElement {
  const translator = useTranslator();
  const {resumeScoringAction} = useOtherMatchActions();
  const scoreboard = createScoreboard(getRecordLiveState(match));

  return (
    <Card>
      <SectionHeader
        title={translator.translate('live.onThisPhone')}
        trailing={formatMatchStage(match.sport, scoreboard, translator)}
      />
      <SetTable
        size="live"
        names={match}
        columns={scoreboard.setColumns}
        points={scoreboard.points}
        winner={null}
      />
      <Button variant="secondary" {...resumeScoringAction} />
    </Card>
  );
}
