import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {PremiumOffer} from '../premium/PremiumOffer';
import {SignInForm} from '../sign-in/SignInForm';
import {ActiveShare} from './ActiveShare';
import {InactiveShare} from './InactiveShare';
import {useShareMatchViewModel} from './useShareMatchViewModel';

export function ShareMatchScene({
  route,
  navigation,
}: StackSceneProps<'ShareMatch'>): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useShareMatchViewModel(route.params.source);

  switch (viewModel.kind) {
    case 'premiumRequired':
      return <PremiumOffer onClose={navigation.goBack} />;
    case 'signInRequired':
      return <SignInForm onBack={navigation.goBack} />;
    case 'sharing':
      return (
        <ActiveShare
          match={viewModel.match}
          share={viewModel.share}
          onBack={navigation.goBack}
        />
      );
    default:
      return (
        <Screen title={translate('sharing.title')} onBack={navigation.goBack}>
          <InactiveShare viewModel={viewModel} onDone={navigation.goBack} />
        </Screen>
      );
  }
}
