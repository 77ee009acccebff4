import type {ReactElement} from 'react';

import {Banner} from '../../components/Banner';
import {requestSave} from '../../features/phone-scoring/autosave';
import {selectHasSaveFailed} from '../../features/phone-scoring/phoneScoringSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';

export function SaveFailureBanner(): ReactElement | null {
  const {translate} = useTranslator();
  const dispatch = useAppDispatch();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);

  if (!hasSaveFailed) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={translate('phoneScoring.saveFailed.title')}
      message={translate('phoneScoring.saveFailed.message')}
      action={{
        label: translate('common.retry'),
        onPress: () => dispatch(requestSave()),
      }}
    />
  );
}
