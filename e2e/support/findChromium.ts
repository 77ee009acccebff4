import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the executable at CHROMIUM_PATH, or the first one on PATH when that is not set. */
export function findChromium(): string | undefined {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  return candidatePaths.find(candidatePath => existsSync(candidatePath));
}
