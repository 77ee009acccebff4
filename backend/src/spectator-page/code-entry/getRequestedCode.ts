import {sanitizeTypedCode} from '@wristpoint/domain';
import {CODE_ENTRY_PATH, CODE_PARAMETER_NAME} from '../paths';

const PERCENT_ESCAPE_PATTERN = /%[0-9a-f]{2}/gi;

/** Returns the code of `/s/<code>` or `/s?code=<code>`, or an empty string for `/s`. */
export function getRequestedCode(url: URL): string {
  const pathCode = url.pathname
    .slice(CODE_ENTRY_PATH.length)
    .replace(PERCENT_ESCAPE_PATTERN, '');
  return sanitizeTypedCode(
    url.searchParams.get(CODE_PARAMETER_NAME) ?? pathCode,
  );
}
