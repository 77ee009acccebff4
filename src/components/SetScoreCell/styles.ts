import type {TextStyle, ViewStyle} from 'react-native';

export const SET_CELL_WIDTH_EM = 1.75;

interface CellStyles {
  cell: ViewStyle;
  value: TextStyle;
  superscript: TextStyle;
}

export function createStyles(fontSize: number): CellStyles {
  return {
    cell: {width: fontSize * SET_CELL_WIDTH_EM, alignItems: 'center'},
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
