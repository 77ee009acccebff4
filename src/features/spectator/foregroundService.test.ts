import {playTestMatch} from '@wristpoint/domain/testing';

import {startTestRuntime} from '../../testing/testRuntime';
import {runSpectatorShareTask} from '../runtime/headlessTasks';
import {shareStopRequested} from './sharingSlice';
import {setUpTestBackend} from './testing/testBackend';
import {
  advanceRuntimeTime,
  shareLatestMatch,
  startSharingRuntime,
  startSignedInRuntime,
  terminateRuntime,
} from './testing/testPlayer';

const backend = setUpTestBackend();

it('starts the service until the session expires', async () => {
  const runtime = await startSignedInRuntime(backend);
  const startService = jest.spyOn(
    runtime.services.foregroundService,
    'startService',
  );
  await runtime.sendFromWatch(playTestMatch('A'));

  await shareLatestMatch(runtime, 'watch');

  expect(startService.mock.calls).toEqual([
    [
      {
        title: 'Sharing your live score',
        text: 'Spectators can follow until the match ends.',
      },
      Date.parse('2026-03-14T22:00:00Z'),
    ],
  ]);
});

it('stops the service on a stop, also while offline', async () => {
  const {runtime, code} = await startSharingRuntime(
    backend,
    playTestMatch('A'),
  );
  const stopService = jest.spyOn(
    runtime.services.foregroundService,
    'stopService',
  );
  runtime.services.networkMonitor.setOnline(false);

  runtime.store.dispatch(shareStopRequested({code}));
  await runtime.waitUntilIdle();

  expect(stopService).toHaveBeenCalledTimes(1);
});

it.each([
  ['repeats a refused start', false, 2],
  ['does not repeat a successful start', true, 1],
])('%s on resume', async (_title, isStartAllowed, expectedCallCount) => {
  const {runtime} = await startSharingRuntime(backend, playTestMatch('A'));
  const services = await terminateRuntime(runtime, backend);
  const startService = jest
    .spyOn(services.foregroundService, 'startService')
    .mockResolvedValueOnce(isStartAllowed);
  await startTestRuntime({services});

  services.appLifecycle.resumeApp();

  expect(startService).toHaveBeenCalledTimes(expectedCallCount);
});

it('does not start the service for a share that was restored without its token', async () => {
  const {runtime} = await startSharingRuntime(backend, playTestMatch('A'));
  const services = await terminateRuntime(runtime, backend);
  const startService = jest.spyOn(services.foregroundService, 'startService');
  await services.tokenStore.deleteToken();

  await startTestRuntime({services});

  expect(startService).not.toHaveBeenCalled();
});

it('keeps the service task running while a match is shared', async () => {
  const {runtime} = await startSharingRuntime(backend, playTestMatch('A'));
  const onTaskEnd = jest.fn();

  runSpectatorShareTask(runtime).then(onTaskEnd);
  await advanceRuntimeTime(runtime, 60_000);

  expect(onTaskEnd).not.toHaveBeenCalled();
});

it('ends the service task when sharing stops', async () => {
  const {runtime, code} = await startSharingRuntime(
    backend,
    playTestMatch('A'),
  );
  const task = runSpectatorShareTask(runtime);
  await advanceRuntimeTime(runtime, 60_000);

  runtime.store.dispatch(shareStopRequested({code}));

  await expect(task).resolves.toBeUndefined();
});
