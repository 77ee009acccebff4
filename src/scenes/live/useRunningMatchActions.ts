import type {MatchRecord} from '@wristpoint/domain';

import type {ButtonAction} from '../../components/Button';
import {
  selectIsSpokenScoreEnabled,
  spokenScoreToggled,
} from '../../features/settings/settingsSlice';
import {selectIsMatchShared} from '../../features/spectator/sharingSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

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
  const isShared = useAppSelector(state => selectIsMatchShared(state, id));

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
      icon: 'broadcast',
      label: translate(isShared ? 'live.showShareCode' : 'live.share'),
      onPress: () => navigation.navigate('ShareMatch', {source}),
    },
  };
}
