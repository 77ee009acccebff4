import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {useIsShortScreen} from '../../components/hooks/useIsShortScreen';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useIsLandscape} from '../common/useIsLandscape';
import {BenefitList} from './BenefitList';
import {PurchaseControls} from './PurchaseControls';
import {styles} from './styles';
import {usePremiumViewModel} from './usePremiumViewModel';

interface PremiumOfferProps {
  isTab?: boolean;
  onClose?: () => void;
}

/** The whole Premium screen. A locked screen renders it instead of its own content. */
export function PremiumOffer({
  isTab,
  onClose,
}: PremiumOfferProps): ReactElement {
  const {translate} = useTranslator();
  const isShortScreen = useIsShortScreen();
  const isLandscape = useIsLandscape();
  const viewModel = usePremiumViewModel();
  const {isOwned, hiddenMatchCount} = viewModel;
  const doneButton = onClose && (
    <Button label={translate('common.done')} onPress={onClose} />
  );
  const controls = isOwned ? doneButton : <PurchaseControls {...viewModel} />;

  // In landscape a footer would leave no height for the benefits.
  return (
    <Screen
      isTab={isTab}
      onClose={onClose}
      contentStyle={isTab ? styles.tabContent : styles.content}
      footer={!isLandscape && controls}>
      <View style={styles.hero}>
        {!isShortScreen && <Logo size={84} />}
        <Tag tone="gold" label={translate('common.premium')} />
        <Text
          role="heading"
          preset={isShortScreen ? 'headline' : 'display'}
          align="center">
          {translate(isOwned ? 'premium.ownedTitle' : 'premium.offerTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {translate(isOwned ? 'premium.ownedMessage' : 'premium.offerMessage')}
        </Text>
      </View>
      {isLandscape && controls}
      <BenefitList isOwned={isOwned} hiddenMatchCount={hiddenMatchCount} />
    </Screen>
  );
}
