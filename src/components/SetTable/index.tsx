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
import {useIsNarrowScreen} from '../hooks/useIsNarrowScreen';
import {SetScoreCell} from '../SetScoreCell';
import {Text} from '../Text';
import {getTableMetrics, type SetTableSize} from './getTableMetrics';
import {styles} from './styles';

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

export function SetTable({
  names,
  columns,
  winner,
  size,
  points,
  hasAccessibilityLabel = true,
}: SetTableProps): ReactElement {
  const translator = useTranslator();
  const {namePreset, digitFontSize} = getTableMetrics(
    size,
    columns.length,
    useIsNarrowScreen(),
  );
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
