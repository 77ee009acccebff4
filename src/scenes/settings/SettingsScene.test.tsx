import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../testing/renderApp';
import {createTestServices} from '../../testing/testRuntime';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.openTab('Settings');
  return app;
}

it('applies a new language at once', async () => {
  const app = await openSettings();
  await app.pressButton('Language, English');

  await app.pressControl('radio', 'Español');

  expect(screen.getByRole('heading', {name: 'Ajustes'})).toBeVisible();
});

it.each([
  ['Haptics', false],
  ['Call score aloud', true],
])('switches %s from its default to %s', async (name, checked) => {
  const app = await openSettings();

  await app.pressControl('switch', name);

  expect(screen.getByRole('switch', {name, checked})).toBeVisible();
});

it.each(['Done', 'Close'])('saves the trimmed name on %s', async buttonName => {
  const app = await openSettings();
  await app.pressButton('Your name, Not set');
  fireEvent.changeText(screen.getByLabelText('Name'), '  Álex   Gil ');

  await app.pressButton(buttonName);

  expect(
    screen.getByText('Álex Gil', {normalizer: text => text}),
  ).toBeVisible();
});

it('shows the version of the app', async () => {
  const services = await createTestServices();
  services.config.appVersion = '2.3.4';

  await openSettings({services});

  expect(screen.getByText('Version 2.3.4')).toBeVisible();
});
