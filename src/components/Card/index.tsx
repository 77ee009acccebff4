import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Gradient} from '../Gradient';
import {styles} from './styles';

export type CardVariant = 'plain' | 'hero' | 'gold';

interface CardProps {
  /** A screen has at most one `hero` card. */
  variant?: CardVariant;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'plain',
  style,
  children,
}: CardProps): ReactElement {
  return (
    <View style={[styles.card, styles[variant], style]}>
      {variant === 'gold' && <Gradient name="gold" direction="horizontal" />}
      {children}
    </View>
  );
}
