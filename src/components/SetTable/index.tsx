import {
  type BySide,
  type SetColumn,
  type Side,
  type SideNames,
  SIDES,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatResultLabel} from '../../i18n/scoreLabels';
import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import type {TextPreset} from '../../theme';
import {SetScoreCell} from '../SetScoreCell';
import {Text} from '../Text';
import {styles} from './styles';

type SetTableSize = 'card' | 'live' | 'detail';

interface SetTableProps {
  names: SideNames;
  columns: SetColumn[];
  /** The name of the other side is de-emphasized. */
  winner: Side | null;
  size: SetTableSize;
  /** Adds a last column with the points of the game in play. */
  points?: BySide<string>;
  /** Set to false when the parent's accessibility label includes the sets. */
  hasAccessibilityLabel?: boolean;
}

const METRICS: Record<
  SetTableSize | 'compact',
  {namePreset: TextPreset; digitFontSize: number}
> = {
  compact: {namePreset: 'labelStrong', digitFontSize: 16},
  card: {namePreset: 'bodyStrong', digitFontSize: 18},
  live: {namePreset: 'bodyStrong', digitFontSize: 20},
  detail: {namePreset: 'title', digitFontSize: 25},
};

/** With more columns, every size uses the compact metrics to leave room for the names. */
const MAX_FULL_SIZE_COLUMN_COUNT = 3;

export function SetTable({
  names,
  columns,
  winner,
  size,
  points,
  hasAccessibilityLabel = true,
}: SetTableProps): ReactElement {
  const translator = useTranslator();
  const {namePreset, digitFontSize} =
    METRICS[columns.length > MAX_FULL_SIZE_COLUMN_COUNT ? 'compact' : size];
  const accessibilityLabel = hasAccessibilityLabel
    ? formatResultLabel(names, {setColumns: columns, winner}, translator)
    : undefined;

  return (
    <View
      accessible={hasAccessibilityLabel}
      aria-label={accessibilityLabel}
      style={styles.table}>
      {SIDES.map(side => {
        const hasLost = winner !== null && winner !== side;
        return (
          <View key={side} style={styles.row}>
            <Text
              preset={namePreset}
              style={[styles.name, hasLost && styles.loserName]}>
              {formatSideName(names, side, translator)}
            </Text>
            {columns.map((column, setIndex) => (
              <SetScoreCell
                key={setIndex}
                column={column}
                side={side}
                fontSize={digitFontSize}
              />
            ))}
            {points && (
              <Text
                preset="headline"
                align="right"
                style={[styles.points, {fontSize: digitFontSize}]}>
                {points[side]}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
