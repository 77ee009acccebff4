import {expect} from '../support/fixtures';
import {definePhoneScreenshot} from '../support/screenshots';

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
