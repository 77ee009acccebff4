import type {Locator} from '@playwright/test';

import {lengthenMatch} from '../../dev/scenarios/longContent';
import {
  playSampleMatch,
  type SampleMatch,
} from '../../dev/scenarios/sampleMatch';
import {phoneMatchRevised} from '../../src/features/phone-scoring/phoneScoringSlice';
import {hapticsToggled} from '../../src/features/settings/settingsSlice';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../src/scenes/phone-scoring/useDoubleTapGuard';
import type {Phone} from './phone';
import type {ScreenshotContext} from './screenshots';

/** Holds `control` for DOUBLE_TAP_TIMEOUT_MS, so that the double tap guard accepts the release. */
export function pressGuardedControl(control: Locator) {
  return control.click({delay: DOUBLE_TAP_TIMEOUT_MS});
}

/** `pointWinners` lists the panel to tap for each point: "AAB". */
export async function tapPanels(phone: Phone, pointWinners: string) {
  const panels = phone.screen.getByRole('button', {
    name: /^(Point to|Punto para) /,
  });
  for (const side of pointWinners) {
    await pressGuardedControl(side === 'A' ? panels.first() : panels.last());
  }
}

/** Makes `sample` the phone's running match. It is saved with its next change. */
export async function seedPhoneMatch(
  {phone, language}: ScreenshotContext,
  sample: SampleMatch,
) {
  const match = playSampleMatch(
    language === 'es' ? lengthenMatch(sample) : sample,
    {
      matchId: crypto.randomUUID(),
      lastPointAtMs: Date.now(),
    },
  );
  // The preview draws each vibration as a toast, which would be in the screenshot.
  for (const action of [hapticsToggled(false), phoneMatchRevised(match)]) {
    await phone.screen.evaluate(
      value => window.phone?.runtime.store.dispatch(value),
      action,
    );
  }
}

export async function openNewMatch({page, translate}: ScreenshotContext) {
  await page
    .getByRole('button', {name: translate('live.scoreOnPhone')})
    .click();
}
