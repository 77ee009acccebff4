import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonAction} from '../Button';
import {Illustration, type IllustrationName} from '../Illustration';
import {Text} from '../Text';
import {styles} from './styles';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonAction;
  /** Takes only the height of its content. By default it is centered in the free space. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !isCompact && styles.centered]}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" preset="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}
