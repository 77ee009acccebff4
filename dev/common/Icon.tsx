import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type {ReactElement} from 'react';

export type IconName = keyof typeof glyphMap;

/** Draws a glyph of the app's icon font, in the inherited color. */
export function Icon({name}: {name: IconName}): ReactElement {
  return (
    <span
      className="icon"
      aria-hidden
      data-glyph={String.fromCodePoint(glyphMap[name])}
    />
  );
}
