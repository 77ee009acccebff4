import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useTranslator} from '../../i18n/TranslatorContext';
import {StepIntro} from './StepIntro';
import {styles} from './styles';
import {useEmailStepViewModel} from './useEmailStepViewModel';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onBack: () => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
  onBack,
}: EmailStepProps): ReactElement {
  const {translate} = useTranslator();
  const {intro, email, isEmailInvalid, failure, changeEmail, sendAction} =
    useEmailStepViewModel(initialEmail, onCodeSent);

  return (
    <Screen
      title={translate('account.signIn')}
      onBack={onBack}
      footer={
        <Button
          label={translate('account.emailStep.submit')}
          isBusy={sendAction.isBusy}
          onPress={sendAction.runAction}
        />
      }>
      <StepIntro icon="broadcast" title={intro.title}>
        {intro.message}
      </StepIntro>
      <TextField
        label={translate('account.emailStep.label')}
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={() => sendAction.runAction()}
        error={isEmailInvalid ? translate('account.emailStep.invalid') : null}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
      />
      {failure && <FieldError message={failure.title} hint={failure.hint} />}
      <Text preset="caption" color="textSecondary" style={styles.note}>
        {translate('account.emailStep.privacy')}
      </Text>
    </Screen>
  );
}
