// Reads the watch app's own string resources, so the stand-in cannot differ in wording.
import {DEFAULT_SIDE_NAMES, type Language} from '@wristpoint/domain';

import spanishXml from '../../wear/app/src/main/res/values-es/strings.xml?raw';
import englishXml from '../../wear/app/src/main/res/values/strings.xml?raw';

/** Matches a positional format specifier such as `%1$s`. */
const SPECIFIER_PATTERN = /%(\d)\$[sd]/g;

export interface WatchStrings {
  getString(name: string, ...formatArguments: (string | number)[]): string;
  /** Translates a stored default name, and returns any other name unchanged. */
  getNameLabel(sideName: string): string;
}

export const WATCH_STRINGS: Record<Language, WatchStrings> = {
  en: parseStrings(englishXml),
  es: parseStrings(spanishXml),
};

function parseStrings(xml: string): WatchStrings {
  const resources = new DOMParser().parseFromString(xml, 'text/xml');

  function getString(
    name: string,
    ...formatArguments: (string | number)[]
  ): string {
    const template = resources.querySelector(
      `string[name="${name}"]`,
    )?.textContent;
    if (!template) {
      throw new Error(`strings.xml has no string with name "${name}"`);
    }
    return template.replace(SPECIFIER_PATTERN, (_specifier, position: string) =>
      String(formatArguments[Number(position) - 1]),
    );
  }

  function getNameLabel(sideName: string): string {
    switch (sideName) {
      case DEFAULT_SIDE_NAMES.A:
        return getString('default_name_a');
      case DEFAULT_SIDE_NAMES.B:
        return getString('default_name_b');
      default:
        return sideName;
    }
  }

  return {getString, getNameLabel};
}
