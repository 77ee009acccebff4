import {
  type ConnectionStatus,
  DEFAULT_FORMATS,
  type SpectatorView,
} from '@wristpoint/domain';
import {MESSAGES} from '../i18n';
import {
  createGamePoints,
  createTestState,
  createTestView,
} from '@wristpoint/domain/testing';
import {createMatchViewModel} from './matchViewModel';

const SET_TO_A = createGamePoints('AAAAAA');
const SET_TO_B = createGamePoints('BBBBBB');
const completedState = createTestState(SET_TO_A + SET_TO_B + SET_TO_A, {
  status: 'completed',
  winner: 'A',
});

/** `elapsedMs` is the time since the view arrived. */
function createViewModel(
  viewOverrides: Partial<SpectatorView>,
  {
    elapsedMs = 0,
    connection = 'connected' as ConnectionStatus,
    messages = MESSAGES.en,
  } = {},
) {
  const view = createTestView(viewOverrides);
  return createMatchViewModel(
    {view, connection, receivedAtMs: 0},
    elapsedMs,
    messages,
  );
}

describe('status tag', () => {
  it.each([
    ['connected', 'Live'],
    ['reconnecting', 'Last score'],
    ['stopped', 'Last score'],
  ] as const)('when %s, is "%s"', (connection, expectedLabel) => {
    const {statusTag} = createViewModel({}, {connection});

    expect(statusTag.label).toBe(expectedLabel);
  });

  it.each(['connected', 'stopped'] as const)(
    'is "Match ended" for a finished match when %s',
    connection => {
      const {statusTag} = createViewModel(
        {state: completedState},
        {connection},
      );

      expect(statusTag.label).toBe('Match ended');
    },
  );
});

describe('update status', () => {
  it.each([
    [29_999, 'Updated just now'],
    [30_000, 'Waiting for updates'],
    [240_000, 'Waiting for updates · 4 min'],
  ])('after %i ms, is "%s"', (elapsedMs, expectedStatus) => {
    const {updateStatus} = createViewModel({}, {elapsedMs});

    expect(updateStatus).toBe(expectedStatus);
  });

  it('keeps waiting for the first point during a long warm-up', () => {
    const {updateStatus} = createViewModel(
      {state: createTestState('')},
      {elapsedMs: 240_000},
    );

    expect(updateStatus).toBe('Waiting for the first point');
  });

  it('does not wait for updates after the match ended', () => {
    const {updateStatus} = createViewModel(
      {state: completedState},
      {elapsedMs: 240_000},
    );

    expect(updateStatus).toBe('Updated 4 min ago');
  });
});

describe('score', () => {
  it('is 0-0 with no server before any state is published', () => {
    expect(createViewModel({state: null})).toMatchObject({
      mainScore: {A: '0', B: '0'},
      scoreboard: {server: null},
    });
  });

  it('is the sets won once the match ended', () => {
    const {mainScore} = createViewModel({state: completedState});

    expect(mainScore).toEqual({A: '2', B: '1'});
  });

  it('is the games of a match that ended in its first set', () => {
    const state = createTestState(createGamePoints('AABA'), {
      status: 'abandoned',
    });

    expect(createViewModel({state}).mainScore).toEqual({A: '3', B: '1'});
  });

  it('is summarized with its sets, points and key point', () => {
    const state = createTestState(SET_TO_A + createGamePoints('AAAAA') + 'AAA');

    expect(createViewModel({state}).summary).toBe(
      '6-0 5-0 · 40-0 · Match point',
    );
  });

  it('has no key point while reconnecting', () => {
    const {keyPoint} = createViewModel(
      {state: createTestState('BBB')},
      {connection: 'reconnecting'},
    );

    expect(keyPoint).toBeNull();
  });
});

describe('caption', () => {
  it.each([
    ['Tennis · Set 2', SET_TO_A],
    ['Tennis · Tiebreak', createGamePoints('AB'.repeat(6))],
    ['Tennis · Super tiebreak', SET_TO_A + SET_TO_B],
  ])('names the stage in "%s"', (expectedCaption, pointWinners) => {
    const state = createTestState(pointWinners, {
      format: {...DEFAULT_FORMATS.tennis, finalSet: 'super10'},
    });

    expect(createViewModel({state}).caption).toBe(expectedCaption);
  });
});

describe('result', () => {
  it.each([
    ['completed', 'A', 'Alex won'],
    ['retired', 'B', 'Marta won by retirement'],
    ['time_expired', 'A', 'Alex won · Out of time'],
    ['time_expired', null, 'Draw · Out of time'],
    ['abandoned', null, 'Unfinished'],
  ] as const)(
    'for %s with winner %s, is "%s"',
    (status, winner, expectedResult) => {
      const state = {...completedState, status, winner};

      expect(createViewModel({state}).result).toBe(expectedResult);
    },
  );
});

describe('duration', () => {
  it('advances between points', () => {
    const {duration} = createViewModel({}, {elapsedMs: 120_000});

    expect(duration).toBe('1 h 26 min');
  });

  it('stops when the match ends', () => {
    const {duration} = createViewModel(
      {state: completedState},
      {elapsedMs: 120_000},
    );

    expect(duration).toBe('1 h 24 min');
  });

  it('stops when sharing stops', () => {
    const {duration} = createViewModel(
      {},
      {elapsedMs: 120_000, connection: 'stopped'},
    );

    expect(duration).toBe('1 h 24 min');
  });

  it('is null without a start time', () => {
    expect(createViewModel({startedAt: null}).duration).toBeNull();
  });
});

describe('names', () => {
  it('translates the default names', () => {
    const {names} = createViewModel(
      {sideAName: 'Me & Lucía', sideBName: 'Opp'},
      {messages: MESSAGES.es},
    );

    expect(names).toEqual({A: 'Yo & Lucía', B: 'Rival'});
  });
});
