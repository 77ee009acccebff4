import type {TranslationKey} from '../../src/i18n/translator';
import {expect} from './fixtures';
import type {ScreenshotContext} from './screenshots';

export function pressButton(
  {page, translate}: ScreenshotContext,
  key: TranslationKey,
) {
  return page.getByRole('button', {name: translate(key), exact: true}).click();
}

/** Scrolls to the text of `key`, so that the screenshot includes it. */
export async function expectText(
  {page, translate}: ScreenshotContext,
  key: TranslationKey,
) {
  const text = page
    .getByText(translate(key), {exact: true})
    .filter({visible: true});
  await text.scrollIntoViewIfNeeded();
  await expect(text).toBeInViewport();
}
