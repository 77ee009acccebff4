import type {Language} from '@wristpoint/domain';
import {I18n} from 'i18n-js';
import {en} from './en';
import {es} from './es';

/** A translation with a form for each `count`. */
interface PluralForms {
  one: string;
  other: string;
}

/** The dotted path of every translation in `Tree`, such as "history.empty.title". */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

/** Values of the `%{name}` placeholders. `count` also selects the plural form. */
export type TranslationValues = Record<string, string | number>;

export type Translate = (
  key: TranslationKey,
  values?: TranslationValues,
) => string;

export interface Translator {
  language: Language;
  translate: Translate;
}

export function createTranslator(language: Language): Translator {
  const i18n = new I18n({en, es}, {locale: language});
  return {language, translate: (key, values) => i18n.translate(key, values)};
}
