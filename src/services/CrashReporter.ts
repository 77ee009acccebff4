export interface CrashReporter {
  /** Reports a handled error. Its message must contain no name, note, email or token. */
  reportError(error: unknown): void;
}
