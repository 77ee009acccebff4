import type {MatchSummary} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {FlexWidget, SvgWidget} from 'react-native-android-widget';

import type {Translator} from '../i18n/translator';
import {HISTORY_LINK} from '../navigation/deepLink';
import type {WidgetSize} from '../services/WidgetHost';
import {LOGO_SVG} from './logoSvg';
import {ResultRow} from './ResultRow';
import {styles} from './styles';
import {getWidgetLayout} from './widgetLayout';
import {createWidgetRow} from './widgetRows';
import {WidgetText} from './WidgetText';

interface ResultsWidgetProps {
  /** Newest first. */
  results: MatchSummary[];
  size: WidgetSize;
  translator: Translator;
}

/** The library calls widget components as plain functions: no hooks, context or fragments. */
export function ResultsWidget({
  results,
  size,
  translator,
}: ResultsWidgetProps): ReactElement {
  const {translate} = translator;
  const layout = getWidgetLayout(size);
  const rows = results.map(match => createWidgetRow(match, translator));
  const isEmpty = rows.length === 0;
  const contentLabels = isEmpty
    ? [translate('widget.emptyTitle')]
    : rows.map(row => row.accessibilityLabel);

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: HISTORY_LINK}}
      accessibilityLabel={[translate('common.appName'), ...contentLabels].join(
        '. ',
      )}
      style={{...styles.widget, paddingHorizontal: layout.padding}}>
      {(layout.hasHeader || isEmpty) && (
        <FlexWidget style={styles.header}>
          <SvgWidget svg={LOGO_SVG} style={styles.logo} />
          <WidgetText
            text={translate('common.appName')}
            font="blackItalic"
            fontSize={15}
          />
        </FlexWidget>
      )}
      {rows.map((row, rowIndex) => (
        <ResultRow
          key={row.matchId}
          row={row}
          layout={layout}
          hasDivider={layout.hasHeader || rowIndex > 0}
        />
      ))}
      {isEmpty && (
        <FlexWidget style={styles.emptyMessage}>
          <WidgetText
            text={translate('widget.emptyTitle')}
            font="extraBold"
            fontSize={16}
          />
          <WidgetText
            text={translate('widget.emptyMessage')}
            font="semiBold"
            fontSize={12}
            color="textSecondary"
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
