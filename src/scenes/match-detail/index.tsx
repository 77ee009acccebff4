import type {ReactElement} from 'react';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {MatchPlaceholder} from '../common/MatchPlaceholder';
import {ShareResultButton} from '../common/ShareResultButton';
import {GamesCard} from './GamesCard';
import {MomentumCard} from './MomentumCard';
import {NotesCard} from './NotesCard';
import {ResultCard} from './ResultCard';
import {SharedResultBanner} from './SharedResultBanner';
import {StatisticsCard} from './StatisticsCard';
import {useMatchDetailViewModel} from './useMatchDetailViewModel';

export function MatchDetailScene({
  route,
}: StackSceneProps<'MatchDetail'>): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useMatchDetailViewModel(route.params.matchId);
  const {state} = viewModel;
  const title = translate('matchDetail.title');

  if (state.kind !== 'visible') {
    return <MatchPlaceholder title={title} state={state} />;
  }
  const {match} = state;

  return (
    <Screen
      key={match.id}
      title={title}
      onBack={viewModel.goBack}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={translate('matchDetail.edit.title')}
            onPress={viewModel.editMatch}
          />
          <IconButton
            icon="trash-can-outline"
            label={translate('matchDetail.delete.action')}
            onPress={viewModel.requestDeletion}
          />
        </>
      }
      footer={<ShareResultButton match={match} />}>
      <ResultCard match={match} />
      <SharedResultBanner matchId={match.id} />
      <MomentumCard match={match} />
      <StatisticsCard match={match} />
      <GamesCard match={match} />
      <NotesCard notes={match.notes} onAdd={viewModel.editMatch} />
      <ConfirmDialog
        isDestructive
        isVisible={viewModel.isDeleteDialogVisible}
        isBusy={viewModel.isDeleting}
        title={translate('matchDetail.delete.title')}
        message={translate('matchDetail.delete.message')}
        confirmLabel={translate('common.delete')}
        onConfirm={viewModel.confirmDeletion}
        onCancel={viewModel.cancelDeletion}
      />
    </Screen>
  );
}
