import {screen} from '@testing-library/react-native';

import {entitlementRevoked} from '../../features/premium/premiumSlice';
import {renderApp} from '../../testing/renderApp';
import {createResultsWith} from '../../testing/testResults';

const RECORDS = createResultsWith([
  {sideBName: 'Pablo & Inés'},
  {sideBName: 'Carlos'},
  {sideBName: 'ines/PABLO', winner: 'B'},
]);

async function openOpponent(rowName) {
  const app = await renderApp({records: RECORDS, isPremium: true});
  await app.openTab('Stats');
  await app.pressButton(rowName);
  return app;
}

it('lists the matches against every spelling of the opponent, and no others', async () => {
  await openOpponent(/^Pablo & Inés/);

  expect(screen.getAllByRole('button', {name: / against /})).toHaveLength(2);
  expect(screen.getByText('ines/PABLO')).toBeVisible();
});

it('shows the recent form', async () => {
  await openOpponent(/^Pablo & Inés/);

  expect(
    screen.getByRole('img', {name: 'Recent form: Loss, Win'}),
  ).toBeVisible();
});

it('shows the empty message after the last match is deleted', async () => {
  const app = await openOpponent(/^Carlos/);
  await app.pressButton(/ against /);

  await app.pressButton('Delete match');
  await app.pressButton('Delete');

  expect(
    screen.getByText('Your history has no match against Carlos.'),
  ).toBeVisible();
});

it('shows the premium screen once the entitlement is revoked', async () => {
  const app = await openOpponent(/^Carlos/);

  await app.triggerEvent(() =>
    app.runtime.store.dispatch(entitlementRevoked()),
  );

  expect(await screen.findByRole('button', {name: /^Buy/})).toBeVisible();
});
