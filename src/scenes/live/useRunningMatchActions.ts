import type {MatchRecord} from '@wristpoint/domain';

import type {ButtonAction} from '../../components/Button';
import {
  selectIsSpokenScoreEnabled,
  spokenScoreToggled,
} from '../../features/settings/settingsSlice';
import {
  selectIsMatchShared,
  selectMatchShare,
} from '../../features/spectator/sharingSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import type {RootState} from '../../features/store/rootReducer';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

const SHARE_BUTTONS = {
  notShared: {icon: 'broadcast', labelKey: 'live.share'},
  shared: {icon: 'broadcast', labelKey: 'live.showShareCode'},
  retrying: {icon: 'cloud-off-outline', labelKey: 'sharing.retrying.title'},
} as const;

interface RunningMatchActions {
  bigScoreAction: ButtonAction;
  spokenScoreAction: ButtonAction;
  shareMatchAction: ButtonAction;
}

export function useRunningMatchActions({
  id,
  source,
}: MatchRecord): RunningMatchActions {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSpoken = useAppSelector(selectIsSpokenScoreEnabled);
  const shareButton =
    SHARE_BUTTONS[useAppSelector(state => selectShareStatus(state, id))];

  return {
    bigScoreAction: {
      icon: 'fullscreen',
      label: translate('bigScore.title'),
      onPress: () => navigation.navigate('BigScore', {source}),
    },
    spokenScoreAction: {
      icon: isSpoken ? 'volume-off' : 'volume-high',
      label: translate(isSpoken ? 'live.muteScore' : 'live.callScore'),
      onPress: () => dispatch(spokenScoreToggled(!isSpoken)),
    },
    shareMatchAction: {
      icon: shareButton.icon,
      label: translate(shareButton.labelKey),
      onPress: () => navigation.navigate('ShareMatch', {source}),
    },
  };
}

function selectShareStatus(
  state: RootState,
  matchId: string,
): keyof typeof SHARE_BUTTONS {
  if (!selectIsMatchShared(state, matchId)) {
    return 'notShared';
  }
  return selectMatchShare(state, matchId)?.isRetrying ? 'retrying' : 'shared';
}
