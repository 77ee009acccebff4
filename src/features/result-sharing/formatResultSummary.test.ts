import {endRecordEarly} from '@wristpoint/domain';
import {
  createGamePoints,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {createTranslator} from '../../i18n/translator';
import {formatResultSummary} from './formatResultSummary';

const ENGLISH = createTranslator('en');
const WIN = createTestRecord(
  playTestMatch(STRAIGHT_SETS_WIN_POINTS, {
    sport: 'padel',
    sideAName: 'Me & Lucía',
  }),
);

it('replaces "Me" with the user name', () => {
  expect(formatResultSummary(WIN, 'Alex', ENGLISH).split('\n')).toEqual([
    'Alex & Lucía vs Opp',
    '6-0 6-0',
    'Winner: Alex & Lucía',
    'Padel · 14 March 2026 · 24 min',
    'Scored with Wristpoint',
  ]);
});

it('writes the summary in Spanish', () => {
  expect(
    formatResultSummary(WIN, '', createTranslator('es')).split('\n'),
  ).toEqual([
    'Yo & Lucía contra Rival',
    '6-0 6-0',
    'Victoria: Yo & Lucía',
    'Pádel · 14 de marzo de 2026 · 24 min',
    'Anotado con Wristpoint',
  ]);
});

it('names a retirement and its winner', () => {
  const runningMatch = createTestRecord(playTestMatch(createGamePoints('AA')));
  const match = endRecordEarly(runningMatch, {
    status: 'retired',
    retiredSide: 'A',
  });

  expect(formatResultSummary(match, '', ENGLISH)).toContain(
    '2-0\nWinner: Opp\nTennis · 14 March 2026 · Retired',
  );
});

it('omits the sets and the winner of a match abandoned in its first game', () => {
  const match = endRecordEarly(createTestRecord(playTestMatch('A')), {
    status: 'abandoned',
  });

  expect(formatResultSummary(match, '', ENGLISH)).toContain(
    'Me vs Opp\nTennis · 14 March 2026 · Abandoned',
  );
});
