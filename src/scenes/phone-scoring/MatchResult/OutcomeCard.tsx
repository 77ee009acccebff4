import {
  formatDuration,
  getDurationMs,
  getMatchOutcome,
  listSetColumns,
  type MatchOutcome,
  type MatchRecord,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Icon, type IconName} from '../../../components/Icon';
import {SetTable} from '../../../components/SetTable';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../i18n/joinDetails';
import {formatSideName} from '../../../i18n/sideNames';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {useIsLandscape} from '../../common/useIsLandscape';
import {styles} from './styles';

const OUTCOME_ICONS: Record<MatchOutcome, IconName> = {
  win: 'trophy',
  scored: 'trophy',
  loss: 'handshake',
  draw: 'handshake',
  unfinished: 'flag-checkered',
};

const ICON_SIZE_PER_WINDOW_HEIGHT = 0.08;
const ICON_PADDING_RATIO = 0.4;

interface OutcomeCardProps {
  record: MatchRecord;
  isSaved: boolean;
}

export function OutcomeCard({record, isSaved}: OutcomeCardProps): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const isLandscape = useIsLandscape();
  const outcome = getMatchOutcome(record);
  const name =
    record.winner === null
      ? ''
      : formatSideName(record, record.winner, translator);

  return (
    <Card variant="hero" style={styles.outcomeCard}>
      <View accessible aria-live="polite" style={styles.headline}>
        <OutcomeIcon name={OUTCOME_ICONS[outcome]} />
        <Text
          role="heading"
          preset="display"
          align="center"
          color={outcome === 'win' ? 'win' : 'text'}>
          {translate(`phoneScoring.result.headlines.${outcome}`, {name})}
        </Text>
        <Text preset="label" color="textSecondary" align="center">
          {joinDetails([
            formatDuration(getDurationMs(record) ?? 0),
            isSaved ? translate('live.saved') : null,
          ])}
        </Text>
      </View>
      <Divider />
      <SetTable
        size={isLandscape ? 'card' : 'detail'}
        names={record}
        columns={listSetColumns(record.sets, record.status)}
        winner={record.winner}
      />
    </Card>
  );
}

function OutcomeIcon({name}: {name: IconName}): ReactElement {
  const size = useWindowDimensions().height * ICON_SIZE_PER_WINDOW_HEIGHT;
  const isTrophy = name === 'trophy';

  return (
    <View
      style={[
        styles.iconCircle,
        isTrophy && styles.goldCircle,
        {padding: size * ICON_PADDING_RATIO},
      ]}>
      <Icon name={name} size={size} color={isTrophy ? 'gold' : 'text'} />
    </View>
  );
}
