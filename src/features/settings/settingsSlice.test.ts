import {
  createRestartServices,
  createTestServices,
  startTestRuntime,
} from '../../testing/testRuntime';
import {selectLanguage, selectUserName, userNameChanged} from './settingsSlice';

const SPANISH_LOCALE = {getLanguage: () => 'es'};

async function startWithStoredSettings(storedText) {
  const services = await createTestServices();
  await services.keyValueStorage.setItem('persist:settings', storedText);
  return startTestRuntime({services});
}

it('takes the device language at the first launch', async () => {
  const services = {
    ...(await createTestServices()),
    deviceLocale: SPANISH_LOCALE,
  };

  const {store} = await startTestRuntime({services});

  expect(selectLanguage(store.getState())).toBe('es');
});

it('ignores the device language at a later launch', async () => {
  const firstRuntime = await startTestRuntime();
  const services = {
    ...(await createRestartServices(firstRuntime)),
    deviceLocale: SPANISH_LOCALE,
  };

  const {store} = await startTestRuntime({services});

  expect(selectLanguage(store.getState())).toBe('en');
});

it('normalizes the spaces and accents of the user name', async () => {
  const {store} = await startTestRuntime();

  store.dispatch(userNameChanged('  Jose\u0301   Luis '));

  expect(selectUserName(store.getState())).toBe('José Luis');
});

it('keeps a changed setting after a restart', async () => {
  const firstRuntime = await startTestRuntime();
  firstRuntime.store.dispatch(userNameChanged('Alex'));

  const {store} = await startTestRuntime({
    services: await createRestartServices(firstRuntime),
  });

  expect(selectUserName(store.getState())).toBe('Alex');
});

it('uses the default of a field that is absent from storage', async () => {
  const {store} = await startWithStoredSettings(
    JSON.stringify({
      language: '"es"',
      userName: '"Alex"',
      _persist: '{"version":1,"rehydrated":true}',
    }),
  );

  expect(store.getState().settings).toMatchObject({
    language: 'es',
    userName: 'Alex',
    isHapticsEnabled: true,
  });
});
