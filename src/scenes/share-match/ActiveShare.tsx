import type {MatchRecord} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Screen} from '../../components/Screen';
import type {Share} from '../../features/spectator/sharingSlice';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useIsLandscape} from '../common/useIsLandscape';
import {InvitationCard} from './InvitationCard';
import {SpectatorPreview} from './SpectatorPreview';
import {styles} from './styles';
import {useActiveShareViewModel} from './useActiveShareViewModel';

interface ActiveShareProps {
  match: MatchRecord;
  share: Share;
  onBack: () => void;
}

export function ActiveShare({
  match,
  share,
  onBack,
}: ActiveShareProps): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useActiveShareViewModel(share);
  const isLandscape = useIsLandscape();

  const buttons = (
    <View style={styles.actions}>
      <Button
        icon="share-variant"
        label={translate('sharing.sendLink')}
        onPress={viewModel.sendLink}
      />
      <Button
        variant="text"
        label={translate('sharing.stop.label')}
        onPress={() => viewModel.setIsStopDialogVisible(true)}
      />
    </View>
  );

  // In landscape a footer would leave less height than the QR code needs.
  return (
    <Screen
      title={translate('sharing.title')}
      onBack={onBack}
      footer={!isLandscape && buttons}>
      {share.isRetrying && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={translate('sharing.retrying.title')}
          message={translate('sharing.retrying.message')}
        />
      )}
      <InvitationCard
        share={share}
        hasMatchEnded={match.status !== 'in_progress'}
        onCopyLink={viewModel.copyLink}
      />
      {isLandscape && buttons}
      <SpectatorPreview match={match} isStale={share.isRetrying} />
      <ConfirmDialog
        isVisible={viewModel.isStopDialogVisible}
        title={translate('sharing.stop.title')}
        message={translate('sharing.stop.message')}
        confirmLabel={translate('sharing.stop.confirm')}
        cancelLabel={translate('sharing.stop.cancel')}
        isDestructive
        onConfirm={viewModel.stopSharing}
        onCancel={() => viewModel.setIsStopDialogVisible(false)}
      />
    </Screen>
  );
}
