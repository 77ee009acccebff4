import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useTranslator} from '../../i18n/TranslatorContext';
import {WinRateCard} from '../common/WinRateCard';
import {PremiumOffer} from '../premium/PremiumOffer';
import {HeadToHeadList} from './HeadToHeadList';
import {MonthChart} from './MonthChart';
import {PeriodPicker} from './PeriodPicker';
import {SportWinRate} from './SportWinRate';
import {StatisticTiles} from './StatisticTiles';
import {useStatsViewModel} from './useStatsViewModel';

const SKELETON_HEIGHTS = [158, 188, 72, 108];

export function StatsScene(): ReactElement {
  const {translate} = useTranslator();
  const viewModel = useStatsViewModel();
  const {state, monthCount, selectPeriod} = viewModel;
  const hasPeriod = state.kind === 'ready' || state.kind === 'emptyPeriod';

  if (state.kind === 'locked') {
    return <PremiumOffer isTab />;
  }
  return (
    <Screen
      isTab
      title={translate('common.tabs.stats')}
      actions={
        hasPeriod && (
          <PeriodPicker monthCount={monthCount} onChange={selectPeriod} />
        )
      }>
      {state.kind === 'loading' && <Skeleton heights={SKELETON_HEIGHTS} />}
      {state.kind === 'failed' && (
        <ErrorState
          message={translate('stats.loadFailed')}
          onRetry={viewModel.retryLoading}
        />
      )}
      {state.kind === 'empty' && (
        <EmptyState
          illustration="stats"
          title={translate('stats.empty.title')}
          message={translate('stats.empty.message')}
          action={{
            icon: 'play',
            label: translate('history.startMatch'),
            onPress: viewModel.startMatch,
          }}
        />
      )}
      {state.kind === 'emptyPeriod' && (
        <EmptyState
          illustration="stats"
          title={translate('stats.emptyPeriod.title')}
          message={translate('stats.emptyPeriod.message')}
          action={{
            label: translate('stats.emptyPeriod.action'),
            onPress: () => selectPeriod(null),
          }}
        />
      )}
      {state.kind === 'ready' && (
        <>
          <WinRateCard tally={state.statistics.overallTally}>
            {state.statistics.sportTallies.map(tally => (
              <SportWinRate key={tally.sport} tally={tally} />
            ))}
          </WinRateCard>
          <MonthChart tallies={state.statistics.monthTallies} />
          <StatisticTiles statistics={state.statistics} />
          <HeadToHeadList
            headToHeads={state.statistics.headToHeads}
            onSelect={viewModel.openOpponent}
          />
        </>
      )}
    </Screen>
  );
}
