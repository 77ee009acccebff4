import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import express from 'express';
import {createApp} from '../../backend/src/createApp';
import {startHttpServer} from '../../backend/src/http/startHttpServer';
import {createLogger} from '../../backend/src/logging';
import type {Mail} from '../../backend/src/mail/Mailer';
import {createDevRouter} from './createDevRouter';
import {createFakePurchaseVerifier} from './createFakePurchaseVerifier';
import {createLazyAssetBuilder} from './createLazyAssetBuilder';
import {createMailbox} from './createMailbox';
import {openDataStore} from './openDataStore';

interface DevBackendOptions {
  /** 0 selects a free port. */
  port: number;
  /** Without it, data is kept in memory. */
  databaseUrl?: string;
  onMail?: (mail: Mail) => void;
}

export interface DevBackend {
  url: string;
  stopBackend(): Promise<void>;
}

/** Runs the real routes on loopback, with stand-ins for SMTP and Google Play. */
export async function startDevBackend({
  port,
  databaseUrl,
  onMail,
}: DevBackendOptions): Promise<DevBackend> {
  const logger = createLogger('error');
  const mailbox = createMailbox(onMail);
  const dataStore = await openDataStore(databaseUrl, logger);
  const assetsDirectory = await mkdtemp(
    path.join(tmpdir(), 'wristpoint-assets-'),
  );
  const httpServer = await startHttpServer('127.0.0.1', port);

  const app = createApp(
    {
      dataStore,
      mailer: mailbox,
      purchaseVerifier: createFakePurchaseVerifier(),
      logger,
    },
    {
      publicUrl: httpServer.url,
      assetsDirectory,
      trustedProxyCount: 0,
      androidCertFingerprints: [],
    },
  );
  httpServer.server.on(
    'request',
    express()
      .use(createDevRouter(mailbox, dataStore))
      .use('/assets', createLazyAssetBuilder(assetsDirectory))
      .use(app.handleRequest),
  );

  return {
    url: httpServer.url,
    async stopBackend() {
      app.stopStreamsAndTimers();
      await httpServer.closeServer();
      await dataStore.closeConnections();
      await rm(assetsDirectory, {recursive: true, force: true});
    },
  };
}
