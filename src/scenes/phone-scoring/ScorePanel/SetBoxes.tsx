import type {SetColumn, Side} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {styles} from './styles';

const GAMES_FONT_SIZE_RATIO = 0.52;
const TIEBREAK_FONT_SIZE_RATIO = 0.28;

interface SetBoxesProps {
  side: Side;
  columns: SetColumn[];
  boxSize: number;
}

/** The games of `side` in each set. The set in play is white. */
export function SetBoxes({
  side,
  columns,
  boxSize,
}: SetBoxesProps): ReactElement {
  return (
    <View style={styles.setBoxes}>
      {columns.map(({values, tiebreakPoints, isInPlay}, setIndex) => (
        <View
          key={setIndex}
          style={[
            styles.setBox,
            isInPlay && styles.currentSetBox,
            {width: boxSize, height: boxSize},
          ]}>
          <Text
            preset="headline"
            color={isInPlay ? 'textInverse' : 'text'}
            allowFontScaling={false}
            style={{fontSize: boxSize * GAMES_FONT_SIZE_RATIO}}>
            {values[side]}
          </Text>
          {tiebreakPoints && (
            <Text
              preset="captionStrong"
              allowFontScaling={false}
              style={[
                styles.tiebreakPoints,
                {fontSize: boxSize * TIEBREAK_FONT_SIZE_RATIO},
              ]}>
              {tiebreakPoints[side]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
