import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from '../../components/Text';
import type {WidgetRow} from '../../widget/widgetRows';
import {styles} from './styles';

interface PreviewRowProps {
  row: WidgetRow;
  isScoreInline: boolean;
}

export function PreviewRow({
  row,
  isScoreInline,
}: PreviewRowProps): ReactElement {
  return (
    <View accessible aria-label={row.accessibilityLabel} style={styles.row}>
      <View style={[styles.badge, row.isWin && styles.winBadge]}>
        <Text preset="captionStrong" color={row.isWin ? 'textInverse' : 'text'}>
          {row.outcomeInitial}
        </Text>
      </View>
      <View style={styles.rowTexts}>
        <Text preset="labelStrong" numberOfLines={1}>
          {row.title}
        </Text>
        <Text
          preset={isScoreInline ? 'caption' : 'captionStrong'}
          color="textSecondary">
          {isScoreInline ? row.details : row.score}
        </Text>
      </View>
      {isScoreInline && <Text preset="labelStrong">{row.score}</Text>}
    </View>
  );
}
