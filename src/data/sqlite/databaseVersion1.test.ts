import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {DEFAULT_SIDE_NAMES} from '@wristpoint/domain';
import {
  createTestMatchId,
  createTestRecord,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
} from '@wristpoint/domain/testing';
import initSqlJs from 'sql.js';

import {adaptSqlJsConnection} from '../../../dev/services/sqlJsDatabase';
import {createDatabase} from './database';
import {listAllResults, listResultMetrics} from './historyRepository';
import {
  findLatestMatch,
  findMatch,
  upsertWatchMatches,
} from './matchRepository';
import {findAutosavedMatch} from './phoneAutosaveRepository';
import {readHistoryPage} from './readHistoryPage';

const DUMP_PATH = join(
  __dirname,
  '../../../fixtures/phone/database-version-1.sql',
);

let database;

beforeEach(async () => {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database();
  connection.exec(readFileSync(DUMP_PATH, 'utf8'));
  database = createDatabase(async () => adaptSqlJsConnection(connection));
});

it('reads every field of an edited result', async () => {
  expect(await findMatch(database, createTestMatchId(1))).toEqual({
    id: createTestMatchId(1),
    source: 'watch',
    seq: 60,
    sport: 'padel',
    sideAName: 'Me & Lucía',
    sideBName: 'Pablo & Inés',
    userSide: 'A',
    startedAt: '2026-02-28T23:30:00.000Z',
    endedAt: '2026-03-01T00:00:00.000Z',
    updatedAt: '2026-03-01T00:00:00.000Z',
    utcOffsetMinutes: 60,
    status: 'completed',
    winner: 'A',
    sets: [{gamesA: 7, gamesB: 6, tiebreakA: 7, tiebreakB: 5}],
    pointsA: 31,
    pointsB: 29,
    format: {
      bestOf: 1,
      setType: 'standard',
      tiebreakAt6: true,
      finalSet: 'full',
      deuceMode: 'golden',
    },
    isDoubles: true,
    firstServer: 'A',
    pointWinners: `${SIX_GAMES_ALL_POINTS}ABABABABABAA`,
    serverChangeGameIndexes: [],
    notes: 'Windy, court 3.\nSaved a set point 🎾',
    editedAt: '2026-03-01T09:00:00.000Z',
    deleted: false,
  });
});

it('lists the results without the deleted and running matches', async () => {
  expect(await listAllResults(database)).toMatchObject([
    {sideBName: 'Pablo & Inés', status: 'completed'},
    {sideBName: "O'Neil", status: 'retired', source: 'phone', userSide: null},
  ]);
});

it('reads the running watch match', async () => {
  expect(await findLatestMatch(database, 'watch')).toMatchObject({
    sideBName: 'Iñaki',
    status: 'in_progress',
    pointWinners: 'BBA',
  });
});

it('reads every field of the phone autosave', async () => {
  expect(await findAutosavedMatch(database)).toEqual({
    matchId: createTestMatchId(6),
    seq: 7,
    sport: 'tennis',
    sideAName: 'Me',
    sideBName: 'Marta',
    userSide: 'A',
    startedAtMs: 1773480600000,
    changedAtMs: 1773480810000,
    utcOffsetMinutes: 60,
    status: 'in_progress',
    winner: null,
    format: {
      bestOf: 3,
      setType: 'standard',
      tiebreakAt6: true,
      finalSet: 'super10',
      deuceMode: 'advantage',
    },
    fullFinalSet: 'tiebreak10',
    isDoubles: false,
    firstServer: 'A',
    pointWinners: 'AAAAB',
    pointTimesMs: [
      1773480630000, 1773480660000, 1773480690000, 1773480720000, 1773480750000,
    ],
    serverChangeGameIndexes: [1],
  });
});

it('reads the metrics for Stats', async () => {
  expect(await listResultMetrics(database, {historyLimit: null})).toEqual([
    {
      sport: 'padel',
      localMonth: '2026-03',
      outcome: 'win',
      opponentName: 'Pablo & Inés',
      opponentKey: 'ines&pablo',
      playingTimeMs: 1_800_000,
      tiebreaksWon: 1,
      tiebreaksPlayed: 1,
    },
  ]);
});

it('finds a result by a name and a note', async () => {
  const search = {
    terms: ['ines', 'windy'],
    defaultSideNames: DEFAULT_SIDE_NAMES,
  };

  const page = await readHistoryPage(
    database,
    {historyLimit: null, search},
    null,
  );

  expect(page.results).toMatchObject([{sideBName: 'Pablo & Inés'}]);
});

it.each([
  ['deleted', createTestMatchId(2)],
  ['discarded', createTestMatchId(3)],
])('ignores a late revision of the %s match', async (_description, matchId) => {
  const lateRecord = createTestRecord(playTestMatch('A', {matchId}));

  expect(await upsertWatchMatches(database, [lateRecord])).toEqual([]);
});
