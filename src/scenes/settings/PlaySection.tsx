import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {SettingsViewModel} from './useSettingsViewModel';

export function PlaySection(viewModel: SettingsViewModel): ReactElement {
  const {language, translate} = useTranslator();

  return (
    <ListGroup title={translate('settings.playSection')}>
      <ListRow
        icon="tennis"
        label={translate('settings.defaultFormat.title')}
        value={viewModel.defaultFormatSummary}
        onPress={() => viewModel.openScreen('DefaultFormat')}
      />
      <ListRow
        icon="card-account-details-outline"
        label={translate('settings.userName.title')}
        value={viewModel.userName || translate('settings.userName.notSet')}
        onPress={() => viewModel.openSheet('userName')}
      />
      <SwitchRow
        icon="vibrate"
        label={translate('settings.haptics')}
        value={viewModel.isHapticsEnabled}
        onChange={viewModel.setHapticsEnabled}
      />
      <SwitchRow
        icon="volume-high"
        label={translate('settings.spokenScore')}
        value={viewModel.isSpokenScoreEnabled}
        onChange={viewModel.setSpokenScoreEnabled}
      />
      <ListRow
        icon="translate"
        label={translate('settings.language')}
        value={translate(`settings.languageNames.${language}`)}
        onPress={() => viewModel.openSheet('language')}
      />
    </ListGroup>
  );
}
