import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp, type TestApp} from '../../../testing/renderApp';
import {
  createTestServices,
  type TestRuntimeOptions,
} from '../../../testing/testRuntime';
import type {TestBackend} from './testBackend';
import {TEST_EMAIL} from './testPlayer';

export async function renderConnectedApp(
  backend: TestBackend,
  options: TestRuntimeOptions = {},
) {
  const services = backend.connectServices(await createTestServices());
  return renderApp({...options, services});
}

/** Waits up to 3 s of fake time. Each interval is one turn of the event loop, which sockets need. */
export function findResponseText(text: string | RegExp) {
  return screen.findByText(text, {}, {timeout: 3000, interval: 5});
}

export async function submitEmail(app: TestApp, email = TEST_EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await app.pressButton('Send code');
}

export function typeSignInCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
}

export async function completeSignInForm(app: TestApp, backend: TestBackend) {
  await submitEmail(app);
  await findResponseText('Check your email');
  typeSignInCode(await backend.getSignInCode());
}
