import path from 'node:path';
import {build} from 'esbuild';

/** Writes the page's script, stylesheet, fonts and images, to be served at `/assets/`. */
export async function buildSpectatorAssets(
  outputDirectory: string,
): Promise<void> {
  await build({
    absWorkingDir: __dirname,
    entryPoints: [
      'client.tsx',
      'styles/page.css',
      'images/*',
      '../../../src/assets/logo.svg',
    ],
    outdir: path.resolve(outputDirectory),
    entryNames: '[name]',
    assetNames: 'fonts/[name]-[hash]',
    loader: {'.png': 'copy', '.svg': 'copy', '.woff': 'file', '.woff2': 'file'},
    // TV browsers are several years behind phone browsers.
    target: ['chrome87', 'firefox98', 'safari15.4'],
    bundle: true,
    minify: true,
  });
}
