import type {Scoreboard, SideNames, Sport} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatMatchStage} from '../../i18n/matchStage';
import {formatScoreboardLabel} from '../../i18n/scoreLabels';
import {useTranslator} from '../../i18n/TranslatorContext';
import {Card} from '../Card';
import {useIsNarrowScreen} from '../hooks/useIsNarrowScreen';
import {Icon} from '../Icon';
import {KeyPointTag} from '../KeyPointTag';
import {ScoreStatusTag} from '../ScoreStatusTag';
import {SetTable} from '../SetTable';
import {SidePanels} from '../SidePanels';
import {Text} from '../Text';
import {styles} from './styles';

interface ScoreboardCardProps {
  names: SideNames;
  sport: Sport;
  scoreboard: Scoreboard;
  /** Dims a running match and labels it as the last known score. */
  isStale?: boolean;
  /** Replaces the key point tag, for example with an OutcomeBadge. */
  badge?: ReactElement;
  /** Shown at the start of the footer, after a timer icon. */
  durationText?: string;
  /** Shown at the end of the footer. */
  statusText?: string;
}

export function ScoreboardCard({
  names,
  sport,
  scoreboard,
  isStale = false,
  badge,
  durationText,
  statusText,
}: ScoreboardCardProps): ReactElement {
  const translator = useTranslator();
  const isDimmed = isStale && scoreboard.status === 'in_progress';
  const isNarrowScreen = useIsNarrowScreen();
  const hasKeyPointTag =
    !isDimmed && (scoreboard.keyPoint ?? scoreboard.advantageSide) !== null;
  // A narrow header has no room for both, and wrapping would move the score.
  const isStageVisible = !(isNarrowScreen && hasKeyPointTag);
  const hasFooter = durationText !== undefined || statusText !== undefined;

  return (
    <Card variant={isDimmed ? 'plain' : 'hero'} style={styles.card}>
      <View style={styles.wrappingRow}>
        <View style={styles.stage}>
          <ScoreStatusTag status={scoreboard.status} isStale={isStale} />
          {isStageVisible && (
            <Text preset="label" color="textSecondary" style={styles.stageText}>
              {formatMatchStage(sport, scoreboard, translator)}
            </Text>
          )}
        </View>
        {badge ??
          (hasKeyPointTag && (
            <KeyPointTag names={names} scoreboard={scoreboard} />
          ))}
      </View>
      <View
        accessible
        role="group"
        aria-live="polite"
        aria-label={formatScoreboardLabel(names, scoreboard, translator)}
        style={styles.score}>
        <SidePanels names={names} scoreboard={scoreboard} isDimmed={isDimmed} />
        <View style={styles.sets}>
          <SetTable
            size="live"
            names={names}
            columns={scoreboard.setColumns}
            winner={scoreboard.winner}
            hasAccessibilityLabel={false}
          />
        </View>
      </View>
      {hasFooter && (
        <View style={[styles.wrappingRow, styles.footer]}>
          {durationText !== undefined && (
            <View style={styles.duration}>
              <Icon name="timer-outline" size={15} color="textSecondary" />
              <Text preset="caption" color="textSecondary">
                {durationText}
              </Text>
            </View>
          )}
          {statusText !== undefined && (
            <Text preset="caption" color="textSecondary">
              {statusText}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
