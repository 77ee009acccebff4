import type {ReactElement} from 'react';

import {BigScoreboard} from '../../components/BigScoreboard';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {useBigScoreViewModel} from './useBigScoreViewModel';

export function BigScoreScene({
  route,
  navigation,
}: StackSceneProps<'BigScore'>): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useBigScoreViewModel(route.params.source);

  if (viewModel === null) {
    return (
      <Screen onClose={navigation.goBack}>
        <EmptyState
          illustration="court"
          title={translate('bigScore.emptyTitle')}
          message={translate('bigScore.emptyMessage')}
        />
      </Screen>
    );
  }
  return <BigScoreboard {...viewModel} onClose={navigation.goBack} />;
}
