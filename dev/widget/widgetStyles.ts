// Approximates Android's LinearLayout, FrameLayout and TextView in CSS.
import type {CSSProperties} from 'react';

import type {WidgetNode, WidgetProps} from './widgetTree';

// android.view.Gravity holds three bits for each axis.
const GRAVITY_AXIS_MASK = 0b111;
const GRAVITY_VERTICAL_SHIFT = 4;
const ALIGNMENTS_BY_GRAVITY: Record<number, string> = {
  1: 'center',
  5: 'flex-end',
};

const GRADIENT_DIRECTIONS: Record<string, string> = {
  TOP_BOTTOM: 'bottom',
  TR_BL: 'bottom left',
  RIGHT_LEFT: 'left',
  BR_TL: 'top left',
  BOTTOM_TOP: 'top',
  BL_TR: 'top right',
  LEFT_RIGHT: 'right',
  TL_BR: 'bottom right',
};

export function getWidgetStyle({type, props}: WidgetNode): CSSProperties {
  const viewStyle = getViewStyle(props);
  switch (type) {
    case 'LinearLayoutWidget':
      return {...viewStyle, ...getLinearLayoutStyle(props)};
    case 'FrameLayoutWidget':
      return {
        ...viewStyle,
        display: 'grid',
        gridTemplate: '100% / 100%',
        placeItems: 'start',
      };
    case 'TextWidget':
      return {...viewStyle, ...getTextStyle(props)};
    case 'SvgWidget':
      return viewStyle;
  }
}

function getViewStyle(props: WidgetProps): CSSProperties {
  const {backgroundGradient: gradient, weight} = props;
  return {
    // Stacks the children of a FrameLayout.
    gridArea: '1 / 1',
    flex: weight ? `${weight} 1 auto` : 'none',
    width: getLength(props.width),
    height: getLength(props.height),
    maxWidth: '100%',
    overflow: 'hidden',
    margin: props.margin,
    padding: props.padding,
    borderStyle: props.borderWidth && 'solid',
    borderWidth: props.borderWidth,
    borderColor: props.borderColor,
    borderRadius: props.borderRadius,
    background: gradient
      ? `linear-gradient(to ${GRADIENT_DIRECTIONS[gradient.orientation]}, ${gradient.from}, ${gradient.to})`
      : props.backgroundColor,
  };
}

function getLength(length: WidgetProps['width']): string | number | undefined {
  if (length === 'match_parent') {
    return '100%';
  }
  return length === 'wrap_content' ? undefined : length;
}

function getLinearLayoutStyle({
  orientation,
  gravity = 0,
  separator,
}: WidgetProps): CSSProperties {
  const isRow = orientation === 'HORIZONTAL';
  const horizontalAlignment = getAlignment(gravity);
  const verticalAlignment = getAlignment(gravity >> GRAVITY_VERTICAL_SHIFT);
  return {
    display: 'flex',
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: isRow ? horizontalAlignment : verticalAlignment,
    alignItems: isRow ? verticalAlignment : horizontalAlignment,
    gap: separator?.size,
  };
}

function getAlignment(gravity: number): string {
  return ALIGNMENTS_BY_GRAVITY[gravity & GRAVITY_AXIS_MASK] ?? 'flex-start';
}

function getTextStyle({
  color,
  fontFamily,
  fontSize,
  textAlign,
  maxLines,
}: WidgetProps): CSSProperties {
  return {
    color,
    fontFamily,
    fontSize,
    textAlign,
    textOverflow: 'ellipsis',
    whiteSpace: maxLines === 1 ? 'pre' : 'pre-wrap',
  };
}
