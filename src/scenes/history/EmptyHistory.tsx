import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

export function EmptyHistory(): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();

  return (
    <Screen isTab title={translate('common.tabs.history')}>
      <EmptyState
        illustration="history"
        title={translate('history.empty.title')}
        message={translate('history.empty.message')}
        action={{
          icon: 'play',
          label: translate('history.startMatch'),
          onPress: () => navigation.navigate('NewMatch'),
        }}
      />
    </Screen>
  );
}
