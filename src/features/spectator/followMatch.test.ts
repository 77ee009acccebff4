import {createTestView} from '@wristpoint/domain/testing';

import {startTestRuntime} from '../../testing/testRuntime';
import {followMatch} from './followMatch';

/** Every look-up succeeds. The test closes the stream, which a running backend never does. */
async function startFollowing() {
  const {store, services} = await startTestRuntime();
  jest
    .spyOn(services.httpClient, 'request')
    .mockResolvedValue({status: 200, data: createTestView()});
  const closeStream = jest.fn();
  const openStream = jest
    .spyOn(services.eventStreamClient, 'openStream')
    .mockReturnValue(closeStream);
  const stopFollowing = store.dispatch(followMatch('K7MQ4X', jest.fn()));
  return {services, openStream, closeStream, stopFollowing};
}

it('reopens a closed stream after one second', async () => {
  const {openStream} = await startFollowing();
  await jest.advanceTimersByTimeAsync(0);
  const [, handlers] = openStream.mock.lastCall;

  handlers.onClose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(openStream).toHaveBeenCalledTimes(2);
});

it('opens one stream when the app resumes during the look-up', async () => {
  const {services, openStream} = await startFollowing();

  services.appLifecycle.resumeApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(openStream).toHaveBeenCalledTimes(1);
});

it('opens no stream when the caller unsubscribes during the look-up', async () => {
  const {openStream, stopFollowing} = await startFollowing();

  stopFollowing();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(openStream).not.toHaveBeenCalled();
});

it('closes the stream when the caller unsubscribes', async () => {
  const {closeStream, stopFollowing} = await startFollowing();
  await jest.advanceTimersByTimeAsync(0);

  stopFollowing();

  expect(closeStream).toHaveBeenCalledTimes(1);
});
