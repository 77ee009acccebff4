import {Router} from 'express';
import type {SessionLookup} from './createSessionLookup';
import {createSpectatorView} from './createSpectatorView';
import type {ViewerRegistry} from './createViewerRegistry';
import {openEventStream} from './eventStream';

interface Dependencies {
  lookUpSession: SessionLookup;
  viewerRegistry: ViewerRegistry;
}

/** The routes that spectators call, with no account. */
export function createViewerRouter({
  lookUpSession,
  viewerRegistry,
}: Dependencies): Router {
  const router = Router();

  router.get('/spectator/:code', async (request, response) => {
    const session = await lookUpSession(request);
    response.json(createSpectatorView(session));
  });

  router.get('/spectator/:code/events', async (request, response) => {
    const {code} = await lookUpSession(request);
    if (response.closed) {
      // The viewer disconnected during the look-up, so `close` will not fire again.
      return;
    }
    const stream = openEventStream(response);
    const removeViewer = viewerRegistry.addViewer(code, stream);
    response.once('close', removeViewer);
  });

  return router;
}
