import {DEFAULT_FORMATS} from '@wristpoint/domain';
import {
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {createTestResults} from '../../testing/testResults';
import {createTestServices, startTestRuntime} from '../../testing/testRuntime';
import {runWidgetTask} from '../runtime/headlessTasks';
import {hapticsToggled} from '../settings/settingsSlice';

function getSentSettings(runtime) {
  return JSON.parse(runtime.services.wearableClient.settingsPayload);
}

it('sends the settings on start', async () => {
  const runtime = await startTestRuntime();

  expect(getSentSettings(runtime)).toEqual({
    protocolVersion: 1,
    language: 'en',
    haptics: true,
    defaultFormats: DEFAULT_FORMATS,
    recentOpponents: [],
  });
});

it('sends a changed setting', async () => {
  const runtime = await startTestRuntime();

  runtime.store.dispatch(hapticsToggled(false));
  await runtime.waitUntilIdle();

  expect(getSentSettings(runtime).haptics).toBe(false);
});

it('sends nothing after a headless task that changes no setting', async () => {
  const runtime = await startTestRuntime();
  const putSettings = jest.spyOn(
    runtime.services.wearableClient,
    'putSettings',
  );

  await runWidgetTask(runtime);

  expect(putSettings).not.toHaveBeenCalled();
});

it.each([
  ['first', 'Carlos', ['Carlos', 'Rival 1', 'Rival 2']],
  ['once, in the latest spelling', 'RÍVAL 2', ['RÍVAL 2', 'Rival 1']],
  [
    'truncated to 12 characters',
    'Javier & Margarita',
    ['Javier & Mar', 'Rival 1', 'Rival 2'],
  ],
  ['only when it is not the default', 'Opp', ['Rival 1', 'Rival 2']],
])('lists the latest opponent %s', async (_rule, sideBName, expectedNames) => {
  const runtime = await startTestRuntime({records: createTestResults(2)});

  await runtime.sendFromWatch(
    playTestMatch(STRAIGHT_SETS_WIN_POINTS, {sideBName}),
  );

  expect(getSentSettings(runtime).recentOpponents).toEqual(expectedNames);
});

it('reports no error on a phone without the Wear API', async () => {
  const services = await createTestServices();
  services.wearableClient.setConnectionState('api_unavailable');
  const runtime = await startTestRuntime({services});

  runtime.store.dispatch(hapticsToggled(false));
  await runtime.waitUntilIdle();

  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});
