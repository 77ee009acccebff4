import {screen} from '@testing-library/react-native';

import {renderApp} from '../../testing/renderApp';
import {createTestServices} from '../../testing/testRuntime';

async function openPairingGuide(connectionState) {
  const services = await createTestServices();
  services.wearableClient.setConnectionState(connectionState);
  const app = await renderApp({services});
  await app.pressButton(/^Watch: /);
  return app;
}

it.each([
  ['api_unavailable', 'Wear OS isn’t set up'],
  ['not_paired', 'No watch is paired'],
  ['app_missing', 'Add Wristpoint to your watch'],
  ['disconnected', 'Your watch is out of range'],
  ['connected', 'Your watch is connected'],
])('names the state %s', async (connectionState, expectedHeading) => {
  await openPairingGuide(connectionState);

  expect(screen.getByRole('heading', {name: expectedHeading})).toBeVisible();
});

it('opens the Bluetooth settings', async () => {
  const app = await openPairingGuide('not_paired');
  const openBluetoothSettings = jest.spyOn(
    app.services.systemSettings,
    'openBluetoothSettings',
  );

  await app.pressButton('Open Bluetooth settings');

  expect(openBluetoothSettings).toHaveBeenCalledTimes(1);
});

it('finds a watch after Check again', async () => {
  const app = await openPairingGuide('not_paired');
  jest
    .spyOn(app.services.wearableClient, 'getConnectionState')
    .mockResolvedValue('connected');

  await app.pressButton('Check again');

  expect(await screen.findByText('Your watch is connected')).toBeVisible();
});

it('shows a snackbar when Check again finds no watch', async () => {
  const app = await openPairingGuide('not_paired');

  await app.pressButton('Check again');

  expect(await screen.findByText('Not connected yet.')).toBeOnTheScreen();
});
