import {
  getMatchOutcome,
  listSetColumns,
  type MatchOutcome,
  type MatchRecord,
} from '@wristpoint/domain';
import type {ReactElement, Ref} from 'react';
import {View} from 'react-native';

import {Gradient} from '../../../components/Gradient';
import {Wordmark} from '../../../components/Logo';
import {OutcomeBadge} from '../../../components/OutcomeBadge';
import {SetTable} from '../../../components/SetTable';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {formatMatchDate} from '../../../i18n/dates';
import {joinDetails} from '../../../i18n/joinDetails';
import {formatMatchEnding} from '../../../i18n/matchEnding';
import {formatSharedSideNames} from '../../../i18n/sideNames';
import type {TranslationKey} from '../../../i18n/translator';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {styles} from './styles';

const HEADLINE_KEYS: Record<MatchOutcome, TranslationKey> = {
  win: 'matchDetail.share.headlines.decided',
  loss: 'matchDetail.share.headlines.decided',
  scored: 'matchDetail.share.headlines.decided',
  draw: 'matchDetail.share.headlines.draw',
  unfinished: 'matchDetail.share.headlines.unfinished',
};

interface ResultImageProps {
  match: MatchRecord;
  userName: string;
  ref: Ref<View>;
}

/** The view that is captured as the shared image. */
export function ResultImage({
  match,
  userName,
  ref,
}: ResultImageProps): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const {pointsA, pointsB} = match;
  const outcome = getMatchOutcome(match);

  return (
    <View ref={ref} collapsable={false} style={styles.image}>
      <Gradient name="sideA" />
      <View style={styles.header}>
        {outcome === 'scored' ? (
          <Tag tone="neutral" label={translate('score.statuses.final')} />
        ) : (
          <OutcomeBadge outcome={outcome} />
        )}
        <Text preset="captionStrong" align="right" style={styles.date}>
          {joinDetails([
            translate(`score.sports.${match.sport}`),
            formatMatchDate(match, 'long', translator),
          ])}
        </Text>
      </View>
      <View style={styles.result}>
        <Text allowFontScaling={false} style={styles.headline}>
          {translate(HEADLINE_KEYS[outcome])}
        </Text>
        <View style={styles.scorePanel}>
          <SetTable
            size="live"
            names={formatSharedSideNames(match, userName, translator)}
            columns={listSetColumns(match.sets, match.status)}
            winner={match.winner}
          />
        </View>
        <Text preset="captionStrong">
          {joinDetails([
            formatMatchEnding(match, translator),
            translate('matchDetail.share.points', {pointsA, pointsB}),
          ])}
        </Text>
      </View>
      <View style={styles.wordmark}>
        <Wordmark size="small" />
      </View>
    </View>
  );
}
