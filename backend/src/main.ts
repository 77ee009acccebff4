import {createApp} from './createApp';
import {connectPostgresDataStore} from './database/connectPostgresDataStore';
import {createPlayClient} from './entitlement/createPlayClient';
import {createPlayPurchaseVerifier} from './entitlement/createPlayPurchaseVerifier';
import {startHttpServer} from './http/startHttpServer';
import {createLogger} from './logging';
import {createSmtpMailer} from './mail/createSmtpMailer';
import {parseConfig} from './parseConfig';
import {ASSETS_DIRECTORY} from './paths';

const SHUTDOWN_GRACE_PERIOD_MS = 5000;

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
  const purchaseVerifier = createPlayPurchaseVerifier(
    createPlayClient(config.GOOGLE_APPLICATION_CREDENTIALS),
  );
  const dataStore = await connectPostgresDataStore(config.DATABASE_URL, logger);
  const app = createApp(
    {dataStore, mailer, purchaseVerifier, logger},
    {
      publicUrl: config.PUBLIC_URL,
      assetsDirectory: ASSETS_DIRECTORY,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      androidCertFingerprints: config.ANDROID_CERT_FINGERPRINTS,
    },
  );
  const httpServer = await startHttpServer(config.HOST, config.PORT);
  httpServer.server.on('request', app.handleRequest);
  logger.info(`Listening on ${httpServer.url}`);

  const signal = await waitForShutdownSignal();
  logger.info(`Received ${signal}, shutting down`);
  app.stopStreamsAndTimers();
  await httpServer.closeServer(SHUTDOWN_GRACE_PERIOD_MS);
  await dataStore.closeConnections();
}

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
