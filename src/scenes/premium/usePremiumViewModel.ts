import {useState} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {useHiddenMatchCount} from '../../features/history/useHiddenMatchCount';
import {selectPremiumStatus} from '../../features/premium/premiumSlice';
import {buyPremium, restorePurchase} from '../../features/premium/purchases';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {type BusyAction, useBusyAction} from '../common/useBusyAction';
import {type Price, usePrice} from './usePrice';

type PurchaseNotice =
  'pending' | 'storeUnavailable' | 'buyFailed' | 'nothingToRestore';

export interface PremiumViewModel {
  isOwned: boolean;
  hiddenMatchCount: number;
  price: Price;
  notice: PurchaseNotice | null;
  buyAction: BusyAction;
  restoreAction: BusyAction;
  retryStore: () => void;
}

export function usePremiumViewModel(): PremiumViewModel {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {translate} = useTranslator();
  const premiumStatus = useAppSelector(selectPremiumStatus);
  const hiddenMatchCount = useHiddenMatchCount();
  const {price, reloadPrice} = usePrice();
  const [requestNotice, setRequestNotice] = useState<PurchaseNotice | null>(
    null,
  );

  const buyAction = useBusyAction(async () => {
    setRequestNotice(null);
    const status = await dispatch(buyPremium());
    if (status === 'purchased') {
      showSnackbar({message: translate('premium.unlocked')});
    } else if (status === 'cancelled') {
      showSnackbar({message: translate('premium.cancelled')});
    } else if (status === 'error') {
      setRequestNotice('buyFailed');
    }
  });

  const restoreAction = useBusyAction(async () => {
    setRequestNotice(null);
    const status = await dispatch(restorePurchase());
    if (status === 'purchased') {
      showSnackbar({message: translate('premium.unlocked')});
    } else if (status === 'pending') {
      showSnackbar({message: translate('premium.stillPending')});
    } else if (status === 'not_owned') {
      setRequestNotice('nothingToRestore');
    } else if (status === 'error') {
      setRequestNotice('storeUnavailable');
    }
  });

  function getNotice(): PurchaseNotice | null {
    if (premiumStatus === 'pending') {
      return 'pending';
    }
    return price.status === 'unavailable' ? 'storeUnavailable' : requestNotice;
  }

  return {
    isOwned: premiumStatus === 'owned',
    hiddenMatchCount,
    price,
    notice: getNotice(),
    buyAction,
    restoreAction,
    retryStore() {
      setRequestNotice(null);
      reloadPrice();
    },
  };
}
