import type {ReactElement} from 'react';
import {TextWidget} from 'react-native-android-widget';

import {type ColorName, colors, fonts} from '../theme';

interface WidgetTextProps {
  text: string;
  font: keyof typeof fonts;
  fontSize: number;
  color?: ColorName;
}

/** One line of text. The widget is a bitmap of fixed size, so scaled text would be clipped. */
export function WidgetText({
  text,
  font,
  fontSize,
  color = 'text',
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{fontFamily: fonts[font], fontSize, color: colors[color]}}
    />
  );
}
