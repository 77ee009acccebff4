export const CODE_ENTRY_PATH = '/s';
export const CODE_PARAMETER_NAME = 'code';

/** Returns the URL path of a file that `buildSpectatorAssets` writes. */
export function getAssetPath(fileName: string): string {
  return `/assets/${fileName}`;
}
