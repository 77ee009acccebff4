import type {ReactElement} from 'react';

import {Chip} from '../../components/Chip';
import {useAppSelector} from '../../features/store/hooks';
import {selectConnectionState} from '../../features/watch-sync/watchSyncSlice';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

export function ConnectionChip(): ReactElement | null {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const connectionState = useAppSelector(selectConnectionState);

  if (connectionState === null) {
    return null;
  }
  const label = translate(`live.connection.${connectionState}`);
  return (
    <Chip
      icon="watch"
      iconColor={connectionState === 'connected' ? 'win' : 'textSecondary'}
      label={label}
      accessibilityLabel={translate('live.connectionLabel', {state: label})}
      onPress={() => navigation.navigate('PairingGuide')}
    />
  );
}
