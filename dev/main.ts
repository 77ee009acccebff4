// Entry point of `npm run dev`: starts the dev backend and the preview on loopback.
import {parseArgs} from 'node:util';

import {startDevBackend} from './backend/startDevBackend';
import {readPort} from './readPort';
import {startPreviewServer} from './startPreviewServer';

const DEFAULT_PREVIEW_PORT = 5173;
const DEFAULT_BACKEND_PORT = 3000;

async function startServers(): Promise<void> {
  const {values} = parseArgs({
    options: {bundled: {type: 'boolean', default: false}},
  });
  const previewPort = readPort('PREVIEW_PORT', DEFAULT_PREVIEW_PORT);
  const backendPort = readPort('BACKEND_PORT', DEFAULT_BACKEND_PORT);

  const backend = await startDevBackend({
    port: backendPort,
    databaseUrl: process.env.DATABASE_URL,
    onMail: ({to, subject}) => console.log(`Mail to ${to}: ${subject}`),
  }).catch((error: Error) => {
    throw new Error(
      `Cannot start the backend on BACKEND_PORT=${backendPort}: ${error.message}`,
    );
  });
  process.once('SIGINT', () =>
    backend.stopBackend().finally(() => process.exit()),
  );

  await startPreviewServer({
    port: previewPort,
    backendUrl: backend.url,
    isBundled: values.bundled,
  }).catch((error: Error) => {
    throw new Error(
      `Cannot start the preview on PREVIEW_PORT=${previewPort}: ${error.message}`,
    );
  });

  console.log(`Wristpoint preview: http://127.0.0.1:${previewPort}`);
  console.log(`Dev backend:        ${backend.url}`);
}

startServers().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
