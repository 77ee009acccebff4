import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {Text} from '../../../components/Text';
import {formatPercentage} from '../../../features/statistics/formatStatistics';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {colors} from '../../../theme';
import {RING_SIZE, styles} from './styles';

const STROKE_WIDTH = 12;
const CENTER = RING_SIZE / 2;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function WinRateRing({winRate}: {winRate: number | null}): ReactElement {
  const {translate} = useTranslator();
  const arcLength = (CIRCUMFERENCE * (winRate ?? 0)) / 100;
  const label = translate('stats.winRate');
  const valueText = formatPercentage(winRate);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueText}`}
      style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.neutral} />
        {arcLength > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.win}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text preset="display" maxFontSizeMultiplier={1.1} style={styles.winRate}>
        {valueText}
      </Text>
      <Text preset="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
