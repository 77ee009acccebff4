import path from 'node:path';

import type {Locator, Page} from '@playwright/test';
import type {Language, SideNames} from '@wristpoint/domain';

import {LONG_NAMES} from '../../dev/scenarios/longContent';
import {createTranslator, type Translate} from '../../src/i18n/translator';
import {test} from './fixtures';
import {type LaunchParameters, openPhone, type Phone} from './phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

const PHONE_VARIANTS = [
  {
    language: 'en',
    content: undefined,
    viewport: {width: 390, height: 844},
    names: {sideAName: 'Me & Lucía', sideBName: 'Javi & Marta'},
  },
  {
    language: 'es',
    content: 'long',
    viewport: {width: 320, height: 640},
    names: LONG_NAMES.padel,
  },
] as const;

export interface ScreenshotContext {
  page: Page;
  phone: Phone;
  language: Language;
  translate: Translate;
  /** The sides of the scenario's newest padel match. Also for typing into a form. */
  names: SideNames;
  allowConsoleError: (pattern: RegExp) => void;
}

/** Writes `screenshots/<name>.png`. The watch's lists need `animations: 'allow'` to scale their rows. */
export async function saveScreenshot(
  target: Page | Locator,
  name: string,
  animations: 'disabled' | 'allow' = 'disabled',
) {
  await target.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations,
  });
}

export function rotatePhone({page}: ScreenshotContext) {
  const {width, height} = page.viewportSize();
  return page.setViewportSize({width: height, height: width});
}

/**
 * Declares two tests, which write `screenshots/phone/<name>.<language>.png`: 390×844 in English,
 * and 320×640 in Spanish with the longest names and five sets.
 * `showState` navigates to the state, and ends by asserting that it is visible.
 */
export function definePhoneScreenshot(
  name: string,
  parameters: Pick<LaunchParameters, 'scenario' | 'link'>,
  showState: (context: ScreenshotContext) => Promise<void>,
) {
  for (const {language, content, viewport, names} of PHONE_VARIANTS) {
    test(`${name} (${language})`, async ({page, allowConsoleError}) => {
      const {translate} = createTranslator(language);
      await page.setViewportSize(viewport);
      await page.emulateMedia({reducedMotion: 'reduce'});
      const phone = await openPhone(page, {...parameters, language, content});

      await showState({
        page,
        phone,
        language,
        translate,
        names,
        allowConsoleError,
      });

      await saveScreenshot(page, `phone/${name}.${language}`);
    });
  }
}
