import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';
import type {PremiumViewModel} from './usePremiumViewModel';

const NOTICE_APPEARANCES = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  storeUnavailable: {tone: 'warning', icon: 'cloud-off-outline'},
  buyFailed: {tone: 'error'},
  nothingToRestore: {tone: 'info'},
} as const;

export function PurchaseControls(viewModel: PremiumViewModel): ReactElement {
  const {translate} = useTranslator();
  const {notice, buyAction, restoreAction} = viewModel;

  return (
    <>
      {notice && (
        <Banner
          {...NOTICE_APPEARANCES[notice]}
          title={translate(`premium.notices.${notice}.title`)}
          message={translate(`premium.notices.${notice}.message`)}
        />
      )}
      {notice === 'pending' ? (
        <Button
          variant="secondary"
          icon="refresh"
          label={translate('premium.checkPayment')}
          isBusy={restoreAction.isBusy}
          onPress={restoreAction.runAction}
        />
      ) : (
        <View style={styles.buttons}>
          <BuyButton {...viewModel} />
          <Button
            variant="text"
            label={translate('premium.restore')}
            isBusy={restoreAction.isBusy}
            isDisabled={buyAction.isBusy}
            onPress={restoreAction.runAction}
          />
        </View>
      )}
    </>
  );
}

function BuyButton({
  price,
  buyAction,
  restoreAction,
  retryStore,
}: PremiumViewModel): ReactElement {
  const {translate} = useTranslator();

  if (price.status === 'unavailable') {
    return (
      <Button
        icon="refresh"
        label={translate('common.retry')}
        onPress={retryStore}
      />
    );
  }
  return (
    <Button
      label={
        price.status === 'loading'
          ? translate('premium.loadingPrice')
          : translate('premium.buy', {price: price.formattedPrice})
      }
      isBusy={price.status === 'loading' || buyAction.isBusy}
      isDisabled={restoreAction.isBusy}
      onPress={buyAction.runAction}
    />
  );
}
