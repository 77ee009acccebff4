import type {TestRuntime} from '../../../testing/testRuntime';
import {restoreBackup} from '../restoreBackup';
import {stubPickedDocument} from './stubPickedDocument';

/** Restores a file that contains `text`, and waits for the effects. */
export async function restoreText(runtime: TestRuntime, text: string) {
  stubPickedDocument(runtime.services, text);
  const result = await runtime.store.dispatch(restoreBackup());
  await runtime.waitUntilIdle();
  return result;
}
