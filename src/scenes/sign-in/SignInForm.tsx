import {type ReactElement, useState} from 'react';

import {selectEmail} from '../../features/account/accountSlice';
import {useAppSelector} from '../../features/store/hooks';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';

interface SignInFormProps {
  onBack: () => void;
  onSignedIn?: (email: string) => void;
}

interface SignInStep {
  name: 'email' | 'code';
  email: string;
}

/** The whole sign-in screen. A screen that needs an account renders it instead of its own content. */
export function SignInForm({
  onBack,
  onSignedIn,
}: SignInFormProps): ReactElement {
  const previousEmail = useAppSelector(selectEmail);
  const [step, setStep] = useState<SignInStep>({
    name: 'email',
    email: previousEmail ?? '',
  });

  if (step.name === 'email') {
    return (
      <EmailStep
        initialEmail={step.email}
        onCodeSent={email => setStep({name: 'code', email})}
        onBack={onBack}
      />
    );
  }
  return (
    <CodeStep
      email={step.email}
      onChangeEmail={() => setStep({...step, name: 'email'})}
      onSignedIn={() => onSignedIn?.(step.email)}
    />
  );
}
