import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Illustration} from '../../components/Illustration';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useIsShortScreen} from '../../components/hooks/useIsShortScreen';
import {ActionCard} from './ActionCard';
import {RestoreResultDialog} from './RestoreResultDialog';
import {styles} from './styles';
import {useBackupViewModel} from './useBackupViewModel';

export function BackupScene(): ReactElement {
  const {translate} = useTranslator();
  const isShortScreen = useIsShortScreen();
  const viewModel = useBackupViewModel();
  const {canExport, backupAction, restoreAction, restoreResult} = viewModel;

  return (
    <Screen title={translate('backup.title')} onBack={viewModel.goBack}>
      {!isShortScreen && <Illustration name="history" />}
      <ActionCard
        icon="tray-arrow-up"
        title={translate('backup.create.title')}
        description={translate('backup.create.description')}
        isLocked={!canExport}>
        <Button
          icon={canExport ? 'share-variant' : 'crown'}
          label={translate(
            canExport ? 'backup.create.button' : 'backup.create.lockedButton',
          )}
          isBusy={backupAction.isBusy}
          onPress={backupAction.runAction}
        />
      </ActionCard>
      <ActionCard
        icon="backup-restore"
        title={translate('backup.restore.title')}
        description={translate('backup.restore.description')}>
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={translate('backup.restore.button')}
          isBusy={restoreAction.isBusy}
          onPress={restoreAction.runAction}
        />
      </ActionCard>
      <Text
        preset="label"
        color="textSecondary"
        align="center"
        style={styles.note}>
        {translate('backup.autoBackupNote')}
      </Text>
      {restoreResult && (
        <RestoreResultDialog
          result={restoreResult}
          onOpenHistory={viewModel.openHistory}
          onRetry={restoreAction.runAction}
          onClose={viewModel.dismissResult}
        />
      )}
    </Screen>
  );
}
