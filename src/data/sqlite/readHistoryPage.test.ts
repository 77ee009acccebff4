import {DEFAULT_SIDE_NAMES, listSearchTerms} from '@wristpoint/domain';

import {openSqlJsDatabase} from '../../../dev/services/sqlJsDatabase';
import {createResultsWith, createTestResults} from '../../testing/testResults';
import {createDatabase} from './database';
import {updateMatch, upsertWatchMatches} from './matchRepository';
import {readHistoryPage} from './readHistoryPage';

const NO_FILTER = {historyLimit: null};

async function createDatabaseWith(records) {
  const database = createDatabase(openSqlJsDatabase);
  await upsertWatchMatches(database, records);
  return database;
}

async function readOpponentNames(database, filter) {
  const page = await readHistoryPage(database, {...NO_FILTER, ...filter}, null);
  return page.results.map(match => match.sideBName);
}

function createSearch(query, defaultSideNames = DEFAULT_SIDE_NAMES) {
  return {terms: listSearchTerms(query), defaultSideNames};
}

it('excludes deleted and running matches', async () => {
  const database = await createDatabaseWith(
    createResultsWith([
      {status: 'in_progress', endedAt: null},
      {deleted: true},
      {},
    ]),
  );

  expect(await readOpponentNames(database, {})).toEqual(['Rival 3']);
});

describe('paging', () => {
  it('lists each match once when all have the same start', async () => {
    const database = await createDatabaseWith(
      createResultsWith(
        Array(32).fill({startedAt: '2026-01-01T10:00:00.000Z'}),
      ),
    );
    const firstPage = await readHistoryPage(database, NO_FILTER, null);

    const secondPage = await readHistoryPage(
      database,
      NO_FILTER,
      firstPage.nextCursor,
    );

    expect(firstPage.results.at(-1).sideBName).toBe('Rival 3');
    expect(secondPage.results.map(match => match.sideBName)).toEqual([
      'Rival 2',
      'Rival 1',
    ]);
  });

  it('has no next cursor when the results fill the page exactly', async () => {
    const database = await createDatabaseWith(createTestResults(30));

    const page = await readHistoryPage(database, NO_FILTER, null);

    expect(page.nextCursor).toBeNull();
  });
});

describe('month tallies', () => {
  it.each([
    ['the whole month when the page ends inside it', null, 28],
    ['only the matches within historyLimit', 20, 7],
  ])(
    'count %s',
    async (_description, historyLimit, expectedFebruaryWinCount) => {
      const database = await createDatabaseWith(createTestResults(45));

      const page = await readHistoryPage(database, {historyLimit}, null);

      expect(page.monthTallies).toEqual([
        {month: '2026-03', won: 13, lost: 0},
        {month: '2026-02', won: expectedFebruaryWinCount, lost: 0},
      ]);
    },
  );

  it('count only the filtered sport', async () => {
    const database = await createDatabaseWith(
      createResultsWith([{sport: 'tennis'}, {sport: 'padel', winner: 'B'}]),
    );

    const page = await readHistoryPage(
      database,
      {...NO_FILTER, sport: 'padel'},
      null,
    );

    expect(page.monthTallies).toEqual([{month: '2026-03', won: 0, lost: 1}]);
  });
});

it.each([
  ['sport filter', {sport: 'padel'}],
  ['search', {search: createSearch('windy')}],
])('applies historyLimit before the %s', async (_description, filter) => {
  const matchingFields = {sport: 'padel', notes: 'Windy'};
  const database = await createDatabaseWith(
    createResultsWith([{}, matchingFields, matchingFields]),
  );

  expect(
    await readOpponentNames(database, {...filter, historyLimit: 2}),
  ).toEqual(['Rival 2']);
});

describe('search', () => {
  const records = createResultsWith([
    {sideAName: 'Me & Lucía', sideBName: 'Javi & Marta'},
    {sideBName: 'Íñigo', notes: 'First serve 70%.\nVery  windy.'},
    {sideBName: "O'Neil", notes: 'court_2'},
    {sideBName: 'Opp'},
  ]);

  it.each([
    ['MARTA', ['Javi & Marta']],
    ['lucia', ['Javi & Marta']],
    ['  márta   javi ', ['Javi & Marta']],
    ['Javi/Marta', ['Javi & Marta']],
    ['INIGO', ['Íñigo']],
    ['very windy', ['Íñigo']],
    ['%', ['Íñigo']],
    ['_', ["O'Neil"]],
    ["o'neil", ["O'Neil"]],
    ['marta windy', []],
    ['   ', ['Javi & Marta', 'Íñigo', "O'Neil", 'Opp']],
  ])('for %j finds %j', async (query, expectedNames) => {
    const database = await createDatabaseWith(records);

    expect(
      await readOpponentNames(database, {search: createSearch(query)}),
    ).toEqual(expectedNames);
  });

  it('finds a default name by its translation', async () => {
    const database = await createDatabaseWith(records);
    const search = createSearch('riv', {A: 'Yo', B: 'Rival'});

    expect(await readOpponentNames(database, {search})).toEqual(['Opp']);
  });

  it('finds an edited name', async () => {
    const database = await createDatabaseWith(records);

    await updateMatch(database, records[3].id, {sideBName: 'Carlos'});

    expect(
      await readOpponentNames(database, {search: createSearch('carlos')}),
    ).toEqual(['Carlos']);
  });
});
