import type {ReactElement} from 'react';
import {View} from 'react-native';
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
  const {bottom, left, right} = useSafeAreaInsets();
  const marginBottom = bottom + bottomInset + spacing.sm;

  return (
    <View style={[styles.overlay, {left, right}]}>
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
    </View>
  );
}
