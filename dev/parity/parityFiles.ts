import {join} from 'node:path';

/** Returns the path of a file that the TypeScript and Kotlin checks exchange. */
export function getParityFilePath(fileName: string): string {
  const directory = process.env.PARITY_DIRECTORY;
  if (directory === undefined) {
    throw new Error('PARITY_DIRECTORY is not set; run .ci/test-wear-core');
  }
  return join(directory, fileName);
}
