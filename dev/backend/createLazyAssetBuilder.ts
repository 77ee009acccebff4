import type {RequestHandler} from 'express';

/** Builds the page assets on the first request, so that API tests never load esbuild. */
export function createLazyAssetBuilder(
  outputDirectory: string,
): RequestHandler {
  let build: Promise<void> | undefined;

  return async (_request, _response, next) => {
    const {buildSpectatorAssets} =
      await import('../../backend/src/spectator-page/buildSpectatorAssets');
    build ??= buildSpectatorAssets(outputDirectory);
    await build;
    next();
  };
}
