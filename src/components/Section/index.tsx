import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SectionHeader} from '../SectionHeader';
import {Text} from '../Text';
import {styles} from './styles';

interface SectionProps {
  title?: string;
  /** A caption below the content. */
  description?: string;
  children: ReactNode;
}

export function Section({
  title,
  description,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <SectionHeader title={title} style={[styles.indent, styles.header]} />
      )}
      {children}
      {description !== undefined && (
        <Text preset="caption" color="textSecondary" style={styles.indent}>
          {description}
        </Text>
      )}
    </View>
  );
}
