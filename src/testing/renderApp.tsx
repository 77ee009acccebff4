import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {MatchState} from '@wristpoint/domain';

import type {FakeServices} from '../../dev/services/fakeServices';
import {App} from '../App';
import {SAFE_AREA_METRICS} from '../components/testing/renderComponent';
import {databaseApi} from '../features/store/databaseApi';
import {
  createTestRuntime,
  type TestRuntime,
  type TestRuntimeOptions,
} from './testRuntime';

export interface TestApp {
  runtime: TestRuntime;
  services: FakeServices;
  /** Runs an event from outside React, such as a stand-in's control, and waits for its effects. */
  triggerEvent(event: () => unknown): Promise<void>;
  sendFromWatch(match: MatchState): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  /** Presses the control with this role and name, and waits for its effects. */
  pressControl(role: string, name: string | RegExp): Promise<void>;
  pressButton(name: string | RegExp): Promise<void>;
  openTab(name: string): Promise<void>;
}

/** Renders the real app over stand-in services, and resolves once Live is shown. */
export async function renderApp(
  options: TestRuntimeOptions = {},
): Promise<TestApp> {
  const runtime = await createTestRuntime(options);

  async function triggerEvent(event: () => unknown): Promise<void> {
    await act(async () => {
      await event();
      await runtime.waitUntilIdle();
    });
    // The first act() renders the screens, which then start their queries.
    await act(() =>
      Promise.all(
        runtime.store.dispatch(databaseApi.util.getRunningQueriesThunk()),
      ),
    );
  }

  async function pressControl(
    role: string,
    name: string | RegExp,
  ): Promise<void> {
    const control = await screen.findByRole(role, {name});
    // userEvent.press needs the ripple commands, which React Native's Jest preset lacks.
    await triggerEvent(() => {
      fireEvent.press(control);
    });
  }

  render(<App runtime={runtime} initialMetrics={SAFE_AREA_METRICS} />);
  await triggerEvent(() => Promise.allSettled([runtime.ensureStarted()]));

  return {
    runtime,
    services: runtime.services,
    triggerEvent,
    sendFromWatch: match => triggerEvent(() => runtime.sendFromWatch(match)),
    advanceTime: durationMs =>
      triggerEvent(() => jest.advanceTimersByTimeAsync(durationMs)),
    pressControl,
    pressButton: name => pressControl('button', name),
    openTab: name => pressControl('tab', name),
  };
}
