import path from 'node:path';

import type {InlineConfig} from 'vite';

interface PreviewServerOptions {
  port: number;
  backendUrl: string;
  /**
   * Serves one development build in place of the source modules. Its pages load faster,
   * and neither an edit nor the dependency optimizer reloads them.
   */
  isBundled: boolean;
}

export async function startPreviewServer({
  port,
  backendUrl,
  isBundled,
}: PreviewServerOptions): Promise<void> {
  const vite = await import('vite');
  // One directory per port, so that concurrent servers do not overwrite each other's files.
  const cacheDirectory = path.join(__dirname, `../node_modules/.vite/${port}`);
  const address = {host: '127.0.0.1', port, strictPort: true};
  const config: InlineConfig = {
    configFile: path.join(__dirname, 'vite.config.mts'),
    mode: 'development',
    cacheDir: cacheDirectory,
    define: {'import.meta.env.BACKEND_URL': JSON.stringify(backendUrl)},
    build: {outDir: path.join(cacheDirectory, 'bundle'), emptyOutDir: true},
    server: address,
    preview: address,
  };

  if (isBundled) {
    // A production build would omit React's warnings.
    process.env.NODE_ENV = 'development';
    await vite.build(config);
    await vite.preview(config);
  } else {
    const server = await vite.createServer(config);
    await server.listen();
  }
}
