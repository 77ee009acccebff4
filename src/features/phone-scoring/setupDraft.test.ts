import {DEFAULT_FORMATS} from '@wristpoint/domain';
import {createTestSetup} from '@wristpoint/domain/testing';

import {createTranslator} from '../../i18n/translator';
import {createSetupDraft, parseSetupDraft} from './setupDraft';

const spanish = createTranslator('es');

describe('createSetupDraft', () => {
  const defaults = {
    lastSport: 'padel',
    defaultFormats: DEFAULT_FORMATS,
    ownSideNames: {tennis: 'Me', padel: 'Me & Lucía'},
  };

  it.each([
    [{}, 'Yo & Lucía'],
    [{sport: 'tennis'}, ''],
    [{userSide: null}, ''],
    [{sport: 'tennis', sideAName: 'Alex'}, 'Alex'],
    [{sideAName: ''}, ''],
  ])('gives the changes %j the own side name "%s"', (changes, expectedName) => {
    expect(createSetupDraft(changes, defaults, spanish).sideAName).toBe(
      expectedName,
    );
  });
});

describe('parseSetupDraft', () => {
  it.each([
    ['A', ['', '  '], ['Me', 'Opp']],
    ['A', ['yo & Lucía', ' Javi   & Marta '], ['Me & Lucía', 'Javi & Marta']],
    [null, ['', '  '], ['Jugador 1', 'Jugador 2']],
  ])(
    'with userSide %s stores the names %j as %j',
    (userSide, [sideAName, sideBName], expectedNames) => {
      const draft = createTestSetup({userSide, sideAName, sideBName});

      const setup = parseSetupDraft(draft, spanish);

      expect([setup.sideAName, setup.sideBName]).toEqual(expectedNames);
    },
  );
});
