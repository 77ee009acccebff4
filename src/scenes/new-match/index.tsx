import {canEndEarly, SIDES, SPORTS} from '@wristpoint/domain';
import type {ReactElement} from 'react';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ListGroup} from '../../components/ListGroup';
import {MatchFormatFields} from '../../components/MatchFormatFields';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SwitchRow} from '../../components/SwitchRow';
import {formatSideName, formatSideNames} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {RecentOpponents} from '../common/RecentOpponents';
import {SideNameFields} from './SideNameFields';
import {useNewMatchViewModel} from './useNewMatchViewModel';

export function NewMatchScene(): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const viewModel = useNewMatchViewModel();
  const {draft, runningMatch, changeDraft} = viewModel;

  return (
    <Screen
      title={translate('newMatch.title')}
      onBack={viewModel.goBack}
      footer={
        <Button
          icon="play"
          label={translate('newMatch.start')}
          isBusy={viewModel.isClosing}
          onPress={viewModel.requestStart}
        />
      }>
      {runningMatch && (
        <Banner
          tone="info"
          icon="scoreboard-outline"
          title={translate('newMatch.running.title')}
          message={translate('newMatch.running.sides', {
            ...formatSideNames(runningMatch, translator),
          })}
          action={{
            label: translate('newMatch.running.resume'),
            onPress: viewModel.resumeMatch,
          }}
        />
      )}
      <SegmentedControl
        label={translate('newMatch.sport')}
        options={SPORTS.map(sport => ({
          value: sport,
          label: translate(`score.sports.${sport}`),
        }))}
        value={draft.sport}
        onChange={viewModel.changeSport}
      />
      <SideNameFields draft={draft} onChange={changeDraft} />
      <RecentOpponents
        names={viewModel.recentOpponents}
        onSelect={sideBName => changeDraft({sideBName})}
      />
      <ListGroup>
        <SwitchRow
          icon="eye-outline"
          label={translate('newMatch.notPlaying')}
          description={translate('newMatch.notPlayingDescription')}
          value={draft.userSide === null}
          onChange={isNotPlaying =>
            changeDraft({userSide: isNotPlaying ? null : 'A'})
          }
        />
      </ListGroup>
      <MatchFormatFields
        format={draft.format}
        onChange={format => changeDraft({format})}>
        <SegmentedControl
          label={translate('newMatch.firstServe')}
          options={SIDES.map(side => ({
            value: side,
            label: formatSideName(viewModel.setup, side, translator),
          }))}
          value={draft.firstServer}
          onChange={firstServer => changeDraft({firstServer})}
        />
      </MatchFormatFields>
      <ListGroup>
        <SwitchRow
          icon="account-multiple-outline"
          label={translate('newMatch.doubles')}
          description={translate('newMatch.doublesDescription')}
          value={draft.isDoubles}
          onChange={isDoubles => changeDraft({isDoubles})}
        />
      </ListGroup>
      {runningMatch && (
        <ConfirmDialog
          isVisible={viewModel.isReplacePromptVisible}
          title={translate('newMatch.replace.title')}
          message={translate(
            canEndEarly(runningMatch)
              ? 'newMatch.replace.abandonMessage'
              : 'newMatch.replace.discardMessage',
          )}
          confirmLabel={translate('newMatch.replace.confirm')}
          onConfirm={viewModel.startMatch}
          onCancel={viewModel.cancelStart}
        />
      )}
      <ConfirmDialog
        {...viewModel.leavePrompt}
        isDestructive
        title={translate('newMatch.leave.title')}
        message={translate('newMatch.leave.message')}
        confirmLabel={translate('newMatch.leave.confirm')}
      />
    </Screen>
  );
}
