import {
  createGamePoints,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_LOSS_POINTS,
  STRAIGHT_SETS_WIN_POINTS,
} from '../testing';
import {
  createMatchRecord,
  endRecordEarly,
  getRecordLiveState,
} from './matchRecord';
import {createSnapshot} from './matchSnapshot';

describe('createMatchRecord', () => {
  it('converts a snapshot to an unedited record with point totals', () => {
    const match = playTestMatch('BB' + STRAIGHT_SETS_WIN_POINTS, {
      sideBName: 'Marta',
      utcOffsetMinutes: 60,
    });

    const record = createMatchRecord(createSnapshot(match), 'phone');

    expect(record).toEqual({
      id: '00000000-0000-4000-8000-000000000001',
      source: 'phone',
      seq: 50,
      sport: 'tennis',
      sideAName: 'Me',
      sideBName: 'Marta',
      userSide: 'A',
      startedAt: '2026-03-14T10:00:00.000Z',
      endedAt: '2026-03-14T10:25:00.000Z',
      updatedAt: '2026-03-14T10:25:00.000Z',
      utcOffsetMinutes: 60,
      status: 'completed',
      winner: 'A',
      sets: [
        {gamesA: 6, gamesB: 0, tiebreakA: null, tiebreakB: null},
        {gamesA: 6, gamesB: 0, tiebreakA: null, tiebreakB: null},
      ],
      format: match.format,
      isDoubles: false,
      firstServer: 'A',
      pointWinners: match.pointWinners,
      serverChangeGameIndexes: [],
      pointsA: 48,
      pointsB: 2,
      notes: '',
      editedAt: null,
      deleted: false,
    });
  });
});

describe('getRecordLiveState', () => {
  it('restores the state from which the record was created', () => {
    const snapshot = createSnapshot(playTestMatch('AAAABBA'));
    const record = createMatchRecord(snapshot, 'watch');

    expect(getRecordLiveState(record)).toEqual(snapshot.state);
  });
});

describe('endRecordEarly', () => {
  const runningRecord = createTestRecord(playTestMatch(createGamePoints('A')));

  it.each([
    [{status: 'retired', retiredSide: 'A'}, 'B'],
    [{status: 'time_expired'}, 'A'],
    [{status: 'abandoned'}, null],
  ])('applies %j with winner %s', (ending, expectedWinner) => {
    const record = endRecordEarly(runningRecord, ending);

    expect(record).toMatchObject({
      status: ending.status,
      winner: expectedWinner,
    });
  });

  it('ends the match at the time of its last known change', () => {
    const record = endRecordEarly(runningRecord, {status: 'abandoned'});

    expect(record.endedAt).toBe('2026-03-14T10:02:00.000Z');
  });

  it('keeps seq unchanged', () => {
    expect(endRecordEarly(runningRecord, {status: 'abandoned'}).seq).toBe(4);
  });

  it('discards a match with no point', () => {
    const emptyRecord = createTestRecord(playTestMatch(''));

    const record = endRecordEarly(emptyRecord, {status: 'abandoned'});

    expect(record).toMatchObject({status: 'discarded', endedAt: null});
  });

  it('returns the same record for a finished match', () => {
    const record = createTestRecord(playTestMatch(STRAIGHT_SETS_LOSS_POINTS));

    expect(endRecordEarly(record, {status: 'abandoned'})).toBe(record);
  });
});
