import type {Page} from '@playwright/test';
import {type Language, STALE_STATE_AGE_MS} from '@wristpoint/domain';

import {renderSpectatorPage} from '../../backend/src/spectator-page';
import {MESSAGES} from '../../backend/src/spectator-page/i18n';
import type {SampleMatch} from '../../dev/scenarios/sampleMatch';
import {openWithoutEvents} from '../support/backend';
import {expect, test} from '../support/fixtures';
import {
  createPublisher,
  type Publisher,
  SHARED_MATCHES,
} from '../support/publisher';
import {saveScreenshot} from '../support/screenshots';
import {BACKEND_URL} from '../support/servers';

const VARIANTS: {
  name: string;
  language: Language;
  viewport: {width: number; height: number};
}[] = [
  {name: 'en', language: 'en', viewport: {width: 390, height: 844}},
  {name: 'es', language: 'es', viewport: {width: 320, height: 640}},
  {name: 'wide', language: 'en', viewport: {width: 1280, height: 720}},
];

let publisher: Publisher;

test.beforeAll(async () => {
  publisher = await createPublisher();
});

for (const {name, language, viewport} of VARIANTS) {
  test.describe(`web page (${name})`, () => {
    test.use({locale: language, viewport});
    const messages = MESSAGES[language];

    async function openMatch(page: Page, overrides: SampleMatch = {}) {
      const share = await publisher.shareMatch({
        ...SHARED_MATCHES[language],
        ...overrides,
      });
      await Promise.all([
        page.waitForResponse(/\/events$/),
        page.goto(share.link),
      ]);
      return share;
    }

    /** The screenshot has the title of the running test. */
    async function saveState(page: Page, expectedText: string) {
      await expect(page.getByText(expectedText).first()).toBeVisible();
      await saveScreenshot(page, `web/${test.info().title}.${name}`);
    }

    test('live', async ({page}) => {
      await openMatch(page);
      await saveState(page, messages.keyPoints.matchPoint);
    });

    test('first-point', async ({page}) => {
      await openMatch(page, {sets: '', points: ''});
      await saveState(page, messages.waitingForFirstPoint);
    });

    test('waiting', async ({page}) => {
      await page.clock.install();
      const share = await publisher.shareMatch(SHARED_MATCHES[language]);
      await openWithoutEvents(page, () => page.goto(share.link));
      await page.clock.runFor(STALE_STATE_AGE_MS);
      await saveState(page, messages.waitingForUpdates);
    });

    test('reconnecting', async ({page, context, allowConsoleError}) => {
      allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
      await openMatch(page);
      await context.setOffline(true);
      await saveState(page, messages.reconnecting.title);
    });

    test('ended', async ({page}) => {
      await openMatch(page, {points: 'ABABAA'});
      await saveState(page, messages.matchEnded);
    });

    test('stopped', async ({page}) => {
      const share = await openMatch(page);
      await share.stopSharing();
      await saveState(page, messages.stopped.title);
    });

    test('big-score', async ({page}) => {
      await openMatch(page);
      await page.getByRole('button', {name: messages.bigScore}).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await saveState(page, messages.keyPoints.matchPoint);
    });

    test('code-entry', async ({page}) => {
      await page.goto(BACKEND_URL);
      await saveState(page, messages.codeEntry.title);
    });

    test('incomplete-code', async ({page}) => {
      await page.goto(BACKEND_URL);
      await page.getByRole('textbox').fill('k7m');
      await page.getByRole('button', {name: messages.followMatch}).click();
      await saveState(page, messages.incompleteCode.title);
    });

    test('not-found', async ({page, allowConsoleError}) => {
      allowConsoleError(/status of 404/);
      await page.goto(`${BACKEND_URL}/s/K7MQ4Z`);
      await saveState(page, messages.notFound.title);
    });

    for (const [title, kind] of [
      ['rate-limited', 'rateLimited'],
      ['unavailable', 'unavailable'],
    ] as const) {
      test(title, async ({page}) => {
        const body = renderSpectatorPage({
          page: {kind},
          language,
          publicUrl: BACKEND_URL,
        });
        await page.route('**/s/*', route =>
          route.fulfill({contentType: 'text/html', body}),
        );
        await page.goto(`${BACKEND_URL}/s/K7MQ4X`);
        await saveState(page, messages[kind].title);
      });
    }
  });
}
