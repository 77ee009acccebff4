import fc from 'fast-check';
import {FUZZ_TEST_OPTIONS} from '../testing/arbitraries';
import {
  isSpectatorCode,
  normalizeSpectatorCode,
  SPECTATOR_CODE_ALPHABET,
  SPECTATOR_CODE_LENGTH,
} from './spectatorCode';

const codeCharacterArbitrary = fc.constantFrom(...SPECTATOR_CODE_ALPHABET);
const codeLength = {
  minLength: SPECTATOR_CODE_LENGTH,
  maxLength: SPECTATOR_CODE_LENGTH,
};
const codeArbitrary = fc.string({unit: codeCharacterArbitrary, ...codeLength});

const typedCharacterArbitrary = fc
  .tuple(
    codeCharacterArbitrary,
    fc.boolean(),
    fc.constantFrom('', ' ', '-', '\u00a0', '\u2014', '\n'),
  )
  .map(([character, isLowerCase, separator]) => ({
    character,
    typedText: (isLowerCase ? character.toLowerCase() : character) + separator,
  }));

/** Any Unicode text, weighted so that some of it normalizes to a valid code. */
const inputArbitrary = fc.string({
  unit: fc.oneof(
    {arbitrary: codeCharacterArbitrary, weight: 8},
    fc.string({unit: 'binary-ascii', maxLength: 1}),
    fc.string({unit: 'binary', maxLength: 1}),
  ),
});

describe('spectator code input', () => {
  it('accepts any code from the alphabet', () => {
    fc.assert(
      fc.property(codeArbitrary, code => {
        expect(isSpectatorCode(code)).toBe(true);
      }),
      FUZZ_TEST_OPTIONS,
    );
  });

  it('reads any code typed in mixed case with separators', () => {
    fc.assert(
      fc.property(fc.array(typedCharacterArbitrary, codeLength), entries => {
        const input = entries.map(entry => entry.typedText).join('');
        const expectedCode = entries.map(entry => entry.character).join('');

        expect(normalizeSpectatorCode(input)).toBe(expectedCode);
      }),
      FUZZ_TEST_OPTIONS,
    );
  });

  it('reads any code from a link with any host and query', () => {
    fc.assert(
      fc.property(
        codeArbitrary,
        fc.domain(),
        fc.webQueryParameters(),
        (code, host, query) => {
          const link = `https://${host}/s/${code}?${query}`;

          expect(normalizeSpectatorCode(link)).toBe(code);
        },
      ),
      FUZZ_TEST_OPTIONS,
    );
  });

  it('accepts arbitrary text only when it normalizes to six alphabet characters', () => {
    fc.assert(
      fc.property(inputArbitrary, input => {
        const code = normalizeSpectatorCode(input);

        const isFromAlphabet = [...code].every(character =>
          SPECTATOR_CODE_ALPHABET.includes(character),
        );
        expect(isSpectatorCode(code)).toBe(isFromAlphabet && code.length === 6);
      }),
      FUZZ_TEST_OPTIONS,
    );
  });
});
