import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';

import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {requestSave} from '../../features/phone-scoring/autosave';
import {
  selectHasSaveFailed,
  selectIsPhoneMatchSaved,
} from '../../features/phone-scoring/phoneScoringSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

/** Closes the scene of a discarded or deleted match, once the removal is saved. */
export function RemovedMatch(): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isSaved = useAppSelector(selectIsPhoneMatchSaved);
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);

  useEffect(() => {
    if (isFocused && isSaved) {
      navigation.goBack();
    }
  }, [isFocused, isSaved, navigation]);

  return (
    <Screen onBack={navigation.goBack}>
      {hasSaveFailed && (
        <ErrorState
          message={translate('phoneScoring.discardFailed')}
          onRetry={() => dispatch(requestSave())}
        />
      )}
    </Screen>
  );
}
