import {fireEvent, screen} from '@testing-library/react-native';
import {playTestMatch} from '@wristpoint/domain/testing';

import {setUpTestBackend} from '../../features/spectator/testing/testBackend';
import {startSharingRuntime} from '../../features/spectator/testing/testPlayer';
import {
  findResponseText,
  renderConnectedApp,
} from '../../features/spectator/testing/testScreens';

const backend = setUpTestBackend();

let spectator;
let code;

beforeEach(async () => {
  ({code} = await startSharingRuntime(backend, playTestMatch('A')));
  spectator = await renderConnectedApp(backend);
  await spectator.pressButton('Follow a match');
});

async function submitCode(text) {
  fireEvent.changeText(screen.getByLabelText('Match code'), text);
  await spectator.pressButton('Follow match');
}

it('follows a code in lower case with a dash', async () => {
  await submitCode(`${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());

  expect(await findResponseText('15')).toBeVisible();
});

it('follows the link in a pasted invitation', async () => {
  await submitCode(`Follow Me vs Opp live: https://example.com/s/${code}`);

  expect(await findResponseText('15')).toBeVisible();
});

it('shows "Code not found" for an expired code', async () => {
  jest.setSystemTime(Date.parse('2026-03-14T22:00:00Z'));

  await submitCode(code);

  expect(await findResponseText('Code not found')).toBeVisible();
});

it('asks for the rest of an incomplete code', async () => {
  await submitCode('K7M');

  expect(screen.getByText('Enter all 6 characters.')).toBeVisible();
});

it('shows "No connection" while offline', async () => {
  spectator.services.networkMonitor.setOnline(false);

  await submitCode(code);

  expect(await findResponseText('No connection')).toBeVisible();
});

it('starts empty for another match after sharing has stopped', async () => {
  await submitCode(code);
  await findResponseText('15');
  await spectator.triggerEvent(backend.expireCodes);
  await findResponseText('Sharing stopped');

  await spectator.pressButton('Follow another match');

  expect(screen.getByLabelText('Match code')).toHaveDisplayValue('');
});
