import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {CodeInput} from '../../components/CodeInput';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useBackPress} from '../common/useBackPress';
import {StepIntro} from './StepIntro';
import {styles} from './styles';
import {TextLink} from './TextLink';
import {useCodeStepViewModel} from './useCodeStepViewModel';

interface CodeStepProps {
  email: string;
  /** Also called for Back. */
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({
  email,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useCodeStepViewModel(email, onSignedIn);
  const {isVerifying, failure, resendDelaySeconds, resendAction} = viewModel;
  const isResendDelayed = resendDelaySeconds > 0;
  useBackPress(true, onChangeEmail);

  return (
    <Screen
      title={translate('account.signIn')}
      onBack={onChangeEmail}
      footer={
        viewModel.isCodeComplete && (
          <Button
            label={translate(
              isVerifying ? 'account.codeStep.verifying' : 'common.retry',
            )}
            isBusy={isVerifying}
            onPress={viewModel.resubmitCode}
          />
        )
      }>
      <StepIntro
        icon="email-outline"
        title={translate('account.codeStep.title')}>
        {translate('account.codeStep.sentTo')}{' '}
        <Text preset="bodyStrong">{email}</Text>.{' '}
        {translate('account.codeStep.validity')}
      </StepIntro>
      <CodeInput
        label={translate('account.codeStep.label')}
        value={viewModel.code}
        onChangeText={viewModel.changeCode}
        error={failure?.title}
        errorHint={failure?.hint}
        autoFocus
        autoComplete="email-otp"
        inputMode="numeric"
        returnKeyType="done"
      />
      <View style={styles.links}>
        <TextLink
          label={
            isResendDelayed
              ? translate('account.codeStep.resendCountdown', {
                  seconds: resendDelaySeconds,
                })
              : translate('account.codeStep.resend')
          }
          isDisabled={isResendDelayed || resendAction.isBusy || isVerifying}
          onPress={resendAction.runAction}
        />
        <TextLink
          label={translate('account.codeStep.changeEmail')}
          isDisabled={isVerifying}
          onPress={onChangeEmail}
        />
      </View>
    </Screen>
  );
}
