import {
  type MatchState,
  replayPointLog,
  type Scoreboard,
  shouldChangeEnds,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsNarrowScreen} from '../../../components/hooks/useIsNarrowScreen';
import {Tag, type TagProps} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {selectIsSwapEndsReminderEnabled} from '../../../features/phone-scoring/phoneScoringSlice';
import {useAppSelector} from '../../../features/store/hooks';
import {formatScoreboardLabel} from '../../../i18n/scoreLabels';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {formatServe} from './formatServe';
import {styles} from './styles';

interface StatusLineProps {
  match: MatchState;
  scoreboard: Scoreboard;
}

/** Describes the next point. It is also the live region that reads the score to TalkBack. */
export function StatusLine({match, scoreboard}: StatusLineProps): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const isNarrowScreen = useIsNarrowScreen();
  const isReminderEnabled = useAppSelector(selectIsSwapEndsReminderEnabled);
  const score = replayPointLog(match);
  const reminder =
    isReminderEnabled && shouldChangeEnds(score)
      ? translate('phoneScoring.swapEnds')
      : null;
  const scoreLabel = formatScoreboardLabel(match, scoreboard, translator);

  function getTag(): TagProps | null {
    if (reminder !== null) {
      return {tone: 'win', label: reminder};
    }
    if (scoreboard.keyPoint !== null) {
      return {
        tone: 'gold',
        label: translate(`score.keyPoints.${scoreboard.keyPoint}`),
      };
    }
    return match.pointWinners === ''
      ? {tone: 'neutral', label: translate('phoneScoring.tapHint')}
      : null;
  }

  const tag = getTag();
  return (
    <View
      accessible
      role="group"
      aria-live="polite"
      aria-label={reminder === null ? scoreLabel : `${scoreLabel}. ${reminder}`}
      style={styles.statusLine}>
      {tag && <Tag {...tag} />}
      <Text
        preset="label"
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={1.2}
        numberOfLines={2}
        adjustsFontSizeToFit
        style={styles.fill}>
        {formatServe(
          match,
          score,
          isNarrowScreen ? 'short' : 'full',
          translator,
        )}
      </Text>
    </View>
  );
}
