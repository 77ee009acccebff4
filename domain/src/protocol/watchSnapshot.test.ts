import {createSnapshot} from '../match';
import {playTestMatch, STRAIGHT_SETS_WIN_POINTS} from '../testing';
import {parseWatchSnapshot} from './watchSnapshot';

const runningSnapshot = createSnapshot(playTestMatch('AAB'));

function createPayload(overrides = {}) {
  return JSON.stringify({...runningSnapshot, ...overrides});
}

/** Returns the payload of a first game that has lasted `pointCount` points. */
function createLongGamePayload(pointCount) {
  const pointWinners = ''.padEnd(pointCount, 'AB');
  return JSON.stringify(createSnapshot({...playTestMatch(''), pointWinners}));
}

describe('parseWatchSnapshot', () => {
  it('strips an unknown field', () => {
    expect(parseWatchSnapshot(createPayload({batteryLevel: 80}))).toEqual({
      kind: 'accepted',
      snapshot: runningSnapshot,
    });
  });

  it('accepts a payload of 100,000 bytes', () => {
    expect(parseWatchSnapshot(createPayload().padEnd(100_000)).kind).toBe(
      'accepted',
    );
  });

  it('rejects a payload of 100,001 bytes', () => {
    expect(parseWatchSnapshot(createPayload().padEnd(100_001))).toEqual({
      kind: 'rejected',
      reason: 'too_large',
      detail: 'payload has 100001 bytes, limit is 100000',
    });
  });

  it('measures the payload in UTF-8 bytes', () => {
    const payload = createPayload({padding: 'ñ'.repeat(50_000)});

    expect(parseWatchSnapshot(payload).reason).toBe('too_large');
  });

  it('accepts 5,000 points', () => {
    expect(parseWatchSnapshot(createLongGamePayload(5000)).kind).toBe(
      'accepted',
    );
  });

  it('rejects 5,001 points', () => {
    expect(parseWatchSnapshot(createLongGamePayload(5001))).toEqual({
      kind: 'rejected',
      reason: 'malformed',
      detail: expect.stringMatching(/^state\.pointWinners: .*5000/),
    });
  });

  it.each(['', 'score', '{"protocolVersion":1'])(
    'rejects %j as invalid JSON',
    payload => {
      expect(parseWatchSnapshot(payload)).toEqual({
        kind: 'rejected',
        reason: 'malformed',
        detail: 'invalid JSON',
      });
    },
  );

  it('reports a newer protocol version, whatever the other fields', () => {
    expect(parseWatchSnapshot('{"protocolVersion":2}')).toEqual({
      kind: 'rejected',
      reason: 'newer_protocol',
      detail: 'protocolVersion is 2, expected 1',
    });
  });

  it.each([
    ['protocolVersion', 0],
    ['protocolVersion', '2'],
    ['sport', 'squash'],
    ['sideAName', ''],
    ['userSide', 'C'],
    ['startedAt', 'today'],
    ['utcOffsetMinutes', 1440],
    ['state', null],
  ])('names the field when %s is %j', (fieldName, value) => {
    expect(parseWatchSnapshot(createPayload({[fieldName]: value}))).toEqual({
      kind: 'rejected',
      reason: 'malformed',
      detail: expect.stringContaining(`${fieldName}: `),
    });
  });

  it.each([
    ['a running match with endedAt', 'AAB', '2026-03-14T11:00:00.000Z'],
    ['a completed match without endedAt', STRAIGHT_SETS_WIN_POINTS, null],
  ])('rejects %s', (_description, pointWinners, endedAt) => {
    const snapshot = {...createSnapshot(playTestMatch(pointWinners)), endedAt};

    expect(parseWatchSnapshot(JSON.stringify(snapshot)).detail).toBe(
      'endedAt must be set exactly when the match is finished',
    );
  });

  it('omits a rejected name from the detail', () => {
    const payload = createPayload({sideBName: 'Marta Fernández de la Vega'});

    expect(parseWatchSnapshot(payload).detail).toBe(
      'sideBName: must have 1 to 24 characters',
    );
  });
});
