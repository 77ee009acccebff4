// Writes the files that the Kotlin tests in ./kotlin read. Run by .ci/test-wear-core.
import {appendFileSync, writeFileSync} from 'node:fs';

import {DEFAULT_FORMATS} from '@wristpoint/domain';
import {newMatchArbitrary} from '@wristpoint/domain/testing/arbitraries';
import fc from 'fast-check';

import {createWatchSettings} from '../../src/features/watch-sync/createWatchSettings';
import {getParityFilePath} from './parityFiles';
import {playRandomMatch} from './playRandomMatch';

const MATCH_COUNT = 10_000;

function writeRandomMatches(): void {
  const filePath = getParityFilePath('random-matches.jsonl');
  const newMatches = fc.sample(newMatchArbitrary, {
    numRuns: MATCH_COUNT,
    seed: 1,
    unbiased: true,
  });
  newMatches.forEach((match, seed) => {
    const line = `${JSON.stringify(playRandomMatch(match, seed))}\n`;
    appendFileSync(filePath, line);
  });
}

function writeSettings(): void {
  const settings = createWatchSettings(
    {
      language: 'es',
      isHapticsEnabled: false,
      defaultFormats: {
        tennis: DEFAULT_FORMATS.tennis,
        padel: {...DEFAULT_FORMATS.padel, finalSet: 'super10'},
      },
    },
    ['Iñaki 🎾', 'Maximiliano Fernández'],
  );
  writeFileSync(getParityFilePath('settings.json'), JSON.stringify(settings));
}

writeRandomMatches();
writeSettings();
