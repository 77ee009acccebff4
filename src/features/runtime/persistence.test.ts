import {setImmediate} from 'node:timers/promises';

import {
  createRestartServices,
  createTestRuntime,
  createTestServices,
  startTestRuntime,
} from '../../testing/testRuntime';
import {selectUserName, userNameChanged} from '../settings/settingsSlice';
import {PERSISTED_SLICE_NAMES} from '../store/rootReducer';
import {runWidgetTask} from './headlessTasks';

const SETTINGS_KEY = 'persist:settings';

it('writes a change while timers are paused', async () => {
  const {store, services} = await startTestRuntime();

  store.dispatch(userNameChanged('Alex'));
  await setImmediate();

  expect(await services.keyValueStorage.getItem(SETTINGS_KEY)).toContain(
    'Alex',
  );
});

it('keeps the later of two changes when the first write is slow', async () => {
  const {store, services, waitUntilIdle} = await startTestRuntime();
  const {getItem, setItem} = services.keyValueStorage;
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockImplementationOnce(async (key, value) => {
      await setImmediate();
      await setItem(key, value);
    });

  store.dispatch(userNameChanged('Alex'));
  store.dispatch(userNameChanged('Marta'));
  await waitUntilIdle();

  expect(await getItem(SETTINGS_KEY)).toContain('Marta');
});

describe('when the storage cannot be read', () => {
  let runtime;
  let failureSpy;

  beforeEach(async () => {
    const firstRuntime = await startTestRuntime();
    firstRuntime.store.dispatch(userNameChanged('Alex'));
    const services = await createRestartServices(firstRuntime);
    failureSpy = jest
      .spyOn(services.keyValueStorage, 'getItem')
      .mockRejectedValue(new Error('database is locked'));
    runtime = await createTestRuntime({services});
  });

  it('rejects the start', async () => {
    await expect(runtime.ensureStarted()).rejects.toThrow('database is locked');
  });

  it('keeps the stored settings through a headless task', async () => {
    await runWidgetTask(runtime);
    failureSpy.mockRestore();

    expect(
      await runtime.services.keyValueStorage.getItem(SETTINGS_KEY),
    ).toContain('Alex');
  });

  it('loads the settings when the start is retried', async () => {
    await runWidgetTask(runtime);
    failureSpy.mockRestore();

    await runtime.ensureStarted();

    expect(selectUserName(runtime.store.getState())).toBe('Alex');
  });
});

describe('when one stored field is invalid', () => {
  let runtime;

  beforeEach(async () => {
    const services = await createTestServices();
    await services.keyValueStorage.setItem(
      SETTINGS_KEY,
      JSON.stringify({userName: '"Alex"', isHapticsEnabled: '"off"'}),
    );
    runtime = await startTestRuntime({services});
  });

  it('resets only that field', () => {
    expect(runtime.store.getState().settings).toMatchObject({
      userName: 'Alex',
      isHapticsEnabled: true,
    });
  });

  it('reports the field without its value', () => {
    expect(runtime.services.crashReporter.reportError.mock.calls).toEqual([
      [new Error('stored field settings.isHapticsEnabled is invalid')],
    ]);
  });
});

it('starts with the defaults when the stored text is not JSON', async () => {
  const services = await createTestServices();
  await services.keyValueStorage.setItem(SETTINGS_KEY, '{"userName":');

  const {store} = await startTestRuntime({services});

  expect(selectUserName(store.getState())).toBe('');
});

it('lists every persisted slice in PERSISTED_SLICE_NAMES', async () => {
  const state = (await startTestRuntime()).store.getState();

  const sliceNames = Object.keys(state).filter(
    name => '_persist' in state[name],
  );

  expect(PERSISTED_SLICE_NAMES).toEqual(sliceNames);
});
