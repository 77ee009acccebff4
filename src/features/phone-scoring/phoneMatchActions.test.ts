import {matchIdSchema} from '@wristpoint/domain';
import {
  createGamePoints,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {listLatestResults} from '../../data/sqlite/historyRepository';
import {startTestRuntime} from '../../testing/testRuntime';
import {deleteMatch, saveMatchTexts} from '../history/matchEdits';
import {selectLatestMatch} from '../matches/latestMatchesSlice';
import {hapticsToggled} from '../settings/settingsSlice';
import {
  changePhoneServer,
  discardPhoneMatch,
  scorePhonePoint,
  undoPhoneAction,
} from './phoneMatchActions';
import {selectPhoneMatch} from './phoneScoringSlice';
import {playPhoneMatch} from './testing/playPhoneMatch';

let runtime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

function getStoredMatch(source = 'phone') {
  return selectLatestMatch(runtime.store.getState(), source);
}

async function runAction(action) {
  await runtime.store.dispatch(action);
  await runtime.waitUntilIdle();
}

function listResults() {
  return listLatestResults(runtime.database, 10);
}

describe('startPhoneMatch', () => {
  it('stores a running match with the source phone', async () => {
    await playPhoneMatch(runtime, '', {sideBName: 'Carlos'});

    expect(getStoredMatch()).toMatchObject({
      source: 'phone',
      status: 'in_progress',
      sideBName: 'Carlos',
      startedAt: '2026-03-14T10:00:00.000Z',
    });
  });

  it('creates an id that the backend accepts', async () => {
    await playPhoneMatch(runtime, '');

    expect(matchIdSchema.safeParse(getStoredMatch().id).success).toBe(true);
  });

  it.each([
    ['AB', ['abandoned']],
    ['', []],
  ])(
    'replaces a match with the points "%s", which leaves the results %j',
    async (pointWinners, expectedStatuses) => {
      await playPhoneMatch(runtime, pointWinners);

      await playPhoneMatch(runtime, '');

      expect((await listResults()).map(match => match.status)).toEqual(
        expectedStatuses,
      );
    },
  );

  it('leaves a watch match running', async () => {
    await runtime.sendFromWatch(playTestMatch('B'));

    await playPhoneMatch(runtime, 'A');

    expect(getStoredMatch('watch')).toMatchObject({
      status: 'in_progress',
      pointWinners: 'B',
    });
  });
});

describe('scorePhonePoint', () => {
  it('changes the match before the save has finished', async () => {
    await playPhoneMatch(runtime, '');

    runtime.store.dispatch(scorePhonePoint('B'));

    expect(selectPhoneMatch(runtime.store.getState()).pointWinners).toBe('B');
  });

  it('stores points in order when they outpace the saves', async () => {
    await playPhoneMatch(runtime, 'ABBABAAB');

    expect(getStoredMatch().pointWinners).toBe('ABBABAAB');
  });

  it('puts a completed match in the history', async () => {
    await playPhoneMatch(runtime, STRAIGHT_SETS_WIN_POINTS);

    expect(await listResults()).toMatchObject([
      {status: 'completed', winner: 'A'},
    ]);
  });
});

describe('undoPhoneAction after the last point', () => {
  beforeEach(() => playPhoneMatch(runtime, STRAIGHT_SETS_WIN_POINTS));

  it('takes the match out of the history', async () => {
    await runAction(undoPhoneAction());

    expect(await listResults()).toEqual([]);
  });

  it('keeps a name that was edited meanwhile', async () => {
    await runAction(
      saveMatchTexts(getStoredMatch().id, {
        sideAName: 'Me',
        sideBName: 'Priya',
        notes: '',
      }),
    );

    await runAction(undoPhoneAction());

    expect(selectPhoneMatch(runtime.store.getState()).sideBName).toBe('Priya');
  });

  it('does not reopen a match that was deleted meanwhile', async () => {
    await runAction(deleteMatch(getStoredMatch().id));

    await runAction(undoPhoneAction());

    expect(selectPhoneMatch(runtime.store.getState())).toBeNull();
  });
});

it('stores a server correction from the game in play', async () => {
  await playPhoneMatch(runtime, 'AAAAB');

  await runAction(changePhoneServer());

  expect(getStoredMatch()).toMatchObject({
    pointWinners: 'AAAAB',
    serverChangeGameIndexes: [1],
  });
});

it('removes a discarded match', async () => {
  await playPhoneMatch(runtime, 'AB');

  await runAction(discardPhoneMatch());

  expect(getStoredMatch()).toBeNull();
});

describe('haptics', () => {
  let playCue;

  beforeEach(() => {
    playCue = jest.spyOn(runtime.services.haptics, 'playCue');
  });

  it.each([
    ['pointA', 'A'],
    ['pointB', 'B'],
    ['game', 'AAAA'],
    ['set', createGamePoints('AAAAAA')],
  ])('plays the cue %s', async (expectedCue, pointWinners) => {
    await playPhoneMatch(runtime, pointWinners);

    expect(playCue).toHaveBeenLastCalledWith(expectedCue);
  });

  it('plays the cue undo', async () => {
    await playPhoneMatch(runtime, 'A');

    await runAction(undoPhoneAction());

    expect(playCue).toHaveBeenLastCalledWith('undo');
  });

  it('plays no cue for an undo before the first point', async () => {
    await playPhoneMatch(runtime, '');

    await runAction(undoPhoneAction());

    expect(playCue).not.toHaveBeenCalled();
  });

  it('plays no cue when haptics are disabled', async () => {
    await runAction(hapticsToggled(false));

    await playPhoneMatch(runtime, 'A');

    expect(playCue).not.toHaveBeenCalled();
  });
});
