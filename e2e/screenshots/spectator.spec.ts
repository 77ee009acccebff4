// Sharing and following are one file, and so run in sequence: the backend binds the dev purchase
// to one account at a time.
import type {SampleMatch} from '../../dev/scenarios/sampleMatch';
import {storeSession} from '../support/account';
import {expect, test} from '../support/fixtures';
import {
  createPublisher,
  type Publisher,
  SHARED_MATCHES,
} from '../support/publisher';
import {
  definePhoneScreenshot,
  type ScreenshotContext,
} from '../support/screenshots';
import {BACKEND_URL} from '../support/servers';
import {expectText, pressButton} from '../support/translatedControls';

const PLAYER = {scenario: 'live'} as const;
const SPECTATOR = {scenario: 'fresh'} as const;

let publisher: Publisher;

test.beforeAll(async () => {
  publisher = await createPublisher(BACKEND_URL);
});

async function openShareScreen(context: ScreenshotContext) {
  await storeSession(context.phone, 'alex@example.com', publisher.token);
  await pressButton(context, 'live.share');
}

async function startSharing(context: ScreenshotContext) {
  await openShareScreen(context);
  await expectText(context, 'sharing.sendLink');
}

async function followMatch(
  context: ScreenshotContext,
  overrides: SampleMatch = {},
) {
  const share = await publisher.shareMatch({
    ...SHARED_MATCHES[context.language],
    ...overrides,
  });
  await Promise.all([
    context.page.waitForResponse(/\/events$/),
    context.phone.openLink(share.link),
  ]);
  await expectText(context, 'bigScore.title');
  return share;
}

definePhoneScreenshot('share-active', PLAYER, startSharing);

definePhoneScreenshot('share-starting', PLAYER, async context => {
  await context.page.route(`${BACKEND_URL}/spectator`, () => {});
  await openShareScreen(context);
  await expect(context.page.getByRole('progressbar')).toBeVisible();
});

definePhoneScreenshot('share-failed', PLAYER, async context => {
  await context.phone.setConditions({isOnline: false});
  await openShareScreen(context);
  await expectText(context, 'sharing.startFailed');
});

definePhoneScreenshot('share-name-offer', PLAYER, async context => {
  await startSharing(context);
  await expectText(context, 'sharing.addName');
});

definePhoneScreenshot('share-name-sheet', PLAYER, async context => {
  await startSharing(context);
  await pressButton(context, 'sharing.addName');
  await expectText(context, 'settings.userName.title');
});

definePhoneScreenshot('share-retrying', PLAYER, async context => {
  await startSharing(context);
  await context.phone.setConditions({isOnline: false});
  await context.phone.scoreWatchPoints('B');
  await expectText(context, 'sharing.retrying.title');
});

definePhoneScreenshot('share-match-ended', PLAYER, async context => {
  await startSharing(context);
  await context.phone.scoreWatchPoints('A');
  await expectText(context, 'sharing.matchEnded');
});

definePhoneScreenshot('share-no-match', PLAYER, async context => {
  await startSharing(context);
  await context.phone.evaluate(handle => handle.discardWatchMatch());
  await expectText(context, 'sharing.noMatch.title');
});

definePhoneScreenshot('share-stop-dialog', PLAYER, async context => {
  await startSharing(context);
  await pressButton(context, 'sharing.stop.label');
  await expectText(context, 'sharing.stop.title');
});

definePhoneScreenshot('share-stopped-offline', PLAYER, async context => {
  await startSharing(context);
  await context.phone.setConditions({isOnline: false});
  await pressButton(context, 'sharing.stop.label');
  await pressButton(context, 'sharing.stop.confirm');
  await expectText(context, 'sharing.stopped.pendingMessage');
});

definePhoneScreenshot('share-paused', PLAYER, async context => {
  context.allowConsoleError(/status of 401/);
  await startSharing(context);
  await storeSession(context.phone, 'alex@example.com', 'expired-token');
  await context.phone.scoreWatchPoints('B');
  await expectText(context, 'account.emailStep.pausedMessage');
});

definePhoneScreenshot('follow-code-entry', SPECTATOR, async context => {
  await pressButton(context, 'live.followMatch');
  await expectText(context, 'follow.codeEntry.title');
});

definePhoneScreenshot('follow-code-not-found', SPECTATOR, async context => {
  context.allowConsoleError(/status of 404/);
  await pressButton(context, 'live.followMatch');
  await context.page.getByRole('textbox').fill('k7mq4z');
  await pressButton(context, 'follow.codeEntry.submit');
  await expectText(context, 'follow.notFound.hint');
});

definePhoneScreenshot('follow-link-not-found', SPECTATOR, async context => {
  await context.phone.openLink(`${BACKEND_URL}/s/K7`);
  await expectText(context, 'follow.notFound.title');
});

definePhoneScreenshot('follow-loading', SPECTATOR, async ({page, phone}) => {
  await page.route(`${BACKEND_URL}/spectator/*`, () => {});
  await phone.openLink(`${BACKEND_URL}/s/K7MQ4X`);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

definePhoneScreenshot('follow-offline', SPECTATOR, async context => {
  await context.phone.setConditions({isOnline: false});
  await context.phone.openLink(`${BACKEND_URL}/s/K7MQ4X`);
  await expectText(context, 'account.failures.unreachableHint');
});

definePhoneScreenshot('follow-live', SPECTATOR, async context => {
  await followMatch(context);
});

definePhoneScreenshot('follow-first-point', SPECTATOR, async context => {
  await followMatch(context, {sets: '', points: ''});
  await expectText(context, 'follow.waitingForFirstPoint');
});

definePhoneScreenshot('follow-waiting', SPECTATOR, async context => {
  await followMatch(context);
  await context.page.clock.setSystemTime(Date.now() + 40_000);
  await expectText(context, 'follow.waitingForUpdates');
});

definePhoneScreenshot('follow-reconnecting', SPECTATOR, async context => {
  await followMatch(context);
  await context.phone.setConditions({isOnline: false});
  await expectText(context, 'follow.reconnecting.title');
});

definePhoneScreenshot('follow-ended', SPECTATOR, async context => {
  await followMatch(context, {points: 'ABABAA'});
  await expectText(context, 'follow.matchEnded');
});

definePhoneScreenshot('follow-stopped', SPECTATOR, async context => {
  const share = await followMatch(context);
  await share.stopSharing();
  await expectText(context, 'follow.stopped.title');
});

definePhoneScreenshot('follow-big-score', SPECTATOR, async context => {
  await followMatch(context);
  await pressButton(context, 'bigScore.title');
  await expect(
    context.page.getByLabel(context.translate('common.close')),
  ).toBeVisible();
});
