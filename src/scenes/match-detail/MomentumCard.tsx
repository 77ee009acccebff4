import {
  listPlayedSets,
  listPointLeads,
  type MatchRecord,
} from '@wristpoint/domain';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {MomentumChart} from './MomentumChart';
import {styles} from './styles';

export function MomentumCard({match}: {match: MatchRecord}): ReactElement {
  const translator = useTranslator();
  const {translate} = translator;
  const [width, setWidth] = useState(0);
  const leads = listPointLeads(match);
  const sets = listPlayedSets(match);

  return (
    <Card style={styles.momentumCard}>
      <SectionHeader
        title={translate('matchDetail.momentum.title')}
        trailing={translate('matchDetail.momentum.caption')}
      />
      <View
        accessible
        role="img"
        aria-label={translate('matchDetail.momentum.biggestLeads', {
          nameA: formatSideName(match, 'A', translator),
          nameB: formatSideName(match, 'B', translator),
          leadA: Math.max(...leads),
          leadB: Math.abs(Math.min(...leads)),
        })}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {/* The key discards the clip paths that react-native-svg caches on Android. */}
        <MomentumChart key={width} leads={leads} sets={sets} width={width} />
        <View style={styles.setLabels}>
          {sets.map((set, setIndex) => (
            <Text
              key={setIndex}
              preset="caption"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              style={[styles.setLabel, {flexGrow: set.pointCount}]}>
              {translate('score.setNumber', {number: setIndex + 1})}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
