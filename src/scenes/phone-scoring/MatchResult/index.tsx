import type {MatchState} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {LiveStatisticsCard} from '../../../components/LiveStatisticsCard';
import {Screen} from '../../../components/Screen';
import {formatMatchStage} from '../../../i18n/matchStage';
import {useTranslator} from '../../../i18n/TranslatorContext';
import {SaveFailureBanner} from '../SaveFailureBanner';
import {useIsLandscape} from '../../common/useIsLandscape';
import {OutcomeCard} from './OutcomeCard';
import {ResultActions} from './ResultActions';
import {styles} from './styles';
import {useMatchResultViewModel} from './useMatchResultViewModel';

export function MatchResult({match}: {match: MatchState}): ReactElement {
  const translator = useTranslator();
  const isLandscape = useIsLandscape();
  const viewModel = useMatchResultViewModel(match);

  const title = formatMatchStage(match.sport, viewModel.scoreboard, translator);
  const outcomeCard = (
    <OutcomeCard record={viewModel.record} isSaved={viewModel.isSaved} />
  );
  const statisticsCard = <LiveStatisticsCard isFinished pointLog={match} />;
  const actions = <ResultActions viewModel={viewModel} />;

  if (isLandscape) {
    return (
      <Screen
        isFullWidth
        title={title}
        onClose={viewModel.goBack}
        contentStyle={styles.landscapeContent}>
        <View style={styles.landscapeColumn}>
          <SaveFailureBanner />
          {outcomeCard}
        </View>
        <View style={styles.landscapeColumn}>
          {actions}
          {statisticsCard}
        </View>
      </Screen>
    );
  }
  return (
    <Screen title={title} onClose={viewModel.goBack} footer={actions}>
      <SaveFailureBanner />
      {outcomeCard}
      {statisticsCard}
    </Screen>
  );
}
