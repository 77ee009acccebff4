import {useSnackbar} from '../../components/Snackbar';
import {useAppDispatch} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {pinWidget} from '../../widget/pinWidget';
import {useListWidgetResultsQuery} from '../../widget/widgetApi';
import {createWidgetRow, type WidgetRow} from '../../widget/widgetRows';
import {type BusyAction, useBusyAction} from '../common/useBusyAction';

interface WidgetGuideViewModel {
  /** Null while loading. */
  rows: WidgetRow[] | null;
  hasLoadFailed: boolean;
  pinAction: BusyAction;
  reloadRows: () => void;
  goBack: () => void;
}

export function useWidgetGuideViewModel(): WidgetGuideViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const translator = useTranslator();
  const {
    data: results,
    isError,
    refetch,
  } = useListWidgetResultsQuery(undefined);

  const pinAction = useBusyAction(async () => {
    const isRequested = await dispatch(pinWidget());
    if (!isRequested) {
      showSnackbar({
        message: translator.translate('widget.guide.addUnavailable'),
      });
    }
  });

  return {
    rows: results?.map(match => createWidgetRow(match, translator)) ?? null,
    hasLoadFailed: isError,
    pinAction,
    reloadRows: refetch,
    goBack: navigation.goBack,
  };
}
