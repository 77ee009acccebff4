import {
  applyTestAction,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {mergeBackup} from '../../data/sqlite/backupRepository';
import {createPastMatchOverrides} from '../../testing/testResults';
import {startTestRuntime} from '../../testing/testRuntime';
import {saveMatchTexts} from '../history/matchEdits';
import {propagateMatchChanges} from '../matches/matchChanges';
import {playPhoneMatch} from '../phone-scoring/testing/playPhoneMatch';
import {languageChanged, spokenScoreToggled} from '../settings/settingsSlice';

let runtime;
let speakText;

beforeEach(async () => {
  runtime = await startTestRuntime();
  speakText = jest.spyOn(runtime.services.speech, 'speakText');
});

function listSpokenTexts() {
  return speakText.mock.calls.map(([text]) => text);
}

/** Stores `match` and clears the record of its call. */
async function prepareWatchMatch(match) {
  await runtime.sendFromWatch(match);
  speakText.mockClear();
  return match;
}

it('is off by default', async () => {
  await runtime.sendFromWatch(playTestMatch('A'));

  expect(speakText).not.toHaveBeenCalled();
});

it('calls the score of the running match when switched on', async () => {
  await prepareWatchMatch(playTestMatch('AABB'));

  runtime.store.dispatch(spokenScoreToggled(true));

  expect(listSpokenTexts()).toEqual(['Thirty all']);
});

describe('when switched on', () => {
  beforeEach(() => {
    runtime.store.dispatch(spokenScoreToggled(true));
  });

  it('calls each point of a watch match', async () => {
    for (const pointWinners of ['', 'A', 'AB']) {
      await runtime.sendFromWatch(playTestMatch(pointWinners));
    }

    expect(listSpokenTexts()).toEqual(['Fifteen love', 'Fifteen all']);
  });

  it('calls each point of a phone match', async () => {
    await playPhoneMatch(runtime, 'AB');

    expect(listSpokenTexts()).toEqual(['Fifteen love', 'Fifteen all']);
  });

  it('speaks in the language of the app', async () => {
    runtime.store.dispatch(languageChanged('es'));

    await runtime.sendFromWatch(playTestMatch('AAABBB'));

    expect(speakText).toHaveBeenCalledWith('Iguales', 'es');
  });

  it('calls the result', async () => {
    await playPhoneMatch(runtime, STRAIGHT_SETS_WIN_POINTS, {sideAName: 'Ana'});

    expect(listSpokenTexts().at(-1)).toBe(
      'Game, set and match, Ana. 6 love, 6 love',
    );
  });

  it.each([
    ['a point', playTestMatch('AAAB')],
    [
      'the last point of the match',
      playTestMatch(STRAIGHT_SETS_WIN_POINTS, {firstServer: 'B'}),
    ],
    ['an early ending', applyTestAction(playTestMatch('AAA'), 'retireA')],
  ])(
    'calls the corrected score after an undo of %s',
    async (_description, match) => {
      await prepareWatchMatch(match);

      await runtime.sendFromWatch(applyTestAction(match, 'undo'));

      expect(listSpokenTexts()).toEqual(['Correction. Forty love']);
    },
  );

  it.each([
    ['repeated', 'AB'],
    ['stale', 'A'],
  ])('says nothing for a %s snapshot', async (_description, pointWinners) => {
    await prepareWatchMatch(playTestMatch('AB'));

    await runtime.sendFromWatch(playTestMatch(pointWinners));

    expect(speakText).not.toHaveBeenCalled();
  });

  it.each(['changeServer', 'toggleSuperTiebreak', 'abandon', 'discard'])(
    'says nothing for the action %s',
    async action => {
      const match = await prepareWatchMatch(playTestMatch('A'));

      await runtime.sendFromWatch(applyTestAction(match, action));

      expect(speakText).not.toHaveBeenCalled();
    },
  );

  it('says nothing for a point that arrives over 30 s late', async () => {
    const match = playTestMatch('A');
    jest.setSystemTime(match.changedAtMs + 30_001);

    await runtime.sendFromWatch(match);

    expect(speakText).not.toHaveBeenCalled();
  });

  it('says nothing for the result of a match that ended while the watch was disconnected', async () => {
    const overrides = createPastMatchOverrides(1);
    await prepareWatchMatch(playTestMatch('A', overrides));

    await runtime.sendFromWatch(
      playTestMatch(STRAIGHT_SETS_WIN_POINTS, overrides),
    );

    expect(speakText).not.toHaveBeenCalled();
  });

  it('says nothing for a restored backup', async () => {
    const record = createTestRecord(playTestMatch(STRAIGHT_SETS_WIN_POINTS));

    const {changes} = await mergeBackup(runtime.database, [record]);
    await runtime.store.dispatch(propagateMatchChanges(changes));

    expect(speakText).not.toHaveBeenCalled();
  });

  it('says nothing for an edit', async () => {
    const {matchId} = await prepareWatchMatch(
      playTestMatch(STRAIGHT_SETS_WIN_POINTS),
    );

    await runtime.store.dispatch(
      saveMatchTexts(matchId, {sideAName: 'Me', sideBName: 'Priya', notes: ''}),
    );

    expect(speakText).not.toHaveBeenCalled();
  });

  it('reports a missing speech engine once', async () => {
    speakText.mockRejectedValue(new Error('no speech engine'));

    await playPhoneMatch(runtime, 'ABA');

    expect(runtime.services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });

  it('stops speaking when switched off', () => {
    const stopSpeaking = jest.spyOn(runtime.services.speech, 'stopSpeaking');

    runtime.store.dispatch(spokenScoreToggled(false));

    expect(stopSpeaking).toHaveBeenCalledTimes(1);
  });
});
