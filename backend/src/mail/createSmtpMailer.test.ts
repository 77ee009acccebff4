import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {createSmtpMailer} from './createSmtpMailer';
import {renderSignInMail} from './renderSignInMail';

let server: SMTPServer;
let messages: {recipients: string[]; source: string}[];

beforeEach(async () => {
  messages = [];
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({username, password}, _session, callback) {
      callback(password === 'p@ss' ? null : new Error('Wrong password'), {
        user: username,
      });
    },
    async onData(stream, {envelope}, callback) {
      messages.push({
        recipients: envelope.rcptTo.map(({address}) => address),
        source: await text(stream),
      });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => new Promise<void>(resolve => server.close(resolve)));

function sendSignInMail(encodedPassword = 'p%40ss') {
  const {port} = server.server.address();
  const mailer = createSmtpMailer(
    `smtp://wristpoint:${encodedPassword}@127.0.0.1:${port}`,
    'Wristpoint <sign-in@example.com>',
  );
  return mailer.sendMail({
    to: 'ana@example.com',
    ...renderSignInMail('048213', 10, 'en'),
  });
}

it('delivers one message to the recipient', async () => {
  await sendSignInMail();

  expect(messages).toMatchObject([{recipients: ['ana@example.com']}]);
});

it.each([
  'From: Wristpoint <sign-in@example.com>',
  'Subject: 048213 is your Wristpoint code',
  'Content-Type: text/html; charset=utf-8',
  '048213',
])('sends the line %j', async expectedLine => {
  await sendSignInMail();

  expect(messages[0].source.split('\r\n')).toContain(expectedLine);
});

it('rejects when the server refuses the password', async () => {
  await expect(sendSignInMail('wrong')).rejects.toMatchObject({code: 'EAUTH'});
});
