import {test as baseTest, expect} from '@playwright/test';

import {INJECTED_FAULT_MESSAGE} from '../../dev/phone/faults';

interface Fixtures {
  /** Declares an expected console error, such as Chromium's line for a 404 response. */
  allowConsoleError: (pattern: RegExp) => void;
}

/** Fails any test in which a page logs a console error or throws an uncaught error. */
export const test = baseTest.extend<Fixtures>({
  allowConsoleError: [
    async ({context}, runTest) => {
      const allowedPatterns = [new RegExp(INJECTED_FAULT_MESSAGE)];
      const errors: string[] = [];
      context.on('weberror', event => errors.push(String(event.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });

      await runTest(pattern => allowedPatterns.push(pattern));

      const unexpectedErrors = errors.filter(
        error => !allowedPatterns.some(pattern => pattern.test(error)),
      );
      expect(unexpectedErrors, 'browser errors').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
