import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {type ColorName, colors, type TextPreset, typography} from '../../theme';
import {styles} from './styles';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  preset = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      {...textProps}
      style={[
        styles.text,
        typography[preset],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}
