import {mkdtemp, readdir, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {buildSpectatorAssets} from './buildSpectatorAssets';

describe('buildSpectatorAssets', () => {
  let outputDirectory: string;

  function readAsset(fileName: string) {
    return readFile(path.join(outputDirectory, fileName), 'utf8');
  }

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'spectator-assets-'));
    await buildSpectatorAssets(outputDirectory);
  });

  afterAll(() => rm(outputDirectory, {recursive: true}));

  it('writes the files that the pages link to', async () => {
    const fileNames = await readdir(outputDirectory);

    expect(fileNames.sort()).toEqual([
      'client.js',
      'court.svg',
      'fonts',
      'link-preview.png',
      'logo.svg',
      'net.svg',
      'page.css',
    ]);
  });

  it('keeps the script under 30 KB gzipped', async () => {
    const script = await readAsset('client.js');

    expect(gzipSync(script).byteLength).toBeLessThan(30_000);
  });

  it('leaves zod out of the script', async () => {
    const script = await readAsset('client.js');

    expect(script).not.toMatch(/zod/i);
  });

  it('loads every font from the output directory', async () => {
    const stylesheet = await readAsset('page.css');

    const fontDirectories = Array.from(
      stylesheet.matchAll(/url\("?([^")]+)/g),
      ([, url]) => path.posix.dirname(url),
    );

    expect(new Set(fontDirectories)).toEqual(new Set(['./fonts']));
  });
});
