import type {Page} from '@playwright/test';

import {signInToShare} from '../support/account';
import {expireSpectatorCodes} from '../support/backend';
import {expect, test} from '../support/fixtures';
import {openPhone} from '../support/phone';
import {openWatchMatch, reloadPreview} from '../support/preview';
import {BACKEND_URL} from '../support/servers';

/** Shares a new watch match through the screens, signing in on the way. */
async function shareWatchMatch(page: Page) {
  const {phone, watch} = await openWatchMatch(page, {
    sideAName: 'Alex',
    sideBName: 'Marta',
  });
  await phone.setPremium(true);
  await phone.screen
    .getByRole('button', {name: 'Share with spectators'})
    .click();
  return {phone, watch, code: await signInToShare(phone)};
}

async function followOnSecondPhone(page: Page, code: string) {
  const {screen} = await openPhone(await page.context().newPage(), {
    device: 'spectator',
  });
  await screen.getByRole('button', {name: 'Follow a match'}).click();
  await screen.getByLabel('Match code').pressSequentially(code.toLowerCase());
  await screen.getByRole('button', {name: 'Follow match'}).click();
  return screen;
}

async function followOnWebPage(page: Page, code: string) {
  const webPage = await page.context().newPage();
  await Promise.all([
    webPage.waitForResponse(/\/events$/),
    webPage.goto(`${BACKEND_URL}/s/${code}`),
  ]);
  return webPage;
}

test('a tap on the watch reaches a second phone', async ({page}) => {
  const {watch, code} = await shareWatchMatch(page);
  const spectator = await followOnSecondPhone(page, code);
  await expect(
    spectator.getByText('Waiting for the first point'),
  ).toBeVisible();

  await watch.tapPoints('A');

  await expect(spectator.getByLabel('Alex 15, Marta 0')).toBeVisible();
});

test('a tap on the watch reaches the web page', async ({page}) => {
  const {watch, code} = await shareWatchMatch(page);
  const webPage = await followOnWebPage(page, code);

  await watch.tapPoints('A');

  await expect(webPage.getByRole('status')).toHaveText('15-0');
});

test('points scored offline reach spectators after a restart and a reconnect', async ({
  page,
}) => {
  const {phone, watch, code} = await shareWatchMatch(page);
  const webPage = await followOnWebPage(page, code);
  await phone.setConditions({isOnline: false});
  await watch.tapPoints('AAB');

  const {phone: restartedPhone} = await reloadPreview(page);
  await restartedPhone.setConditions({isOnline: true});

  await expect(webPage.getByRole('status')).toHaveText('30-15');
});

test('Stop sharing tells the spectators on the phone and on the web', async ({
  page,
}) => {
  const {phone, code} = await shareWatchMatch(page);
  const spectator = await followOnSecondPhone(page, code);
  const webPage = await followOnWebPage(page, code);
  await expect(
    spectator.getByText('Waiting for the first point'),
  ).toBeVisible();

  await phone.screen.getByRole('button', {name: 'Stop sharing'}).click();
  await phone.screen.getByRole('button', {name: 'Stop', exact: true}).click();

  await expect(spectator.getByText('Sharing stopped')).toBeVisible();
  await expect(webPage.getByText('Sharing stopped')).toBeVisible();
});

test('an expired code shows "Code not found" on a second phone', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 404/);
  const {code} = await shareWatchMatch(page);
  await expireSpectatorCodes();

  const spectator = await followOnSecondPhone(page, code);

  await expect(spectator.getByText('Code not found')).toBeVisible();
});
