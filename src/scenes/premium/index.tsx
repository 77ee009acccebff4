import type {ReactElement} from 'react';

import {useAppNavigation} from '../../navigation/routes';
import {PremiumOffer} from './PremiumOffer';

export function PremiumScene(): ReactElement {
  const navigation = useAppNavigation();

  return <PremiumOffer onClose={navigation.goBack} />;
}
