import {screen} from '@testing-library/react-native';

import {renderApp} from '../../testing/renderApp';
import {createTestServices} from '../../testing/testRuntime';

async function renderAppWithOneOpenFailure() {
  const services = await createTestServices();
  jest
    .spyOn(services, 'openDatabase')
    .mockRejectedValue(new Error('disk I/O error'));
  const app = await renderApp({services});
  services.openDatabase.mockRestore();
  return app;
}

it('shows an error when the database does not open', async () => {
  await renderAppWithOneOpenFailure();

  expect(screen.getByText('Couldn’t open your matches')).toBeVisible();
});

it('reports the failure', async () => {
  const app = await renderAppWithOneOpenFailure();

  expect(app.services.crashReporter.reportError).toHaveBeenCalledWith(
    new Error('disk I/O error'),
  );
});

it('opens the app after Retry', async () => {
  const app = await renderAppWithOneOpenFailure();

  await app.pressButton('Retry');

  expect(await screen.findByRole('heading', {name: 'Live'})).toBeVisible();
});
