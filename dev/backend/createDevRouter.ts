import cors from 'cors';
import {Router} from 'express';
import type {DataStore} from '../../backend/src/DataStore';
import {SPECTATOR_SESSION_LIFETIME_MS} from '../../backend/src/spectator/createSharingService';
import type {Mailbox} from './createMailbox';

const LOOPBACK_ORIGIN_PATTERN =
  /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Adds the routes of the dev controls, and CORS for the preview, which has another origin. */
export function createDevRouter(
  mailbox: Mailbox,
  dataStore: DataStore,
): Router {
  const router = Router();

  router.use(
    cors({origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: ['Retry-After']}),
  );

  router.get('/dev/mailbox', (_request, response) => {
    response.json(mailbox.mails.map(({to, text}) => ({to, text})));
  });

  router.post('/dev/expire-codes', async (_request, response) => {
    await dataStore.spectatorSessions.deleteExpiredSessions(
      new Date(Date.now() + SPECTATOR_SESSION_LIFETIME_MS),
    );
    response.sendStatus(204);
  });

  return router;
}
