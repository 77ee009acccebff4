// Bundles the server with its dependencies, so that it runs without node_modules.
import {rm} from 'node:fs/promises';
import {build} from 'esbuild';
import {ASSETS_DIRECTORY, OUTPUT_DIRECTORY} from './src/paths';
import {buildSpectatorAssets} from './src/spectator-page/buildSpectatorAssets';

async function bundleBackend(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await buildSpectatorAssets(ASSETS_DIRECTORY);
  await build({
    absWorkingDir: __dirname,
    entryPoints: ['src/main.ts'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
  });
}

void bundleBackend();
