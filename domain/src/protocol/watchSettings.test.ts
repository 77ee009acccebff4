import settings from '../../../fixtures/wire/settings.json';
import {watchSettingsSchema} from './watchSettings';

describe('watchSettingsSchema', () => {
  it('accepts 8 recent opponents', () => {
    const recentOpponents = Array(8).fill('Marta');

    expect(
      watchSettingsSchema.safeParse({...settings, recentOpponents}).success,
    ).toBe(true);
  });

  it.each([
    ['another protocol version', {protocolVersion: 2}],
    ['an unsupported language', {language: 'fr'}],
    [
      'a missing default format',
      {defaultFormats: {tennis: settings.defaultFormats.tennis}},
    ],
    ['a blank opponent', {recentOpponents: [' ']}],
    ['9 recent opponents', {recentOpponents: Array(9).fill('Marta')}],
  ])('rejects %s', (_description, fields) => {
    expect(
      watchSettingsSchema.safeParse({...settings, ...fields}).success,
    ).toBe(false);
  });
});
