import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {SettingsViewModel} from './useSettingsViewModel';

export function MatchesSection({
  canExport,
  csvExportAction,
  openScreen,
}: SettingsViewModel): ReactElement {
  const {translate} = useTranslator();

  return (
    <ListGroup title={translate('settings.matchesSection')}>
      <ListRow
        icon="file-delimited-outline"
        label={translate('csvExport.title')}
        tag={
          canExport
            ? undefined
            : {tone: 'gold', label: translate('common.premium')}
        }
        isBusy={csvExportAction.isBusy}
        onPress={csvExportAction.runAction}
      />
      <ListRow
        icon="backup-restore"
        label={translate('backup.title')}
        onPress={() => openScreen('Backup')}
      />
      <ListRow
        icon="widgets-outline"
        label={translate('widget.guide.title')}
        onPress={() => openScreen('WidgetGuide')}
      />
    </ListGroup>
  );
}
