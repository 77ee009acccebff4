import {fireEvent, screen, within} from '@testing-library/react-native';

import {setUpTestBackend} from '../../../features/spectator/testing/testBackend';
import {signInRuntime} from '../../../features/spectator/testing/testPlayer';
import {
  findResponseText,
  renderConnectedApp,
} from '../../../features/spectator/testing/testScreens';

const backend = setUpTestBackend();

let app;

beforeEach(async () => {
  app = await renderConnectedApp(backend);
  await app.triggerEvent(() => signInRuntime(app.runtime, backend));
  await app.openTab('Settings');
});

async function confirmDeletion() {
  await app.pressButton('Delete my cloud data');
  await app.pressButton('Delete');
}

it('signs out after a confirmation', async () => {
  await app.pressButton('alex@example.com, Sign out');

  const dialog = within(screen.getByLabelText('Sign out?'));
  await app.triggerEvent(() => fireEvent.press(dialog.getByText('Sign out')));

  expect(await findResponseText('Sign in')).toBeVisible();
});

it('sends no request when the deletion is cancelled', async () => {
  const request = jest.spyOn(app.services.httpClient, 'request');
  await app.pressButton('Delete my cloud data');

  await app.pressButton('Cancel');

  expect(request).not.toHaveBeenCalled();
});

it('is signed out after deleting the cloud data', async () => {
  await confirmDeletion();

  await findResponseText('Cloud data deleted');
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

it('stays signed in when the deletion fails offline', async () => {
  app.services.networkMonitor.setOnline(false);

  await confirmDeletion();

  await findResponseText(/^Couldn’t delete your cloud data/);
  expect(screen.getByText('alex@example.com')).toBeVisible();
});

it('opens Sign in when the deletion gets a 401', async () => {
  await backend.revokeToken(app.services);

  await confirmDeletion();

  expect(await findResponseText('Sign in again')).toBeVisible();
});
