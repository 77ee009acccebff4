import {
  formatSetScore,
  getDurationMs,
  getLocalStartTime,
  isSetPlayed,
  type MatchSummary,
  roundToMinutes,
} from '@wristpoint/domain';
import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const SET_COLUMNS = ['set1', 'set2', 'set3', 'set4', 'set5'];
const COLUMNS = [
  'date',
  'sport',
  'sideA',
  'sideB',
  ...SET_COLUMNS,
  'winner',
  'status',
  'durationMin',
];

/** Null is written as an empty cell. */
type Cell = string | number | null;

/** Returns the same text in every language, so that a user's formulas keep working. */
export function formatHistoryCsv(results: MatchSummary[]): string {
  const csv = Papa.unparse(
    {fields: COLUMNS, data: results.map(createRow)},
    {escapeFormulae: true},
  );
  return BYTE_ORDER_MARK + csv;
}

function createRow(match: MatchSummary): Cell[] {
  const setScores = match.sets.filter(isSetPlayed).map(formatSetScore);
  const durationMs = getDurationMs(match);
  return [
    getLocalStartTime(match).slice(0, 'YYYY-MM-DD'.length),
    match.sport,
    match.sideAName,
    match.sideBName,
    ...SET_COLUMNS.map((_, setIndex) => setScores[setIndex] ?? null),
    match.winner,
    match.status,
    durationMs === null ? null : roundToMinutes(durationMs),
  ];
}
