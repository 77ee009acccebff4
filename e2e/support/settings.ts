import type {FileChooser, Page} from '@playwright/test';

import type {TranslationKey} from '../../src/i18n/translator';
import type {ScreenshotContext} from './screenshots';

/** Opens Settings and presses the row that has the label `labelKey`. */
export async function pressSettingsRow(
  {page, phone, translate}: ScreenshotContext,
  labelKey: TranslationKey,
) {
  await phone.openTab('settings');
  await page.getByRole('button', {name: translate(labelKey)}).click();
}

/** Presses the button that opens the document picker, and picks `file`. */
export async function pickDocument(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName}).click();
  await (await fileChooser).setFiles(file);
}
