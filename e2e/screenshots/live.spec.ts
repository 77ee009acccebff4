import {expect} from '../support/fixtures';
import {definePhoneScreenshot} from '../support/screenshots';
import {expectText, pressButton} from '../support/translatedControls';

const LIVE_STATES = [
  ['live-first-launch', 'not-paired', 'live.noWatch.title'],
  ['live-no-match', 'season', 'live.lastResult'],
  ['live-running', 'live', 'live.share'],
  ['live-tiebreak', 'tiebreak', 'live.share'],
  ['live-finished', 'finished', 'live.saved'],
  ['live-disconnected', 'disconnected', 'live.disconnected.title'],
  ['startup-failed', 'database-error', 'startup.failedTitle'],
] as const;

for (const [name, scenario, expectedKey] of LIVE_STATES) {
  definePhoneScreenshot(name, {scenario}, async ({page, translate}) => {
    await expect(page.getByText(translate(expectedKey))).toBeVisible();
  });
}

definePhoneScreenshot(
  'live-end-match',
  {scenario: 'disconnected'},
  async ({page, translate}) => {
    await page.getByRole('button', {name: translate('live.endMatch')}).click();
    await expect(
      page.getByText(translate('score.endMatch.title')),
    ).toBeVisible();
  },
);

definePhoneScreenshot(
  'live-update-required',
  {},
  async ({page, phone, translate, allowConsoleError}) => {
    allowConsoleError(/watch payload rejected/);
    await phone.evaluate(({services}) =>
      services.wearableClient.sendMessage('{"protocolVersion":2}'),
    );
    await expect(page.getByText(translate('live.update.title'))).toBeVisible();
  },
);

definePhoneScreenshot('live-menu', {scenario: 'live'}, async context => {
  await pressButton(context, 'live.more');
  await expectText(context, 'live.followMatch');
});

definePhoneScreenshot('crash', {scenario: 'live'}, async context => {
  context.allowConsoleError(/wake lock failed/);
  await context.phone.evaluate(({services}) => {
    services.screenWakeLock.setKeepScreenOn = () => {
      throw new Error('wake lock failed');
    };
  });
  await pressButton(context, 'bigScore.title');
  await expectText(context, 'startup.crashMessage');
});

const CONNECTION_STATES = [
  'api_unavailable',
  'not_paired',
  'app_missing',
  'disconnected',
  'connected',
] as const;

for (const connectionState of CONNECTION_STATES) {
  definePhoneScreenshot(
    `pairing-${connectionState}`,
    {},
    async ({page, phone, translate}) => {
      await phone.setConditions({connectionState});
      await page
        .getByRole('button', {
          name: translate(`live.connection.${connectionState}`),
        })
        .click();
      await expect(
        page.getByText(translate(`pairing.states.${connectionState}.title`)),
      ).toBeVisible();
    },
  );
}
