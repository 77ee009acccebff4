import {useSnackbar} from '../../components/Snackbar';
import {
  type ExportFormat,
  exportHistory,
} from '../../features/export/exportHistory';
import {useAppDispatch} from '../../features/store/hooks';
import type {TranslationKey} from '../../i18n/translator';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {type BusyAction, useBusyAction} from './useBusyAction';

/** Shares the history as a file in `format`. For a free user it opens Premium instead. */
export function useExportAction(
  format: ExportFormat,
  emptyMessageKey: TranslationKey,
): BusyAction {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const {translate} = useTranslator();

  const exportAction = useBusyAction(async () => {
    const status = await dispatch(exportHistory(format));
    if (status === 'premium_required') {
      navigation.navigate('Premium');
    } else if (status === 'empty') {
      showSnackbar({message: translate(emptyMessageKey)});
    } else if (status === 'failed') {
      showSnackbar({
        message: translate('csvExport.failed'),
        action: {
          label: translate('common.retry'),
          onPress: exportAction.runAction,
        },
      });
    }
  });

  return exportAction;
}
