import type {Frame, Locator, Page} from '@playwright/test';
import type {Language} from '@wristpoint/domain';

import type {Conditions} from '../../dev/phone/conditions';
import type {PhoneHandle} from '../../dev/phone/phoneHandle';
import type {SampleMatch} from '../../dev/scenarios/sampleMatch';
import type {ScenarioName} from '../../dev/scenarios/scenarios';

const TABS = ['live', 'history', 'stats', 'settings'] as const;

/** The URL parameters of the preview's pages. */
export interface LaunchParameters {
  scenario?: ScenarioName;
  content?: 'long';
  language?: Language;
  link?: string;
  device?: string;
}

export function formatLaunchQuery({
  scenario = 'fresh',
  ...otherParameters
}: LaunchParameters): string {
  const entries = Object.entries({scenario, ...otherParameters});
  return String(
    new URLSearchParams(entries.filter(([, value]) => value !== undefined)),
  );
}

/** Opens the phone alone. Its watch has no screen, and is driven through the returned object. */
export async function openPhone(
  page: Page,
  parameters: LaunchParameters = {},
): Promise<Phone> {
  await page.goto(`/phone.html?${formatLaunchQuery(parameters)}`);
  const phone = new Phone(page.mainFrame());
  await phone.waitUntilStarted();
  return phone;
}

export class Phone {
  /** Locates the app's controls, also when the phone is a frame of the preview page. */
  readonly screen: Frame;
  readonly shareSheet: Locator;

  constructor(frame: Frame) {
    this.screen = frame;
    this.shareSheet = frame.getByRole('dialog', {name: 'Share sheet'});
  }

  /** Runs `callback` in the browser, where it can use only its own parameter. */
  async evaluate<Result>(
    callback: (handle: PhoneHandle) => Result | Promise<Result>,
  ): Promise<Result> {
    const handle = await this.getHandle();
    return handle.evaluate(callback);
  }

  /** Resolves once the app's start has succeeded or failed. */
  async waitUntilStarted() {
    await this.evaluate(async ({runtime}) => {
      await Promise.allSettled([runtime.ensureStarted()]);
    });
  }

  async openTab(tab: (typeof TABS)[number]) {
    const tabBar = this.screen.getByRole('tablist').last();
    await tabBar.getByRole('tab').nth(TABS.indexOf(tab)).click();
  }

  async openLink(url: string) {
    const handle = await this.getHandle();
    await handle.evaluate(
      ({services}, value) => services.deepLinks.openUrl(value),
      url,
    );
  }

  async setConditions(changes: Partial<Conditions>) {
    const handle = await this.getHandle();
    await handle.evaluate(
      ({conditions}, value) => conditions.updateValue(value),
      changes,
    );
  }

  async setPremium(isPremium: boolean) {
    const handle = await this.getHandle();
    await handle.evaluate((phone, value) => phone.setPremium(value), isPremium);
  }

  async startWatchMatch(sample: SampleMatch = {}) {
    const handle = await this.getHandle();
    await handle.evaluate(
      (phone, value) => phone.startWatchMatch(value),
      sample,
    );
  }

  async scoreWatchPoints(pointWinners: string) {
    const handle = await this.getHandle();
    await handle.evaluate(
      (phone, value) => phone.scoreWatchPoints(value),
      pointWinners,
    );
  }

  /** Downloads the file in the open share sheet, and resolves with its path. */
  async downloadSharedFile(): Promise<string> {
    const download = this.screen.page().waitForEvent('download');
    await this.shareSheet.getByRole('link').click();
    return (await download).path();
  }

  private async getHandle() {
    await this.screen.waitForFunction('window.phone');
    return this.screen.evaluateHandle<PhoneHandle>('window.phone');
  }
}
