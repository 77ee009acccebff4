import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {styles} from './styles';

export interface RowContent {
  label: string;
  description?: string;
  /** An icon name, or an element such as an IconTile. */
  icon?: IconName | ReactElement;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** The layout of every row. `children` are aligned to its end. */
export function RowLayout({
  label,
  description,
  icon,
  isDestructive,
  isDisabled,
  children,
}: RowContent & {children: ReactNode}): ReactElement {
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {typeof icon === 'string' ? (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'accentText' : 'textSecondary'}
        />
      ) : (
        icon
      )}
      <View style={styles.texts}>
        <Text
          preset={description ? 'bodyStrong' : 'bodyMedium'}
          color={isDestructive ? 'accentText' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text preset="label" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
