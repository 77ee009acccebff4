import {parseDeepLink} from './deepLink';

it.each([
  ['wristpoint://history', {kind: 'history'}],
  ['wristpoint://match/AB-12?from=widget', {kind: 'match', matchId: 'ab-12'}],
  ['wristpoint://s/K7M2QX', {kind: 'spectator', code: 'K7M2QX'}],
  [
    'https://scores.example.com/s/k7m2qx/?utm_source=chat',
    {kind: 'spectator', code: 'K7M2QX'},
  ],
  ['https://scores.example.com/s/', null],
  ['wristpoint://match/', null],
  ['wristpoint://settings', null],
])('parses %s as %j', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});
