import {screen} from '@testing-library/react-native';
import {
  applyTestAction,
  createTestRecord,
  playTestMatch,
} from '@wristpoint/domain/testing';

import {userNameChanged} from '../../features/settings/settingsSlice';
import {renderApp} from '../../testing/renderApp';

let app;
let setKeepScreenOn;

beforeEach(async () => {
  app = await renderApp({records: [createTestRecord(playTestMatch('A'))]});
  setKeepScreenOn = jest.spyOn(app.services.screenWakeLock, 'setKeepScreenOn');
  await app.pressButton('Big score');
});

it('follows the watch', async () => {
  await app.sendFromWatch(playTestMatch('AA'));

  expect(screen.getByLabelText(/^Me 30, Opp 0/)).toBeVisible();
});

it('shows the user name instead of "Me"', async () => {
  await app.triggerEvent(() =>
    app.runtime.store.dispatch(userNameChanged('Alex')),
  );

  expect(screen.getByText('Alex')).toBeVisible();
});

it('shows an empty state after a discard', async () => {
  await app.sendFromWatch(applyTestAction(playTestMatch('A'), 'discard'));

  expect(screen.getByText('No match in play')).toBeVisible();
});

it('keeps the screen on until it is closed', async () => {
  await app.pressButton('Close');

  expect(setKeepScreenOn.mock.calls).toEqual([[true], [false]]);
});
