import {DEFAULT_FORMATS, type WatchSettings} from '@wristpoint/domain';

import {createSetup} from '../scenarios/sampleMatch';
import {
  addRecentNames,
  applyPhoneSettings,
  DEFAULT_PREFERENCES,
} from './preferences';

describe('after the default padel format changes on the phone', () => {
  const preferences = {
    ...DEFAULT_PREFERENCES,
    setups: {
      tennis: createSetup({sport: 'tennis', format: {bestOf: 1}}),
      padel: createSetup({sport: 'padel', format: {bestOf: 1}}),
    },
  };
  const phoneSettings: WatchSettings = {
    protocolVersion: 1,
    language: 'en',
    haptics: true,
    defaultFormats: {
      ...DEFAULT_FORMATS,
      padel: {...DEFAULT_FORMATS.padel, bestOf: 5},
    },
    recentOpponents: [],
  };

  it('replaces the format of the last padel set-up', () => {
    const {setups} = applyPhoneSettings(preferences, phoneSettings);

    expect(setups.padel.format.bestOf).toBe(5);
  });

  it('keeps the format of the last tennis set-up', () => {
    const {setups} = applyPhoneSettings(preferences, phoneSettings);

    expect(setups.tennis.format.bestOf).toBe(1);
  });

  it('keeps a later padel set-up when the same settings arrive again', () => {
    const {setups} = applyPhoneSettings(
      {...preferences, phoneSettings},
      phoneSettings,
    );

    expect(setups.padel.format.bestOf).toBe(1);
  });
});

it('moves a recent name to the front when it is typed in another spelling', () => {
  const recentNames = addRecentNames(
    {A: [], B: ['Tom', 'andres']},
    {sideAName: 'Me', sideBName: 'Andrés'},
  );

  expect(recentNames.B).toEqual(['Andrés', 'Tom']);
});
