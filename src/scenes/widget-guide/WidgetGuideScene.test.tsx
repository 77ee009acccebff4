import {screen} from '@testing-library/react-native';

import {renderApp} from '../../testing/renderApp';
import {createTestResults} from '../../testing/testResults';

async function openWidgetGuide(app) {
  await app.openTab('Settings');
  await app.pressButton('Home-screen widget');
}

it('previews the empty widget on a fresh install', async () => {
  await openWidgetGuide(await renderApp());

  expect(screen.getByText('No matches yet')).toBeVisible();
});

it('previews the latest results on Retry after a failed query', async () => {
  const app = await renderApp({records: createTestResults(1)});
  const queryRows = jest
    .spyOn(await app.services.openDatabase(), 'queryRows')
    .mockRejectedValue(new Error('SQLITE_IOERR'));
  await openWidgetGuide(app);
  queryRows.mockRestore();

  await app.pressButton('Retry');

  expect(
    screen.getByLabelText('Win, Rival 1, 6-0 6-0, Tennis · 13 Mar'),
  ).toBeVisible();
});

it('asks the launcher to add the widget', async () => {
  const app = await renderApp();
  const requestPinWidget = jest.spyOn(
    app.services.widgetHost,
    'requestPinWidget',
  );
  await openWidgetGuide(app);

  await app.pressButton('Add to home screen');

  expect(requestPinWidget).toHaveBeenCalledTimes(1);
});

it('refers to the steps when the launcher cannot add the widget', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.services.widgetHost, 'requestPinWidget')
    .mockResolvedValue(false);
  await openWidgetGuide(app);

  await app.pressButton('Add to home screen');

  expect(screen.getByText(/Follow the steps above/)).toBeOnTheScreen();
});
