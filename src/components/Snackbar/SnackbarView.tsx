import type {ReactElement} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {styles} from './styles';

export interface SnackbarOptions {
  message: string;
  action?: {label: string; onPress: () => void};
}

interface SnackbarViewProps extends SnackbarOptions {
  bottomInset: number;
  onDismiss: () => void;
}

export function SnackbarView({
  message,
  action,
  bottomInset,
  onDismiss,
}: SnackbarViewProps): ReactElement {
  const marginBottom = useSafeAreaInsets().bottom + bottomInset + spacing.sm;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View role="status" style={[styles.snackbar, {marginBottom}]}>
        <Text preset="labelStrong" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}>
            <Text preset="labelStrong" color="gold">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
