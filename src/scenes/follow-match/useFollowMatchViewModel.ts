import {isSpectatorCode, sanitizeTypedCode} from '@wristpoint/domain';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import {fetchSpectatorView} from '../../features/spectator/fetchSpectatorView';
import {useAppDispatch} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useAppNavigation} from '../../navigation/routes';
import {
  describeApiFailure,
  type FailureText,
} from '../common/describeApiFailure';
import {type BusyAction, useBusyAction} from '../common/useBusyAction';

interface FollowMatchViewModel {
  code: string;
  failure: FailureText | null;
  changeCode: (text: string) => void;
  followAction: BusyAction;
}

export function useFollowMatchViewModel(): FollowMatchViewModel {
  const {translate} = useTranslator();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<FailureText | null>(null);

  function changeCode(text: string): void {
    setCode(sanitizeTypedCode(text));
    setFailure(null);
  }

  function rejectCode(reason: 'incompleteCode' | 'notFound'): void {
    setFailure({
      title: translate(`follow.${reason}.title`),
      hint: translate(`follow.${reason}.hint`),
    });
  }

  const followAction = useBusyAction(async () => {
    if (!isSpectatorCode(code)) {
      rejectCode('incompleteCode');
      return;
    }
    Keyboard.dismiss();
    setFailure(null);
    const result = await dispatch(fetchSpectatorView(code));
    if (result.kind === 'not_found') {
      rejectCode('notFound');
    } else if (result.kind !== 'ok') {
      setFailure(describeApiFailure(result, translate));
    } else if (navigation.isFocused()) {
      navigation.navigate('SpectatorView', {code});
    }
  });

  return {code, failure, changeCode, followAction};
}
