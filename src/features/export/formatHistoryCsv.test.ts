import {
  applyTestAction,
  createGamePoints,
  createTestRecord,
  ONE_SET_ALL_POINTS,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {formatHistoryCsv} from './formatHistoryCsv';

function formatRow(match) {
  return formatHistoryCsv([createTestRecord(match)]).split('\r\n')[1];
}

it('starts with a byte-order mark and the header row', () => {
  const csv = formatHistoryCsv([
    createTestRecord(playTestMatch(STRAIGHT_SETS_WIN_POINTS)),
  ]);

  expect(csv.split('\r\n')[0]).toBe(
    '\ufeffdate,sport,sideA,sideB,set1,set2,set3,set4,set5,winner,status,durationMin',
  );
});

it.each([
  ['Javi, Marta', '"Javi, Marta"'],
  ['Ana "Ace" Gil', '"Ana ""Ace"" Gil"'],
  ['Iñaki & Inés', 'Iñaki & Inés'],
  ['Tom 🎾', 'Tom 🎾'],
  ['=SUM(A1:A9)', `"'=SUM(A1:A9)"`],
  ['+34 600', `"'+34 600"`],
  ['-Leo-', `"'-Leo-"`],
  ['@marta', `"'@marta"`],
])('writes the name %s as %s', (sideBName, expectedCell) => {
  const match = playTestMatch(STRAIGHT_SETS_WIN_POINTS, {sideBName});

  expect(formatRow(match)).toBe(
    `2026-03-14,tennis,Me,${expectedCell},6-0,6-0,,,,A,completed,24`,
  );
});

it('writes a match tiebreak in brackets', () => {
  const match = playTestMatch(`${ONE_SET_ALL_POINTS}${'AB'.repeat(8)}BB`, {
    format: {finalSet: 'super10'},
  });

  expect(formatRow(match)).toBe(
    '2026-03-14,tennis,Me,Opp,6-0,0-6,[8-10],,,B,completed,33',
  );
});

it('fills every set column of a five-set match', () => {
  const match = playTestMatch(
    ONE_SET_ALL_POINTS.repeat(2) + createGamePoints('AAAAAA'),
    {format: {bestOf: 5}},
  );

  expect(formatRow(match)).toBe(
    '2026-03-14,tennis,Me,Opp,6-0,0-6,6-0,0-6,6-0,A,completed,60',
  );
});

it('names the trailing side as the winner after a retirement', () => {
  const match = applyTestAction(
    playTestMatch(createGamePoints('AAAAAAAB')),
    'retireA',
  );

  expect(formatRow(match)).toBe(
    '2026-03-14,tennis,Me,Opp,6-0,1-1,,,,B,retired,16',
  );
});

it('leaves the winner and the unplayed set of an abandoned match empty', () => {
  const match = applyTestAction(
    playTestMatch(createGamePoints('AAAAAA')),
    'abandon',
  );

  expect(formatRow(match)).toBe(
    '2026-03-14,tennis,Me,Opp,6-0,,,,,,abandoned,12',
  );
});

it('writes the date in the time zone where the match was played', () => {
  const match = playTestMatch(STRAIGHT_SETS_WIN_POINTS, {
    startedAtMs: Date.parse('2026-03-15T01:30:00Z'),
    utcOffsetMinutes: -180,
  });

  expect(formatRow(match)).toMatch(/^2026-03-14,/);
});
