import {
  canEndEarly,
  canToggleSuperTiebreak,
  type MatchState,
  replayPointLog,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Divider} from '../../../components/Divider';
import {ListRow} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {formatSideName} from '../../../i18n/sideNames';
import {useTranslator} from '../../../i18n/TranslatorContext';
import type {MatchMenuViewModel} from './useMatchMenuViewModel';

interface MenuRowsProps {
  match: MatchState;
  viewModel: MatchMenuViewModel;
}

export function MenuRows({match, viewModel}: MenuRowsProps): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const {pointsAfterUndo} = viewModel;
  const serverName = formatSideName(
    match,
    replayPointLog(match).server,
    translator,
  );

  return (
    <>
      <ListRow
        icon="undo"
        label={translate('common.undo')}
        description={
          pointsAfterUndo
            ? translate('phoneScoring.menu.undoDescription', pointsAfterUndo)
            : translate('phoneScoring.menu.undoUnavailable')
        }
        isDisabled={pointsAfterUndo === null}
        hasChevron={false}
        onPress={viewModel.undoPoint}
      />
      <ListRow
        icon="tennis-ball"
        label={translate('phoneScoring.menu.changeServer')}
        description={translate('phoneScoring.menu.changeServerDescription', {
          name: serverName,
        })}
        hasChevron={false}
        onPress={viewModel.changeServer}
      />
      {canToggleSuperTiebreak(match) && (
        <SwitchRow
          icon="lightning-bolt-outline"
          label={translate('format.finalSet.super10.name')}
          description={translate('phoneScoring.menu.superTiebreakDescription')}
          value={match.format.finalSet === 'super10'}
          onChange={viewModel.toggleSuperTiebreak}
        />
      )}
      <Divider />
      <SwitchRow
        icon="swap-vertical"
        label={translate('phoneScoring.menu.swapEndsReminder')}
        value={viewModel.isSwapEndsReminderEnabled}
        onChange={viewModel.toggleSwapEndsReminder}
      />
      <SwitchRow
        icon="volume-high"
        label={translate('settings.spokenScore')}
        value={viewModel.isSpokenScoreEnabled}
        onChange={viewModel.toggleSpokenScore}
      />
      <ListRow
        icon="fullscreen"
        label={translate('bigScore.title')}
        onPress={viewModel.openBigScore}
      />
      <Divider />
      {canEndEarly(match) && (
        <ListRow
          icon="flag-checkered"
          label={translate('live.endMatch')}
          onPress={() => viewModel.setStep('ending')}
        />
      )}
      <ListRow
        isDestructive
        icon="delete-outline"
        label={translate('phoneScoring.discard.action')}
        onPress={() => viewModel.setStep('discarding')}
      />
    </>
  );
}
