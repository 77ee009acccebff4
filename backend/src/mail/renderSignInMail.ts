import type {Language} from '@wristpoint/domain';
import type {MailContent} from './Mailer';

interface SignInMailStrings {
  formatSubject(code: string): string;
  instruction: string;
  formatExpiry(lifetimeMinutes: number): string;
  footer: string;
}

const STRINGS: Record<Language, SignInMailStrings> = {
  en: {
    formatSubject: code => `${code} is your Wristpoint code`,
    instruction: 'Enter this code in Wristpoint to sign in:',
    formatExpiry: minutes => `It works once and expires in ${minutes} minutes.`,
    footer:
      'If you didn’t ask for this code, you can ignore this email. Nobody can sign in without it.',
  },
  es: {
    formatSubject: code => `${code} es tu código de Wristpoint`,
    instruction: 'Introduce este código en Wristpoint para iniciar sesión:',
    formatExpiry: minutes =>
      `Solo sirve una vez y caduca en ${minutes} minutos.`,
    footer:
      'Si no has pedido este código, puedes ignorar este correo. Nadie puede iniciar sesión sin él.',
  },
};

/** The HTML uses a table and inline styles, which mail clients keep. It contains no user input. */
export function renderSignInMail(
  code: string,
  lifetimeMinutes: number,
  language: Language,
): MailContent {
  const {formatSubject, instruction, formatExpiry, footer} = STRINGS[language];
  const subject = formatSubject(code);
  const expiry = formatExpiry(lifetimeMinutes);

  return {
    subject,
    text: [instruction, code, expiry, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>${subject}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#000">
    <table role="presentation" align="center" style="width:100%;max-width:440px;background:#0E0E10;border:1px solid #5B1A1C;border-radius:24px">
      <tr>
        <td style="padding:32px 24px;font:600 16px/1.5 Nunito,Roboto,Helvetica,Arial,sans-serif;color:#FFF;text-align:center">
          <p style="margin:0 0 24px;font-size:22px;font-weight:900;font-style:italic">WRIST<span style="color:#FF5B57">POINT</span></p>
          <p style="margin:0 0 16px">${instruction}</p>
          <p style="margin:0 0 16px;padding:12px 0 12px 8px;background:#17181C;border-radius:18px;font-size:40px;font-weight:900;letter-spacing:8px">${code}</p>
          <p style="margin:0 0 24px">${expiry}</p>
          <p style="margin:0;font-size:14px;font-weight:400;color:#A3A3A8">${footer}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`,
  };
}
