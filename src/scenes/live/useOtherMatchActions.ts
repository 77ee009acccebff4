import type {ButtonAction} from '../../components/Button';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';

interface OtherMatchActions {
  newMatchAction: ButtonAction;
  resumeScoringAction: ButtonAction;
  followMatchAction: ButtonAction;
}

/** The actions that lead from Live to a match other than the watch's. */
export function useOtherMatchActions(): OtherMatchActions {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();

  return {
    newMatchAction: {
      icon: 'gesture-tap',
      label: translate('live.scoreOnPhone'),
      onPress: () => navigation.navigate('NewMatch'),
    },
    resumeScoringAction: {
      icon: 'play',
      label: translate('live.resumeScoring'),
      onPress: () => navigation.navigate('PhoneScoring'),
    },
    followMatchAction: {
      icon: 'eye-outline',
      label: translate('live.followMatch'),
      onPress: () => navigation.navigate('FollowMatch'),
    },
  };
}
