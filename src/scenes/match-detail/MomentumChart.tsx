import {type PlayedSet, SIDES} from '@wristpoint/domain';
import {type ReactElement, useId} from 'react';
import Svg, {ClipPath, Defs, G, Line, Path, Rect} from 'react-native-svg';

import {colors} from '../../theme';

const HEIGHT = 96;

/** Keeps the stroke inside the chart at the highest and lowest lead. */
const VERTICAL_INSET = 4;

/** The vertical axis spans at least this lead for each side, so that a close match looks close. */
const MIN_AXIS_LEAD = 3;

const STROKE_COLORS = {A: colors.accentText, B: colors.textSecondary};

interface MomentumChartProps {
  /** From `listPointLeads`. */
  leads: number[];
  sets: PlayedSet[];
  width: number;
}

/** Draws the lead of side A above the baseline, and that of side B below it. */
export function MomentumChart({
  leads,
  sets,
  width,
}: MomentumChartProps): ReactElement {
  const clipId = useId();
  const maxLead = Math.max(MIN_AXIS_LEAD, ...leads);
  const minLead = Math.min(-MIN_AXIS_LEAD, ...leads);
  const xScale = width / Math.max(1, leads.length - 1);
  const yScale = (HEIGHT - 2 * VERTICAL_INSET) / (maxLead - minLead);
  const baselineY = VERTICAL_INSET + maxLead * yScale;

  const vertices = leads.map(
    (lead, index) => `${index * xScale} ${baselineY - lead * yScale}`,
  );
  const linePath = `M${vertices.join('L')}`;
  const areaPath = `${linePath}V${baselineY}Z`;

  return (
    <Svg width="100%" height={HEIGHT}>
      <Defs>
        <ClipPath id={`${clipId}A`}>
          <Rect width={width} height={baselineY} />
        </ClipPath>
        <ClipPath id={`${clipId}B`}>
          <Rect y={baselineY} width={width} height={HEIGHT - baselineY} />
        </ClipPath>
      </Defs>
      <Line x2={width} y1={baselineY} y2={baselineY} stroke={colors.neutral} />
      {sets.slice(1).map(({firstPointIndex}) => (
        <Path
          key={firstPointIndex}
          d={`M${firstPointIndex * xScale} 0V${HEIGHT}`}
          stroke={colors.sideB}
          strokeDasharray={[3, 4]}
        />
      ))}
      {SIDES.map(side => (
        <G key={side} clipPath={`url(#${clipId}${side})`}>
          <Path d={areaPath} fill={STROKE_COLORS[side]} fillOpacity={0.22} />
          <Path
            d={linePath}
            fill="none"
            stroke={STROKE_COLORS[side]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}
