import {LANGUAGES} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Wordmark} from '../../components/Logo';
import {OptionSheet} from '../../components/OptionSheet';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {AccountSection} from './AccountSection';
import {MatchesSection} from './MatchesSection';
import {PlaySection} from './PlaySection';
import {PremiumRow} from './PremiumRow';
import {styles} from './styles';
import {UserNameSheet} from '../common/UserNameSheet';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene(): ReactElement {
  const {language, translate} = useTranslator();
  const viewModel = useSettingsViewModel();

  return (
    <Screen title={translate('common.tabs.settings')} isTab>
      <PremiumRow {...viewModel} />
      <PlaySection {...viewModel} />
      <MatchesSection {...viewModel} />
      <AccountSection />
      <View style={styles.about}>
        <Wordmark size="small" />
        <Text preset="caption" color="textSecondary">
          {translate('settings.version', {version: viewModel.appVersion})}
        </Text>
      </View>
      <OptionSheet
        isVisible={viewModel.visibleSheet === 'language'}
        label={translate('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: translate(`settings.languageNames.${value}`),
        }))}
        value={language}
        onChange={viewModel.setLanguage}
        onClose={viewModel.closeSheet}
      />
      <UserNameSheet
        key={viewModel.userName}
        isVisible={viewModel.visibleSheet === 'userName'}
        initialName={viewModel.userName}
        onSave={viewModel.setUserName}
        onClose={viewModel.closeSheet}
      />
    </Screen>
  );
}
