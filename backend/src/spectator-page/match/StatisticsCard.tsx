/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
  calculateMatchStatistics,
  listCurrentGamePointWinners,
  type PointLog,
} from '@wristpoint/domain';
import type {VNode} from 'preact';
import {useMemo} from 'preact/hooks';
import {useMessages} from '../i18n';
import type {MatchViewModel} from './matchViewModel';
import {StatisticRow} from './StatisticRow';

interface StatisticsCardProps {
  match: MatchViewModel;
  pointLog: PointLog;
}

export function StatisticsCard({match, pointLog}: StatisticsCardProps): VNode {
  const labels = useMessages().statistics;
  const {A, B} = useMemo(() => calculateMatchStatistics(pointLog), [pointLog]);

  return (
    <section class="card statistics" aria-label={labels.title}>
      {match.phase !== 'ended' && (
        <CurrentGame match={match} pointLog={pointLog} />
      )}
      <h2 class="statistics__title">{labels.title}</h2>
      <StatisticRow
        label={labels.pointsWon}
        valueA={A.pointsWon}
        valueB={B.pointsWon}
      />
      <StatisticRow
        label={labels.breakPointsWon}
        valueA={A.breakPoints}
        valueB={B.breakPoints}
      />
      <StatisticRow
        label={labels.servePointsWon}
        valueA={A.servePoints}
        valueB={B.servePoints}
      />
      <StatisticRow
        label={labels.longestRun}
        valueA={A.longestRun}
        valueB={B.longestRun}
      />
    </section>
  );
}

function CurrentGame({match, pointLog}: StatisticsCardProps): VNode {
  const labels = useMessages().statistics;
  const pointWinners = useMemo(
    () => listCurrentGamePointWinners(pointLog),
    [pointLog],
  );
  const isTiebreak = match.scoreboard.gameType !== 'game';

  return (
    <div class="current-game">
      <h2 class="statistics__title">
        {isTiebreak ? labels.thisTiebreak : labels.thisGame}
      </h2>
      <div class="current-game__points">
        {pointWinners.map((side, pointIndex) => (
          <span
            key={pointIndex}
            class="current-game__point"
            data-side={side}
            role="img"
            aria-label={labels.formatPointWinner(match.names[side])}
          />
        ))}
      </div>
    </div>
  );
}
