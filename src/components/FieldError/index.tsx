import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {styles} from './styles';

interface FieldErrorProps {
  message: string;
  /** Tells the user how to correct the error. */
  hint?: string;
}

export function FieldError({message, hint}: FieldErrorProps): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle-outline" size={19} color="accentText" />
      <View style={styles.texts}>
        <Text preset="labelStrong" color="accentText">
          {message}
        </Text>
        {hint !== undefined && (
          <Text preset="label" color="textSecondary">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}
