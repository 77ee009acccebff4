/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {WinCount} from '@wristpoint/domain';
import type {VNode} from 'preact';

const BAR_GAP_PERCENT = 1;

type StatisticValue = number | WinCount;

interface StatisticRowProps {
  label: string;
  valueA: StatisticValue;
  valueB: StatisticValue;
}

export function StatisticRow({
  label,
  valueA,
  valueB,
}: StatisticRowProps): VNode {
  return (
    <div class="statistic">
      <span class="statistic__value">{formatValue(valueA)}</span>
      <span class="statistic__label">{label}</span>
      <span class="statistic__value">{formatValue(valueB)}</span>
      <ComparisonBar
        countA={getWonCount(valueA)}
        countB={getWonCount(valueB)}
      />
    </div>
  );
}

/** Drawn in SVG because the content security policy blocks widths in a style attribute. */
function ComparisonBar({
  countA,
  countB,
}: {
  countA: number;
  countB: number;
}): VNode {
  const totalCount = countA + countB;
  if (totalCount === 0) {
    return <div class="statistic__bar statistic__bar--empty" />;
  }
  const percentPerCount = (100 - BAR_GAP_PERCENT) / totalCount;
  const percentA = countA * percentPerCount;
  const percentB = countB * percentPerCount;

  return (
    <svg class="statistic__bar" aria-hidden="true">
      <rect data-side="A" width={`${percentA}%`} height="100%" rx={3} />
      <rect
        data-side="B"
        x={`${100 - percentB}%`}
        width={`${percentB}%`}
        height="100%"
        rx={3}
      />
    </svg>
  );
}

function formatValue(value: StatisticValue): string {
  return typeof value === 'number'
    ? String(value)
    : `${value.won}/${value.played}`;
}

function getWonCount(value: StatisticValue): number {
  return typeof value === 'number' ? value : value.won;
}
