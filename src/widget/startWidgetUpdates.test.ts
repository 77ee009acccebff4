import {
  applyTestAction,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {runWidgetTask} from '../features/runtime/headlessTasks';
import {languageChanged} from '../features/settings/settingsSlice';
import {createTestResults} from '../testing/testResults';
import {createTestRuntime} from '../testing/testRuntime';
import {spyOnWidgetTexts} from './testing/widgetTree';

const finishedMatch = playTestMatch(STRAIGHT_SETS_WIN_POINTS, {
  sideBName: 'Carlos',
});

/** Runs the launcher's task for a new widget, with no screen open. */
async function addWidget(records = []) {
  const runtime = await createTestRuntime({records});
  const listTexts = spyOnWidgetTexts(runtime.services);
  await runWidgetTask(runtime);
  return {runtime, listTexts};
}

it('shows "No matches yet" on a fresh install', async () => {
  const {listTexts} = await addWidget();

  expect(listTexts()).toContain('No matches yet');
});

it('shows the latest three results, newest first', async () => {
  const {listTexts} = await addWidget(createTestResults(4));

  expect(listTexts().filter(text => text.startsWith('Rival'))).toEqual([
    'Rival 1',
    'Rival 2',
    'Rival 3',
  ]);
});

it('adds a match that finishes while the app is closed', async () => {
  const {runtime, listTexts} = await addWidget();

  await runtime.sendFromWatch(finishedMatch);

  expect(listTexts()).toContain('Carlos');
});

it('removes a reopened match', async () => {
  const {runtime, listTexts} = await addWidget();
  await runtime.sendFromWatch(finishedMatch);

  await runtime.sendFromWatch(applyTestAction(finishedMatch, 'undo'));

  expect(listTexts()).not.toContain('Carlos');
});

it('switches to the language that the user selects', async () => {
  const {runtime, listTexts} = await addWidget(createTestResults(1));

  runtime.store.dispatch(languageChanged('es'));
  await runtime.waitUntilIdle();

  expect(listTexts()).toEqual([
    'Wristpoint',
    'V',
    'Rival 1',
    'Tenis · 13 mar',
    '6-0 6-0',
  ]);
});

it('is not redrawn for a point of a running match', async () => {
  const {runtime} = await addWidget();
  const updateWidgets = jest
    .mocked(runtime.services.widgetHost.updateWidgets)
    .mockClear();

  await runtime.sendFromWatch(playTestMatch('A'));

  expect(updateWidgets).not.toHaveBeenCalled();
});
