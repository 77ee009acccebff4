import {type Language, LANGUAGES} from '@wristpoint/domain';
import type {Request} from 'express';

/** Returns the best match for `Accept-Language`, or English. */
export function getRequestLanguage(request: Request): Language {
  const acceptedLanguage = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find(language => language === acceptedLanguage) ?? 'en';
}
