import {SIGN_IN_CODE_LENGTH} from '@wristpoint/domain';
import {useState} from 'react';

import {useSnackbar} from '../../components/Snackbar';
import {requestSignInCode, signIn} from '../../features/account/signIn';
import {useAppDispatch} from '../../features/store/hooks';
import {useTranslator} from '../../i18n/TranslatorContext';
import {
  describeApiFailure,
  type FailureText,
} from '../common/describeApiFailure';
import {type BusyAction, useBusyAction} from '../common/useBusyAction';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepViewModel {
  code: string;
  isCodeComplete: boolean;
  isVerifying: boolean;
  failure: FailureText | null;
  resendDelaySeconds: number;
  /** The last digit submits the code. */
  changeCode: (text: string) => void;
  resubmitCode: () => void;
  resendAction: BusyAction;
}

export function useCodeStepViewModel(
  email: string,
  onSignedIn: () => void,
): CodeStepViewModel {
  const {translate} = useTranslator();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const {remainingSeconds, restartCountdown} =
    useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [failure, setFailure] = useState<FailureText | null>(null);

  function changeCode(text: string): void {
    if (isVerifying) {
      return;
    }
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    setFailure(null);
    if (digits.length === SIGN_IN_CODE_LENGTH) {
      submitCode(digits);
    }
  }

  async function submitCode(digits: string): Promise<void> {
    setFailure(null);
    setIsVerifying(true);
    const result = await dispatch(signIn(email, digits));
    if (result.kind === 'ok') {
      onSignedIn();
      return;
    }
    setIsVerifying(false);
    if (result.kind === 'unauthorized') {
      setCode('');
      setFailure({
        title: translate('account.codeStep.wrongCode'),
        hint: translate('account.codeStep.wrongCodeHint'),
      });
    } else {
      setFailure(describeApiFailure(result, translate));
    }
  }

  const resendAction = useBusyAction(async () => {
    setFailure(null);
    const result = await dispatch(requestSignInCode(email));
    if (result.kind !== 'ok') {
      setFailure(describeApiFailure(result, translate));
      return;
    }
    setCode('');
    restartCountdown();
    showSnackbar({message: translate('account.codeStep.resent')});
  });

  return {
    code,
    isCodeComplete: code.length === SIGN_IN_CODE_LENGTH,
    isVerifying,
    failure,
    resendDelaySeconds: remainingSeconds,
    changeCode,
    resubmitCode: () => submitCode(code),
    resendAction,
  };
}
