import type {ReactElement} from 'react';

import {Banner} from '../../components/Banner';
import {selectIsSignedIn} from '../../features/account/accountSlice';
import {
  selectMatchShare,
  shareStopRequested,
} from '../../features/spectator/sharingSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

/** Shown for as long as the spectator link of a finished match works. */
export function SharedResultBanner({
  matchId,
}: {
  matchId: string;
}): ReactElement | null {
  const {translate} = useTranslator();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const share = useAppSelector(state => selectMatchShare(state, matchId));
  const isSignedIn = useAppSelector(selectIsSignedIn);

  function stopSharing(code: string): void {
    dispatch(shareStopRequested({code}));
    if (!isSignedIn) {
      navigation.navigate('SignIn');
    }
  }

  if (share === undefined) {
    return null;
  }
  if (share.isStopRequested) {
    return (
      <Banner
        tone="info"
        icon="broadcast-off"
        title={translate('sharing.result.stoppingTitle')}
        message={translate('sharing.result.stoppingMessage')}
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon="broadcast"
      title={translate('sharing.result.title')}
      message={translate('sharing.result.message')}
      action={{
        label: translate('sharing.stop.confirm'),
        onPress: () => stopSharing(share.code),
      }}
    />
  );
}
