import type {ReactElement} from 'react';

import {Banner} from '../../components/Banner';
import {selectLatestMatch} from '../../features/matches/latestMatchesSlice';
import {useAppSelector} from '../../features/store/hooks';
import type {RootState} from '../../features/store/rootReducer';
import {
  selectConnectionState,
  selectHasRejection,
  selectIsWatchUnreachable,
} from '../../features/watch-sync/watchSyncSlice';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

export function WatchBanners(): ReactElement {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const isDisconnected = useAppSelector(selectIsDisconnectedBannerVisible);
  const isUpdateRequired = useAppSelector(state =>
    selectHasRejection(state, 'newer_protocol'),
  );

  return (
    <>
      {isUpdateRequired && (
        <Banner
          tone="warning"
          icon="update"
          title={translate('live.update.title')}
          message={translate('live.update.message')}
        />
      )}
      {isDisconnected && (
        <Banner
          tone="warning"
          icon="bluetooth-off"
          title={translate('live.disconnected.title')}
          message={translate('live.disconnected.message')}
          action={{
            label: translate('live.disconnected.help'),
            onPress: () => navigation.navigate('PairingGuide'),
          }}
        />
      )}
    </>
  );
}

/** A user who has no watch, and so no running watch match, never sees the banner. */
function selectIsDisconnectedBannerVisible(state: RootState): boolean {
  return selectLatestMatch(state, 'watch')?.status === 'in_progress'
    ? selectIsWatchUnreachable(state)
    : selectConnectionState(state) === 'disconnected';
}
