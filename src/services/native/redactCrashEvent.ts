import type {Event} from '@bugsnag/react-native';

/** Each pattern's first group is kept, and the rest of its match is redacted. */
const SENSITIVE_PATTERNS = [
  // Drizzle appends the bound values, such as names and notes, to a failed query.
  /(\nparams: )[\s\S]*/g,
  /(\/(?:s|spectator)\/)[\w-]+/g,
  /(Bearer )\S+/g,
  // An email address.
  /(^|\s)\S+@\S+/g,
];

/** The metadata sections in which Bugsnag serializes a thrown value that is not an Error. */
const THROWN_VALUE_SECTIONS = [
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

/** Removes the user data that libraries put in their errors. */
export function redactCrashEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = redactMessage(error.errorMessage);
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}

function redactMessage(message: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '$1[REDACTED]'),
    message,
  );
}
