import {screen} from '@testing-library/react-native';

import {createFakeDeepLinks} from '../../dev/services/fakeDeepLinks';
import {renderApp} from '../testing/renderApp';
import {createTestServices} from '../testing/testRuntime';
import {HISTORY_LINK} from './deepLink';

it('starts on Live', async () => {
  await renderApp();

  expect(screen.getByRole('tab', {name: 'Live'})).toBeSelected();
});

it.each(['History', 'Stats', 'Settings'])('opens the %s tab', async name => {
  const app = await renderApp();

  await app.openTab(name);

  expect(screen.getByRole('heading', {name})).toBeVisible();
});

it('opens History when the widget launches the app', async () => {
  const services = {
    ...(await createTestServices()),
    deepLinks: createFakeDeepLinks(HISTORY_LINK),
  };

  await renderApp({services});

  expect(screen.getByRole('tab', {name: 'History'})).toBeSelected();
});

it('returns from a stacked screen to History when the widget is tapped', async () => {
  const app = await renderApp();
  await app.triggerEvent(() =>
    app.services.deepLinks.openUrl('wristpoint://match/unknown'),
  );

  await app.triggerEvent(() => app.services.deepLinks.openUrl(HISTORY_LINK));

  expect(screen.getByRole('tab', {name: 'History'})).toBeSelected();
});
