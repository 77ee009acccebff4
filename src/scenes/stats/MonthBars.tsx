import type {MonthTally} from '@wristpoint/domain';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {BarChart, type barDataItem} from 'react-native-gifted-charts';

import {Text} from '../../components/Text';
import {formatShortMonth} from '../../i18n/dates';
import {useTranslator} from '../../i18n/TranslatorContext';
import {type ColorName, colors, spacing} from '../../theme';
import {MAX_BAR_HEIGHT, styles} from './styles';

const BAR_GAP = 3;
const MAX_BAR_WIDTH = 22;
const BAR_TO_MONTH_WIDTH_RATIO = 0.3;
const COUNT_LABEL_HEIGHT = 22;
const MAX_LABEL_FONT_SCALE = 1.1;

/** Keeps the bar of a single match from filling the height. */
const MIN_AXIS_COUNT = 3;

/** The partly visible month shows that the chart scrolls. */
const MAX_VISIBLE_MONTH_COUNT = 6.5;
const MONTHS_PER_YEAR = 12;

interface MonthBarsProps {
  tallies: MonthTally[];
  width: number;
}

/** One pair of bars for each month, scrolled to the latest. */
export function MonthBars({tallies, width}: MonthBarsProps): ReactElement {
  const monthWidth = width / Math.min(tallies.length, MAX_VISIBLE_MONTH_COUNT);
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    monthWidth * BAR_TO_MONTH_WIDTH_RATIO,
  );
  const barPairWidth = 2 * barWidth + BAR_GAP;
  const monthGap = monthWidth - barPairWidth;
  const hasYearLabels = tallies.length > MONTHS_PER_YEAR;

  const bars = tallies.flatMap(({month, won, lost}): barDataItem[] => [
    {
      ...createBar(won, 'win'),
      spacing: BAR_GAP,
      labelWidth: barPairWidth,
      labelComponent: () => (
        <MonthLabel month={month} hasYearLabels={hasYearLabels} />
      ),
    },
    {...createBar(lost, 'sideB'), spacing: monthGap},
  ]);

  return (
    <BarChart
      data={bars}
      width={width}
      height={MAX_BAR_HEIGHT}
      maxValue={Math.max(
        MIN_AXIS_COUNT,
        ...tallies.flatMap(({won, lost}) => [won, lost]),
      )}
      minHeight={2}
      barWidth={barWidth}
      barBorderTopLeftRadius={spacing.xs}
      barBorderTopRightRadius={spacing.xs}
      initialSpacing={monthGap / 2}
      spacing={0}
      endSpacing={0}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      yAxisExtraHeight={COUNT_LABEL_HEIGHT}
      hideAxesAndRules
      disablePress
      disableScroll={tallies.length < MAX_VISIBLE_MONTH_COUNT}
      scrollToEnd
      scrollAnimation={false}
    />
  );
}

function createBar(count: number, color: ColorName): barDataItem {
  if (count === 0) {
    return {value: 0, frontColor: colors.neutral};
  }
  return {
    value: count,
    frontColor: colors[color],
    topLabelComponent: () => (
      <Text
        preset="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.barCount}>
        {count}
      </Text>
    ),
  };
}

function MonthLabel({
  month,
  hasYearLabels,
}: {
  month: string;
  hasYearLabels: boolean;
}): ReactElement {
  const translator = useTranslator();
  const date = dayjs(month);
  const isYearLabel = hasYearLabels && date.month() === 0;

  return (
    <Text
      preset={isYearLabel ? 'captionStrong' : 'caption'}
      color={isYearLabel ? 'text' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={styles.monthLabel}>
      {isYearLabel ? date.year() : formatShortMonth(month, translator)}
    </Text>
  );
}
