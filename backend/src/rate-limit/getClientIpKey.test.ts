import {getClientIpKey} from './getClientIpKey';

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:0:1::7', '2001:db8:0:1'],
  ['2001:DB8::1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1'],
  ['2001:db8::7', '2001:db8:0:0'],
  [undefined, ''],
])('maps the address %s to the key %j', (ip, expectedKey) => {
  expect(getClientIpKey({ip})).toBe(expectedKey);
});
