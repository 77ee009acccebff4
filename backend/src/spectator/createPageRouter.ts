import {
  type ApiErrorCode,
  getSpectatorPagePath,
  isSpectatorCode,
  normalizeSpectatorCode,
} from '@wristpoint/domain';
import {type NextFunction, type Request, type Response, Router} from 'express';
import {prepareErrorResponse} from '../http/errorHandlers';
import {getRequestLanguage} from '../http/getRequestLanguage';
import {renderSpectatorPage, type SpectatorPage} from '../spectator-page';
import {CodeNotFoundError} from './CodeNotFoundError';
import type {SessionLookup} from './createSessionLookup';
import {createSpectatorView} from './createSpectatorView';

interface Dependencies {
  lookUpSession: SessionLookup;
  publicUrl: string;
}

/** The HTML routes. Their errors are pages too. */
export function createPageRouter({
  lookUpSession,
  publicUrl,
}: Dependencies): Router {
  const router = Router();

  function sendPage(
    request: Request,
    response: Response,
    page: SpectatorPage,
  ): void {
    const language = getRequestLanguage(request);
    response
      .vary('Accept-Language')
      .set('X-Robots-Tag', 'noindex')
      .send(renderSpectatorPage({page, language, publicUrl}));
  }

  router.get('/', (request, response) => {
    sendPage(request, response, {kind: 'codeEntry'});
  });

  router.get('/s', (request, response) => {
    const typedCode = request.query.code;
    const code =
      typeof typedCode === 'string' ? normalizeSpectatorCode(typedCode) : '';
    if (code === '') {
      response.redirect('/');
      return;
    }
    if (!isSpectatorCode(code)) {
      throw new CodeNotFoundError();
    }
    response.redirect(getSpectatorPagePath(code));
  });

  router.get('/s/:code', async (request, response) => {
    const session = await lookUpSession(request);
    const view = createSpectatorView(session);
    sendPage(request, response, {kind: 'match', view});
  });

  router.use(
    (
      error: unknown,
      request: Request,
      response: Response,
      next: NextFunction,
    ) => {
      if (response.headersSent) {
        next(error);
        return;
      }
      const {code} = prepareErrorResponse(response, error);
      sendPage(request, response, getErrorPage(code));
    },
  );

  return router;
}

function getErrorPage(errorCode: ApiErrorCode): SpectatorPage {
  switch (errorCode) {
    case 'invalid_request':
    case 'not_found':
      return {kind: 'notFound'};
    case 'rate_limited':
      return {kind: 'rateLimited'};
    default:
      return {kind: 'unavailable'};
  }
}
