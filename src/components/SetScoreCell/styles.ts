import type {TextStyle, ViewStyle} from 'react-native';

interface CellStyles {
  cell: ViewStyle;
  value: TextStyle;
  superscript: TextStyle;
}

export function createStyles(fontSize: number): CellStyles {
  return {
    cell: {width: fontSize * 1.75, alignItems: 'center'},
    value: {fontSize, lineHeight: fontSize * 1.35},
    superscript: {
      position: 'absolute',
      top: 0,
      left: '100%',
      width: fontSize,
      fontSize: fontSize * 0.58,
      lineHeight: fontSize * 0.8,
    },
  };
}
