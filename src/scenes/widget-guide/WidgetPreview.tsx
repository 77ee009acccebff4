import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Gradient} from '../../components/Gradient';
import {Wordmark} from '../../components/Logo';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {getScoreLayout, getWidgetLayout} from '../../widget/widgetLayout';
import type {WidgetRow} from '../../widget/widgetRows';
import {PreviewRow} from './PreviewRow';
import {PREVIEW_HEIGHT_DP, styles} from './styles';

/** Imitates the widget with app components. `rows` is null while loading. */
export function WidgetPreview({
  rows,
}: {
  rows: WidgetRow[] | null;
}): ReactElement {
  const {translate} = useTranslator();
  const [widthDp, setWidthDp] = useState(Infinity);
  const layout = getWidgetLayout({
    widthDp,
    heightDp: PREVIEW_HEIGHT_DP,
  });

  return (
    <View style={styles.wallpaper}>
      <Gradient name="sideB" />
      <View
        style={styles.widget}
        onLayout={event => setWidthDp(event.nativeEvent.layout.width)}>
        <View style={styles.header}>
          <Wordmark size="small" />
        </View>
        {rows === null && <Skeleton heights={[36, 36, 36]} />}
        {rows?.map(row => (
          <PreviewRow
            key={row.matchId}
            row={row}
            isScoreInline={getScoreLayout(row.score, layout).isInline}
          />
        ))}
        {rows?.length === 0 && (
          <View style={styles.emptyMessage}>
            <Text preset="bodyStrong" align="center">
              {translate('widget.emptyTitle')}
            </Text>
            <Text preset="caption" color="textSecondary" align="center">
              {translate('widget.emptyMessage')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
