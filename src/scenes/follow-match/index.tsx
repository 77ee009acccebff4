import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {CodeInput} from '../../components/CodeInput';
import {useIsShortScreen} from '../../components/hooks/useIsShortScreen';
import {useKeyboardHeight} from '../../components/hooks/useKeyboardHeight';
import {Illustration} from '../../components/Illustration';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {StackSceneProps} from '../../navigation/routes';
import {styles} from './styles';
import {useFollowMatchViewModel} from './useFollowMatchViewModel';

export function FollowMatchScene({
  navigation,
}: StackSceneProps<'FollowMatch'>): ReactElement {
  const {translate} = useTranslator();
  const {code, failure, changeCode, followAction} = useFollowMatchViewModel();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      title={translate('follow.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={translate('follow.codeEntry.submit')}
          isBusy={followAction.isBusy}
          onPress={followAction.runAction}
        />
      }>
      {/* The illustration must not move the code and its error out of view. */}
      {!isKeyboardVisible && !isShortScreen && <Illustration name="court" />}
      <View style={styles.intro}>
        <Text role="heading" preset="headline" align="center">
          {translate('follow.codeEntry.title')}
        </Text>
        <Text preset="label" color="textSecondary" align="center">
          {translate('follow.codeEntry.message')}
        </Text>
      </View>
      <CodeInput
        label={translate('follow.codeEntry.label')}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => followAction.runAction()}
        error={failure?.title}
        errorHint={failure?.hint}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        // This keyboard has a digit row, and no composing text for the normalization to corrupt.
        keyboardType="visible-password"
        returnKeyType="go"
        submitBehavior="submit"
      />
    </Screen>
  );
}
