import {en} from './en';
import {es} from './es';

/** Returns a [dotted key, text] pair for every translation in `tree`. */
function listTranslations(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree) {
  return Object.fromEntries(
    listTranslations(tree).map(([key, text]) => [
      key,
      new Set(text.match(/%\{\w+\}/g)),
    ]),
  );
}

describe('translations', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
  });

  it('have no blank text', () => {
    const blankTranslations = listTranslations({en, es}).filter(
      ([, text]) => text.trim() === '',
    );

    expect(blankTranslations).toEqual([]);
  });
});
