import {emailSchema} from '@wristpoint/domain';
import {useState} from 'react';

import {selectEmail} from '../../features/account/accountSlice';
import {requestSignInCode} from '../../features/account/signIn';
import {selectIsSharingPaused} from '../../features/spectator/sharingSlice';
import {useAppDispatch, useAppSelector} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {
  describeApiFailure,
  type FailureText,
} from '../common/describeApiFailure';
import {type BusyAction, useBusyAction} from '../common/useBusyAction';

interface IntroText {
  title: string;
  message: string;
}

interface EmailStepViewModel {
  intro: IntroText;
  email: string;
  isEmailInvalid: boolean;
  failure: FailureText | null;
  changeEmail: (text: string) => void;
  sendAction: BusyAction;
}

export function useEmailStepViewModel(
  initialEmail: string,
  onCodeSent: (email: string) => void,
): EmailStepViewModel {
  const {translate} = useTranslator();
  const dispatch = useAppDispatch();
  const intro = useIntroText();
  const [email, setEmail] = useState(initialEmail);
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const [failure, setFailure] = useState<FailureText | null>(null);

  function changeEmail(text: string): void {
    setEmail(text);
    setIsEmailInvalid(false);
    setFailure(null);
  }

  const sendAction = useBusyAction(async () => {
    const parsedEmail = emailSchema.safeParse(email);
    if (!parsedEmail.success) {
      setIsEmailInvalid(true);
      return;
    }
    setFailure(null);
    const result = await dispatch(requestSignInCode(parsedEmail.data));
    if (result.kind === 'ok') {
      onCodeSent(parsedEmail.data);
    } else {
      setFailure(describeApiFailure(result, translate));
    }
  });

  return {intro, email, isEmailInvalid, failure, changeEmail, sendAction};
}

function useIntroText(): IntroText {
  const {translate} = useTranslator();
  const hasSessionExpired = useAppSelector(selectEmail) !== null;
  const isSharingPaused = useAppSelector(selectIsSharingPaused);

  if (!hasSessionExpired) {
    return {
      title: translate('account.emailStep.title'),
      message: translate('account.emailStep.message'),
    };
  }
  return {
    title: translate('account.emailStep.expiredTitle'),
    message: translate(
      isSharingPaused
        ? 'account.emailStep.pausedMessage'
        : 'account.emailStep.expiredMessage',
    ),
  };
}
