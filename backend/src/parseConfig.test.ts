import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {parseConfig} from './parseConfig';

const EXAMPLE_VARIABLES = parseEnv(
  readFileSync(path.join(__dirname, '../.env.example'), 'utf8'),
);
const FINGERPRINT = Array(32).fill('AB').join(':');

it('names each missing variable on its own line', () => {
  expect(() => parseConfig({DATABASE_URL: ' '})).toThrow(
    new Error(
      [
        'DATABASE_URL: is required',
        'PUBLIC_URL: is required',
        'SMTP_URL: is required',
        'MAIL_FROM: is required',
        'GOOGLE_APPLICATION_CREDENTIALS: is required',
      ].join('\n'),
    ),
  );
});

it.each([
  [
    'PUBLIC_URL',
    ' https://Scores.Example.com/\r',
    'https://scores.example.com',
  ],
  [
    'ANDROID_CERT_FINGERPRINTS',
    `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    [FINGERPRINT, FINGERPRINT],
  ],
  ['PORT', '8080', 8080],
  ['PORT', '', 3000],
  ['HOST', undefined, '127.0.0.1'],
  ['TRUSTED_PROXY_COUNT', undefined, 0],
])('parses %s=%j', (name, value, expectedValue) => {
  const config = parseConfig({...EXAMPLE_VARIABLES, [name]: value});

  expect(config).toHaveProperty(name, expectedValue);
});

it.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/wristpoint'],
  ['PUBLIC_URL', 'scores.example.com'],
  ['PUBLIC_URL', 'https://example.com/scores'],
  ['PUBLIC_URL', 'https://example.com:port'],
  ['SMTP_URL', 'smtp.example.com'],
  ['MAIL_FROM', 'Wristpoint'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('rejects %s=%s with one line', (name, value) => {
  expect(() => parseConfig({...EXAMPLE_VARIABLES, [name]: value})).toThrow(
    new RegExp(`^${name}: .+$`),
  );
});
