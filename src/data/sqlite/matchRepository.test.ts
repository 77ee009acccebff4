import {endRecordEarly} from '@wristpoint/domain';
import {
  applyTestAction,
  createTestMatchId,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {openSqlJsDatabase} from '../../../dev/services/sqlJsDatabase';
import {createPastMatchOverrides} from '../../testing/testResults';
import {createDatabase} from './database';
import {
  findLatestMatch,
  findMatch,
  updateMatch,
  upsertWatchMatches,
} from './matchRepository';

const MATCH_ID = createTestMatchId(1);

let database;

beforeEach(() => {
  database = createDatabase(openSqlJsDatabase);
});

function upsertRevision(match) {
  return upsertWatchMatches(database, [createTestRecord(match)]);
}

describe('upsertWatchMatches', () => {
  it('stores every field of a record', async () => {
    const record = createTestRecord(
      playTestMatch(STRAIGHT_SETS_WIN_POINTS, {sideBName: "Iñaki O'Neil 🎾"}),
    );

    await upsertWatchMatches(database, [record]);

    expect(await findMatch(database, MATCH_ID)).toEqual(record);
  });

  it('replaces a revision with a higher seq', async () => {
    await upsertRevision(playTestMatch('A'));

    await upsertRevision(playTestMatch('AB'));

    expect(await findMatch(database, MATCH_ID)).toMatchObject({
      seq: 2,
      pointWinners: 'AB',
    });
  });

  it.each([
    ['a lower', 'B'],
    ['an equal', 'BB'],
  ])('ignores %s seq', async (_comparison, pointWinners) => {
    await upsertRevision(playTestMatch('AA'));

    const changes = await upsertRevision(playTestMatch(pointWinners));

    expect(changes).toEqual([]);
    expect(await findMatch(database, MATCH_ID)).toMatchObject({
      pointWinners: 'AA',
    });
  });

  it.each([
    {sideAName: 'Alex'},
    {sideBName: 'Carlos'},
    {notes: 'Windy'},
    {deleted: true},
  ])('keeps the edit %j through a newer revision', async edit => {
    await upsertRevision(playTestMatch('A'));
    await updateMatch(database, MATCH_ID, edit);

    await upsertRevision(playTestMatch('AB'));

    expect(await findMatch(database, MATCH_ID)).toMatchObject({
      ...edit,
      seq: 2,
    });
  });

  it('does not restore a discarded match from a late revision', async () => {
    const match = playTestMatch('AB');
    await upsertRevision(applyTestAction(match, 'discard'));

    await upsertRevision(match);

    expect(await findMatch(database, MATCH_ID)).toBeNull();
  });

  it('abandons a running match once a later one has started', async () => {
    const earlierMatch = playTestMatch('AB', createPastMatchOverrides(1));
    await upsertRevision(earlierMatch);

    await upsertRevision(playTestMatch(''));

    expect(await findMatch(database, earlierMatch.matchId)).toMatchObject({
      status: 'abandoned',
      pointWinners: 'AB',
    });
  });

  it.each([
    ['keeps', 'the same', 'AB', 'abandoned'],
    ['reverts', 'the next', 'ABA', 'in_progress'],
  ])(
    '%s an ending on the phone when the watch sends %s revision',
    async (_effect, _revision, pointWinners, expectedStatus) => {
      const record = createTestRecord(playTestMatch('AB'));
      await upsertWatchMatches(database, [
        endRecordEarly(record, {status: 'abandoned'}),
      ]);

      await upsertRevision(playTestMatch(pointWinners));

      expect(await findMatch(database, MATCH_ID)).toMatchObject({
        status: expectedStatus,
      });
    },
  );
});

describe('findLatestMatch', () => {
  it('orders by the start, not by the arrival', async () => {
    await upsertRevision(playTestMatch('A'));

    await upsertRevision(playTestMatch('AB', createPastMatchOverrides(1)));

    expect(await findLatestMatch(database, 'watch')).toMatchObject({
      id: MATCH_ID,
      status: 'in_progress',
    });
  });

  it('returns null once the match is deleted', async () => {
    await upsertRevision(playTestMatch(STRAIGHT_SETS_WIN_POINTS));

    await updateMatch(database, MATCH_ID, {deleted: true});

    expect(await findLatestMatch(database, 'watch')).toBeNull();
  });
});

describe('updateMatch', () => {
  it('rejects an unknown matchId', async () => {
    await expect(
      updateMatch(database, MATCH_ID, {notes: 'Windy'}),
    ).rejects.toThrow('is not in the database');
  });
});
