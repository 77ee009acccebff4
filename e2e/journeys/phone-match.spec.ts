import {signInToShare} from '../support/account';
import {expect, test} from '../support/fixtures';
import {pressGuardedControl, tapPanels} from '../support/phoneScoring';
import {openPreview, reloadPreview} from '../support/preview';
import {BACKEND_URL} from '../support/servers';

test('scores, corrects, resumes, shares and finishes a match with no watch', async ({
  page,
  context,
}) => {
  const firstLaunch = await openPreview(page, {scenario: 'not-paired'});
  await firstLaunch.phone.setPremium(true);

  await test.step('set up one short set of star point padel', async () => {
    const {screen} = firstLaunch.phone;
    await screen.getByRole('button', {name: 'Score on this phone'}).click();
    await screen.getByRole('radio', {name: 'Padel'}).click();
    await screen.getByLabel('Your side').fill('Alex & Lucía');
    await screen.getByLabel('Opponents').fill('Javi & Marta');
    await screen.getByRole('radio', {name: '1 set'}).click();
    await screen.getByRole('radio', {name: 'Star'}).click();
    await screen.getByRole('button', {name: 'More rules'}).click();
    await screen.getByRole('radio', {name: 'Short'}).click();
    await screen.getByRole('button', {name: 'Close'}).click();
    await screen.getByRole('button', {name: 'Start match'}).click();
  });

  await test.step('reach the star point at the third deuce', async () => {
    await tapPanels(firstLaunch.phone, 'ABABABABAB');

    await expect(
      firstLaunch.phone.screen.getByRole('group', {
        name: 'Star point. Alex & Lucía to serve',
      }),
    ).toBeVisible();
  });

  await test.step('correct the server', async () => {
    const {screen} = firstLaunch.phone;
    await screen.getByRole('button', {name: 'Match menu'}).click();
    await screen.getByRole('button', {name: 'Change server'}).click();

    await expect(
      screen.getByRole('group', {name: 'Javi & Marta to serve'}),
    ).toBeVisible();
  });

  const {phone, showWidget} = await reloadPreview(page);
  const {screen} = phone;
  const spectatorPage = await context.newPage();

  await test.step('resume after the restart', async () => {
    await screen.getByRole('button', {name: 'Resume scoring'}).click();

    await expect(screen.getByText('Receiver chooses the side')).toBeVisible();
    await expect(
      screen.getByRole('group', {name: 'Star point. Javi & Marta to serve'}),
    ).toBeVisible();
  });

  await test.step('share live', async () => {
    await pressGuardedControl(screen.getByRole('button', {name: 'Share live'}));
    const code = await signInToShare(phone);
    await spectatorPage.goto(`${BACKEND_URL}/s/${code}`);
    await screen.getByRole('button', {name: 'Back'}).click();
    await tapPanels(phone, 'AA');

    await expect(screen.getByRole('button', {name: 'Show code'})).toBeVisible();
    await expect(spectatorPage.getByRole('status')).toHaveText('1-0 · 15-0');
  });

  await test.step('finish', async () => {
    await tapPanels(phone, 'A'.repeat(11));

    await expect(screen.getByRole('heading', {name: 'You won'})).toBeVisible();
    await expect(spectatorPage.getByText('Match ended').first()).toBeVisible();
  });

  await test.step('find the result in History and the widget', async () => {
    await screen.getByRole('button', {name: 'Close'}).click();
    await phone.openTab('history');

    await expect(
      screen
        .getByRole('list')
        .getByRole('button', {name: 'Won by Alex & Lucía. Set 1: 4 to 0'}),
    ).toBeVisible();
    await expect(await showWidget('medium')).toContainText(/Javi & Marta.*4-0/);
  });
});
