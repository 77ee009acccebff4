import {useEffect, useState} from 'react';

import {fetchPrice} from '../../features/premium/purchases';
import {useAppDispatch} from '../../features/store/hooks';

export type Price =
  | {status: 'loading'}
  | {status: 'unavailable'}
  | {status: 'available'; formattedPrice: string};

export function usePrice(): {price: Price; reloadPrice: () => void} {
  const dispatch = useAppDispatch();
  const [price, setPrice] = useState<Price>({status: 'loading'});

  useEffect(() => {
    if (price.status !== 'loading') {
      return;
    }
    void dispatch(fetchPrice()).then(formattedPrice =>
      setPrice(
        formattedPrice === null
          ? {status: 'unavailable'}
          : {status: 'available', formattedPrice},
      ),
    );
  }, [dispatch, price.status]);

  return {price, reloadPrice: () => setPrice({status: 'loading'})};
}
