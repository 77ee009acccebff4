import type {SetColumn, Side} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {ColorName} from '../../theme';
import {Text} from '../Text';
import {createStyles} from './styles';

interface SetScoreCellProps {
  column: SetColumn;
  side: Side;
  fontSize: number;
  /** Set to false for digits that are sized to fill the screen. */
  allowFontScaling?: boolean;
}

/** The games of one side in one set, with its tiebreak points as a superscript. */
export function SetScoreCell({
  column,
  side,
  fontSize,
  allowFontScaling = true,
}: SetScoreCellProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  // The font scale is applied here, so that the cell width scales with its text.
  const styles = createStyles(
    allowFontScaling ? fontSize * fontScale : fontSize,
  );
  const color = getValueColor(column, side);
  const preset = color === 'textSecondary' ? 'bodyMedium' : 'headline';

  return (
    <View style={styles.cell}>
      <View>
        <Text
          preset={preset}
          color={color}
          allowFontScaling={false}
          style={styles.value}>
          {column.values[side]}
        </Text>
        {column.tiebreakPoints && (
          <Text
            preset={preset}
            color={color}
            allowFontScaling={false}
            style={styles.superscript}>
            {column.tiebreakPoints[side]}
          </Text>
        )}
      </View>
    </View>
  );
}

function getValueColor(column: SetColumn, side: Side): ColorName {
  if (column.isInPlay) {
    return 'accentText';
  }
  return column.winner === side ? 'text' : 'textSecondary';
}
