import {addListener, removeListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {speechFailed} from '../../features/spoken-score/startSpokenScore';
import {useAppDispatch} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';

/** Shows a snackbar when the speech engine cannot call the score. */
export function useSpeechFailureNotice(): void {
  const {translate} = useTranslator();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    const listener = {
      actionCreator: speechFailed,
      effect: () =>
        showSnackbar({message: translate('spokenScore.unavailable')}),
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, showSnackbar, translate]);
}
