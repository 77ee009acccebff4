import type {ReactElement} from 'react';
import {FlexWidget} from 'react-native-android-widget';

import {colors} from '../theme';
import {styles} from './styles';
import {getScoreLayout, type WidgetLayout} from './widgetLayout';
import type {WidgetRow} from './widgetRows';
import {WidgetText} from './WidgetText';

interface ResultRowProps {
  row: WidgetRow;
  layout: WidgetLayout;
  hasDivider: boolean;
}

export function ResultRow({
  row,
  layout,
  hasDivider,
}: ResultRowProps): ReactElement {
  const {isInline, fontSize} = getScoreLayout(row.score, layout);
  const scoreText = (
    <WidgetText
      text={row.score}
      font={isInline ? 'black' : 'bold'}
      fontSize={fontSize}
    />
  );

  return (
    <FlexWidget style={{width: 'match_parent', height: layout.rowHeight}}>
      {hasDivider && <FlexWidget style={styles.divider} />}
      <FlexWidget style={styles.row}>
        <FlexWidget
          style={{
            ...styles.badge,
            width: layout.badgeSize,
            height: layout.badgeSize,
            backgroundColor: row.isWin ? colors.win : colors.neutral,
          }}>
          <WidgetText
            text={row.outcomeInitial}
            font="black"
            fontSize={layout.detailsFontSize}
            color={row.isWin ? 'textInverse' : 'text'}
          />
        </FlexWidget>
        <FlexWidget style={styles.rowTexts}>
          <WidgetText
            text={row.title}
            font="extraBold"
            fontSize={layout.titleFontSize}
          />
          {isInline ? (
            <WidgetText
              text={row.details}
              font="semiBold"
              fontSize={layout.detailsFontSize}
              color="textSecondary"
            />
          ) : (
            scoreText
          )}
        </FlexWidget>
        {isInline && scoreText}
      </FlexWidget>
    </FlexWidget>
  );
}
