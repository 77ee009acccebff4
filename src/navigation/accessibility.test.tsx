import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {PUBLISH_INTERVAL_MS} from '@wristpoint/domain';
import {createTestRecord, playTestMatch} from '@wristpoint/domain/testing';

import {setUpTestBackend} from '../features/spectator/testing/testBackend';
import {
  signInRuntime,
  startSharingRuntime,
} from '../features/spectator/testing/testPlayer';
import {
  findResponseText,
  renderConnectedApp,
} from '../features/spectator/testing/testScreens';
import {renderApp} from '../testing/renderApp';
import {createTestResults} from '../testing/testResults';

const RUNNING_MATCH = playTestMatch('A');
const APP_OPTIONS = {
  records: [createTestRecord(RUNNING_MATCH), ...createTestResults(1)],
  isPremium: true,
};

const backend = setUpTestBackend();

/** Returns the role and label of each pressable view and text input that TalkBack can reach. */
function listControls() {
  return screen.root
    .findAll(
      node =>
        typeof node.type === 'string' &&
        (node.type === 'TextInput' || node.props.onClick !== undefined) &&
        !isHiddenFromAccessibility(node),
    )
    .map(({type, props}) => ({
      role: type === 'TextInput' ? 'textbox' : props.role,
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

/** `expectedLabel` belongs to a control of the route, which shows that the route is open. */
function expectLabeledControls(expectedLabel) {
  const controls = listControls();

  expect(controls.map(({label}) => label)).toContainEqual(
    expect.stringMatching(expectedLabel),
  );
  expect(controls.filter(({role, label}) => !role || !label)).toEqual([]);
}

describe('every control has a role and a label', () => {
  it.each([
    ['Live', 'Live', [], 'Big score'],
    ['PairingGuide', 'Live', [/^Watch: /], 'Done'],
    ['BigScore', 'Live', ['Big score'], 'Close'],
    ['NewMatch', 'Live', ['More', 'Score on this phone'], 'Start match'],
    [
      'PhoneScoring',
      'Live',
      ['More', 'Score on this phone', 'Start match'],
      'Point to Me',
    ],
    ['FollowMatch', 'Live', ['More', 'Follow a match'], 'Match code'],
    ['History', 'History', [], 'Search matches'],
    ['MatchDetail', 'History', [/Rival 1/], 'Delete match'],
    ['EditMatch', 'History', [/Rival 1/, 'Edit match'], 'Save'],
    ['Stats', 'Stats', [], 'Period'],
    ['OpponentMatches', 'Stats', [/Rival 1/], 'Me against Rival 1'],
    ['Settings', 'Settings', [], 'Haptics'],
    ['DefaultFormat', 'Settings', [/^Default format/], 'Best of 5'],
    ['Backup', 'Settings', ['Back up and restore'], 'Save a backup'],
    ['WidgetGuide', 'Settings', ['Home-screen widget'], 'Add to home screen'],
    ['SignIn', 'Settings', ['Sign in'], 'Email'],
  ])('on %s', async (_routeName, tabName, buttonNames, expectedLabel) => {
    const app = await renderApp(APP_OPTIONS);

    await app.openTab(tabName);
    for (const buttonName of buttonNames) {
      await app.pressButton(buttonName);
    }

    expectLabeledControls(expectedLabel);
  });

  it('on Premium', async () => {
    const app = await renderApp();

    await app.openTab('Settings');
    await app.pressButton('Unlock Premium');

    expectLabeledControls('Buy for');
  });

  it('on ShareMatch', async () => {
    const app = await renderConnectedApp(backend, APP_OPTIONS);
    await app.triggerEvent(() => signInRuntime(app.runtime, backend));

    await app.pressButton('Share with spectators');
    await findResponseText('Send link');
    await app.advanceTime(PUBLISH_INTERVAL_MS);

    expectLabeledControls('Send link');
  });

  it('on SpectatorView', async () => {
    const {code} = await startSharingRuntime(backend, RUNNING_MATCH);
    const app = await renderConnectedApp(backend);

    await app.triggerEvent(() =>
      app.services.deepLinks.openUrl(`wristpoint://s/${code}`),
    );
    await findResponseText('This game');

    expectLabeledControls('Big score');
  });
});
