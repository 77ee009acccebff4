import {storeSession} from '../support/account';
import {expect, test} from '../support/fixtures';
import {createPublisher, type Publisher} from '../support/publisher';
import {
  definePhoneScreenshot,
  type ScreenshotContext,
} from '../support/screenshots';
import {BACKEND_URL} from '../support/servers';
import {expectText, pressButton} from '../support/translatedControls';

const PLAYER = {scenario: 'live'} as const;

let publisher: Publisher;

test.beforeAll(async () => {
  publisher = await createPublisher();
});

async function openShareScreen(context: ScreenshotContext) {
  await storeSession(context.phone, 'alex@example.com', publisher.token);
  await pressButton(context, 'live.share');
}

async function startSharing(context: ScreenshotContext) {
  await openShareScreen(context);
  await expectText(context, 'sharing.sendLink');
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

definePhoneScreenshot('live-sharing', PLAYER, async context => {
  await startSharing(context);
  await pressButton(context, 'common.back');
  await expectText(context, 'live.showShareCode');
});

definePhoneScreenshot('live-sharing-retrying', PLAYER, async context => {
  await startSharing(context);
  await pressButton(context, 'common.back');
  await context.phone.setConditions({isOnline: false});
  await context.phone.scoreWatchPoints('B');
  await expectText(context, 'sharing.retrying.title');
});

async function openSharedResult(context: ScreenshotContext) {
  await startSharing(context);
  await pressButton(context, 'common.back');
  await context.phone.scoreWatchPoints('A');
  await pressButton(context, 'live.matchDetails');
  await expectText(context, 'sharing.result.title');
}

definePhoneScreenshot('match-still-shared', PLAYER, openSharedResult);

definePhoneScreenshot('match-stopping-share', PLAYER, async context => {
  await openSharedResult(context);
  await context.phone.setConditions({isOnline: false});
  await pressButton(context, 'sharing.stop.confirm');
  await expectText(context, 'sharing.result.stoppingTitle');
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
