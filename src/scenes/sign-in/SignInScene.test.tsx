import {screen} from '@testing-library/react-native';

import {requestSignInCode} from '../../features/account/signIn';
import {setUpTestBackend} from '../../features/spectator/testing/testBackend';
import {TEST_EMAIL} from '../../features/spectator/testing/testPlayer';
import {
  findResponseText,
  renderConnectedApp,
  submitEmail,
  typeSignInCode,
} from '../../features/spectator/testing/testScreens';

const SIGNED_IN_TEXT = 'Signed in as alex@example.com';

const backend = setUpTestBackend();

let app;

beforeEach(async () => {
  app = await renderConnectedApp(backend);
  await app.openTab('Settings');
  await app.pressButton('Sign in');
});

describe('email step', () => {
  it.each(['', 'alex', 'alex@example'])('rejects "%s"', async email => {
    await submitEmail(app, email);

    expect(
      screen.getByText('Enter an email like name@example.com'),
    ).toBeVisible();
  });

  it('trims and lower-cases the email', async () => {
    await submitEmail(app, ' Alex@Example.com ');

    expect(await findResponseText('alex@example.com')).toBeVisible();
  });

  it('keeps the email when the phone is offline', async () => {
    app.services.networkMonitor.setOnline(false);

    await submitEmail(app);

    expect(await findResponseText('No connection')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
  });

  it('says when a rate limit ends', async () => {
    for (let requestCount = 0; requestCount < 5; requestCount++) {
      await app.runtime.store.dispatch(requestSignInCode(TEST_EMAIL));
    }

    await submitEmail(app);

    expect(await findResponseText('Try again in 60 minutes.')).toBeVisible();
  });
});

describe('code step', () => {
  let code;

  beforeEach(async () => {
    await submitEmail(app);
    await findResponseText('Check your email');
    code = await backend.getSignInCode();
  });

  it('signs in with a pasted code that contains spaces', async () => {
    typeSignInCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await findResponseText(SIGNED_IN_TEXT)).toBeOnTheScreen();
  });

  it('clears a wrong code', async () => {
    typeSignInCode(code === '000000' ? '111111' : '000000');

    expect(await findResponseText('Wrong or expired code')).toBeVisible();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('rejects the code after 10 minutes', async () => {
    await app.advanceTime(600_000);

    typeSignInCode(code);

    expect(await findResponseText('Wrong or expired code')).toBeVisible();
  });

  it('retries the same code after an offline attempt', async () => {
    app.services.networkMonitor.setOnline(false);
    typeSignInCode(code);
    await findResponseText('No connection');
    app.services.networkMonitor.setOnline(true);

    await app.pressButton('Retry');

    expect(await findResponseText(SIGNED_IN_TEXT)).toBeOnTheScreen();
  });

  it('counts down to the next code', async () => {
    await app.advanceTime(6000);

    expect(
      screen.getByRole('button', {name: 'Send again in 24 s'}),
    ).toBeDisabled();
  });

  it('signs in with a resent code after the first has expired', async () => {
    await app.advanceTime(600_000);
    await app.pressButton('Send again');
    await findResponseText('New code sent');

    typeSignInCode(await backend.getSignInCode());

    expect(await findResponseText(SIGNED_IN_TEXT)).toBeOnTheScreen();
  });

  it.each(['Change email', 'Back'])(
    'returns to the typed email on "%s"',
    async buttonName => {
      await app.pressButton(buttonName);

      expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
    },
  );

  it('returns to the typed email on the system Back', async () => {
    await app.triggerEvent(() => app.services.backButton.pressBack());

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
  });
});
