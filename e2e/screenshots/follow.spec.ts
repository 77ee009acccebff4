import {STALE_STATE_AGE_MS} from '@wristpoint/domain';

import type {SampleMatch} from '../../dev/scenarios/sampleMatch';
import {openWithoutEvents} from '../support/backend';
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

const SPECTATOR = {scenario: 'fresh'} as const;

let publisher: Publisher;

test.beforeAll(async () => {
  publisher = await createPublisher();
});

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
  const {page, phone, language} = context;
  const share = await publisher.shareMatch(SHARED_MATCHES[language]);
  await openWithoutEvents(page, () => phone.openLink(share.link));
  await page.clock.setSystemTime(Date.now() + STALE_STATE_AGE_MS);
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
