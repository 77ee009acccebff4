import {expect, test} from '../support/fixtures';
import {openPreview} from '../support/preview';
import {saveScreenshot} from '../support/screenshots';

test('fresh install', async ({page}) => {
  const {phone} = await openPreview(page);

  await expect(
    phone.screen.getByText('Start a match on your watch'),
  ).toBeVisible();
  await saveScreenshot(page, 'preview/fresh', 'allow');
});

for (const [name, viewport] of Object.entries({
  desktop: {width: 1440, height: 900},
  laptop: {width: 1280, height: 680},
  tablet: {width: 900, height: 1100},
})) {
  test(`live match in a ${name} window`, async ({page}) => {
    const {phone, watch} = await openPreview(page, {scenario: 'live'});

    await page.setViewportSize(viewport);

    await expect(watch.banner).toHaveText('Match point');
    await expect(phone.screen.getByText('Match point')).toBeVisible();
    await saveScreenshot(page, `preview/${name}`);
  });
}

test('haptic after a point', async ({page}) => {
  const {watch} = await openPreview(page, {scenario: 'live'});

  await watch.tapPoints('B');

  await expect(page.getByText('Two ticks')).toBeVisible();
  await saveScreenshot(page, 'preview/haptic', 'allow');
});

for (const [pane, selector] of [
  ['Watch', '[aria-label="Watch screen"]'],
  ['Phone', 'iframe'],
  ['Controls', 'text=Google Play'],
] as const) {
  test(`${pane} pane in a phone-sized window`, async ({page}) => {
    await openPreview(page, {scenario: 'live'});
    await page.setViewportSize({width: 390, height: 844});

    await page.getByRole('navigation').getByText(pane).click();

    await expect(page.locator(selector)).toBeVisible();
    await saveScreenshot(page, `preview/narrow-${pane.toLowerCase()}`);
  });
}
