import type {TranslationKey} from '../../src/i18n/translator';
import {storeSession, submitEmail} from '../support/account';
import {
  definePhoneScreenshot,
  type ScreenshotContext,
} from '../support/screenshots';
import {BACKEND_URL} from '../support/servers';
import {expectText, pressButton} from '../support/translatedControls';

const EMAILS = {
  en: 'alex@example.com',
  es: 'inmaculada.martinez.dominguez@example.com',
};

/** `showState` starts on Settings, and ends with the text of `expectedKey` on screen. */
function defineScreenshot(
  name: string,
  expectedKey: TranslationKey,
  showState: (context: ScreenshotContext) => Promise<unknown>,
) {
  definePhoneScreenshot(name, {scenario: 'season'}, async context => {
    await context.phone.openTab('settings');
    await showState(context);
    await expectText(context, expectedKey);
  });
}

async function requestCode(
  context: ScreenshotContext,
  email = EMAILS[context.language],
) {
  await pressButton(context, 'account.signIn');
  await submitEmail(context.phone, context.translate, email);
}

function typeCode({page, translate}: ScreenshotContext, code: string) {
  return page.getByLabel(translate('account.codeStep.label')).fill(code);
}

function signIn({phone, language}: ScreenshotContext) {
  return storeSession(phone, EMAILS[language], 'unused-token');
}

defineScreenshot('sign-in-email', 'account.emailStep.title', context =>
  pressButton(context, 'account.signIn'),
);

defineScreenshot(
  'sign-in-invalid-email',
  'account.emailStep.invalid',
  context => requestCode(context, 'alex@'),
);

defineScreenshot(
  'sign-in-rate-limited',
  'account.failures.rateLimitedTitle',
  async context => {
    context.allowConsoleError(/status of 429/);
    await context.page.route(`${BACKEND_URL}/auth/code`, route =>
      route.fulfill({status: 429}),
    );
    await requestCode(context);
  },
);

defineScreenshot('sign-in-code', 'account.codeStep.title', async context => {
  await requestCode(context);
  await typeCode(context, '4829');
});

defineScreenshot(
  'sign-in-wrong-code',
  'account.codeStep.wrongCode',
  async context => {
    context.allowConsoleError(/status of 401/);
    await requestCode(context);
    await typeCode(context, '000000');
  },
);

defineScreenshot(
  'sign-in-code-offline',
  'account.failures.unreachableHint',
  async context => {
    await requestCode(context);
    await typeCode(context, '48291');
    await context.phone.setConditions({isOnline: false});
    await typeCode(context, '482913');
  },
);

defineScreenshot('account-signed-out', 'account.signInHint', async () => {});

defineScreenshot('account-signed-in', 'account.deletion.label', signIn);

defineScreenshot('account-sign-out', 'account.signOut.title', async context => {
  await signIn(context);
  await context.page.getByText(EMAILS[context.language]).click();
});

defineScreenshot(
  'account-deletion',
  'account.deletion.title',
  async context => {
    await signIn(context);
    await pressButton(context, 'account.deletion.label');
  },
);
