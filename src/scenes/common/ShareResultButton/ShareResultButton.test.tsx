import {screen} from '@testing-library/react-native';

import {userNameChanged} from '../../../features/settings/settingsSlice';
import {createTestResults} from '../../../testing/testResults';
import {openMatchDetail} from '../../match-detail/testing/openMatchDetail';

const [WIN] = createTestResults(1);
const SUMMARY = expect.stringContaining('Me vs Rival 1\n6-0 6-0');

it('shares the image with the text summary in one tap', async () => {
  const app = await openMatchDetail(WIN);
  const shareFile = jest.spyOn(app.services.shareSheet, 'shareFile');

  await app.pressButton('Share result');

  expect(shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/capture.png',
    mimeType: 'image/png',
    message: SUMMARY,
  });
});

it('shares the text alone when the capture fails', async () => {
  const app = await openMatchDetail(WIN);
  jest
    .spyOn(app.services.viewCapture, 'captureView')
    .mockRejectedValue(new Error('out of memory'));
  const shareText = jest.spyOn(app.services.shareSheet, 'shareText');

  await app.pressButton('Share result');

  expect(shareText).toHaveBeenCalledWith(SUMMARY);
});

it('shows a failure of the share sheet', async () => {
  const app = await openMatchDetail(WIN);
  jest
    .spyOn(app.services.shareSheet, 'shareFile')
    .mockRejectedValue(new Error('no activity'));

  await app.pressButton('Share result');

  expect(
    screen.getByText('Couldn’t share the result. Try again.'),
  ).toBeVisible();
});

it('ignores a second tap while the share sheet opens', async () => {
  const app = await openMatchDetail(WIN);
  const shareFile = jest
    .spyOn(app.services.shareSheet, 'shareFile')
    .mockReturnValue(new Promise(() => {}));
  await app.pressButton('Share result');

  await app.pressButton('Share result');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

it('draws the user name in the image', async () => {
  const app = await openMatchDetail(WIN);

  await app.triggerEvent(() =>
    app.runtime.store.dispatch(userNameChanged('Alex')),
  );

  expect(
    screen.getByText('Alex', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
