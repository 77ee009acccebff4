import supertest from 'supertest';
import {createMailbox} from '../../../dev/backend/createMailbox';
import {createApp} from '../createApp';
import {startHttpServer} from '../http/startHttpServer';
import {createLogger} from '../logging';
import {ASSETS_DIRECTORY} from '../paths';
import {connectViewer} from './connectViewer';
import type {TestDatabase} from './createTestDatabase';

export type TestInstance = Awaited<ReturnType<typeof startTestInstance>>;

/** Starts one backend instance on loopback. Its store accepts every purchase token by default. */
export async function startTestInstance(
  database: TestDatabase,
  {port = 0, trustedProxyCount = 1} = {},
) {
  const logLines: string[] = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  const mailbox = createMailbox();
  const verifyPurchase = jest.fn().mockResolvedValue({status: 'purchased'});
  const dataStore = await database.openDataStore(logger);
  const app = createApp(
    {dataStore, mailer: mailbox, purchaseVerifier: {verifyPurchase}, logger},
    {
      publicUrl: 'https://scores.example.com',
      assetsDirectory: ASSETS_DIRECTORY,
      trustedProxyCount,
      androidCertFingerprints: ['AB:CD'],
    },
  );
  const httpServer = await startHttpServer('127.0.0.1', port);
  httpServer.server.on('request', app.handleRequest);
  const viewers: {closeStream(): void}[] = [];

  return {
    url: httpServer.url,
    /** Sends requests with no bearer token. */
    client: supertest(httpServer.url),
    dataStore,
    mailbox,
    verifyPurchase,
    logLines,
    /** Connects a viewer and waits for its first event. */
    async followMatch(code: string) {
      const viewer = connectViewer(
        `${httpServer.url}/spectator/${code}/events`,
      );
      viewers.push(viewer);
      return {...viewer, firstEvent: await viewer.readEvent()};
    },
    closeViewers: () => viewers.forEach(viewer => viewer.closeStream()),
    async stopInstance() {
      app.stopStreamsAndTimers();
      await httpServer.closeServer();
      await dataStore.closeConnections();
    },
  };
}
