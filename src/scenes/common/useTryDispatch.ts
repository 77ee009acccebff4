import {useSnackbar} from '../../components/Snackbar';
import type {SnackbarOptions} from '../../components/Snackbar/SnackbarView';
import {useAppDispatch} from '../../features/store/hooks';
import {useServices} from '../../features/store/ServicesContext';
import type {AppThunk} from '../../features/store/storeTypes';

/** Resolves with whether `thunk` succeeded. A failure is reported, and shows `failureSnackbar`. */
type TryDispatch = (
  thunk: AppThunk,
  failureSnackbar: SnackbarOptions,
) => Promise<boolean>;

export function useTryDispatch(): TryDispatch {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {crashReporter} = useServices();

  return async (thunk, failureSnackbar) => {
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showSnackbar(failureSnackbar);
      return false;
    }
  };
}
