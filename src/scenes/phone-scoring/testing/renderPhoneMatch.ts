import {screen} from '@testing-library/react-native';
import type {TestSetupOverrides} from '@wristpoint/domain/testing';

import {playPhoneMatch} from '../../../features/phone-scoring/testing/playPhoneMatch';
import {renderApp, type TestApp} from '../../../testing/renderApp';
import {
  createRestartServices,
  startTestRuntime,
} from '../../../testing/testRuntime';
import {DOUBLE_TAP_TIMEOUT_MS} from '../useDoubleTapGuard';

/** Renders Live, after the app's process ended during a phone match. */
export async function renderAutosavedMatch(
  pointWinners: string,
  overrides?: TestSetupOverrides,
): Promise<TestApp> {
  const runtime = await startTestRuntime();
  await playPhoneMatch(runtime, pointWinners, overrides);
  return renderApp({services: await createRestartServices(runtime)});
}

/** Renders the scoring scene, ready for a tap. */
export async function renderPhoneMatch(
  pointWinners: string,
  overrides?: TestSetupOverrides,
): Promise<TestApp> {
  const app = await renderAutosavedMatch(pointWinners, overrides);
  await pressButtons(app, 'Resume scoring');
  return app;
}

/** Waits for the double tap timeout after each press. */
export async function pressButtons(
  app: TestApp,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await app.pressButton(name);
    await app.advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  }
}

/** Returns the live region, whose name starts like "Me 15, Opp 0. Me to serve". */
export function getScoreRegion() {
  return screen.getByRole('group', {name: /to serve/});
}
