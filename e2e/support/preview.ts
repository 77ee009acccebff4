import {expect, type Locator, type Page} from '@playwright/test';

import type {SampleMatch} from '../../dev/scenarios/sampleMatch';
import {formatLaunchQuery, type LaunchParameters, Phone} from './phone';
import {Watch} from './watch';

const DESKTOP_VIEWPORT = {width: 1360, height: 900};

interface Preview {
  phone: Phone;
  watch: Watch;
  /** Resizes the home-screen widget and returns it. */
  showWidget: (size: 'small' | 'medium' | 'large') => Promise<Locator>;
}

/** Opens the page with the watch, the phone, the widget and the controls. */
export async function openPreview(
  page: Page,
  parameters: LaunchParameters = {},
): Promise<Preview> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  return loadPreview(page, () =>
    page.goto(`/?${formatLaunchQuery(parameters)}`),
  );
}

/** Opens a fresh install with `sample` on the watch's scoreboard. */
export async function openWatchMatch(
  page: Page,
  sample: SampleMatch,
): Promise<Preview> {
  const preview = await openPreview(page);
  await preview.phone.startWatchMatch(sample);
  await preview.watch.tapRows('Resume');
  // A scoreboard that has just opened ignores input.
  await expect(preview.watch.getHalf('A')).toBeEnabled();
  return preview;
}

/** A reload replaces the phone's frame, so use the returned `phone` from then on. */
export function reloadPreview(page: Page): Promise<Preview> {
  return loadPreview(page, () => page.reload());
}

async function loadPreview(
  page: Page,
  navigatePage: () => Promise<unknown>,
): Promise<Preview> {
  const [frame] = await Promise.all([
    page.waitForEvent('frameattached'),
    navigatePage(),
  ]);
  const phone = new Phone(frame);
  await phone.waitUntilStarted();

  return {
    phone,
    watch: new Watch(page),
    async showWidget(size) {
      await page
        .getByRole('group', {name: 'Widget size'})
        .getByRole('button', {name: size})
        .click();
      return page.getByTestId('widget');
    },
  };
}
