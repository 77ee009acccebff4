import type {Request, RequestHandler, Response} from 'express';
import {
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
} from 'pino';
import {pinoHttp} from 'pino-http';

interface SerializedError {
  type: string;
  code?: unknown;
  status?: unknown;
  stackFrames?: string[];
  cause?: SerializedError;
}

const STACK_FRAME_PATTERN = /(?<=^ {4})at .+/gm;

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}

/** Logs each request by its route pattern, because URLs contain spectator codes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: (request: Request) => ({method: request.method}),
      res: (response: Response) => ({
        route: response.req.route?.path,
        statusCode: response.statusCode,
      }),
    },
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
  });
}

/** Omits `message`, in which database, SMTP and Google errors quote emails and tokens. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stackFrames: error.stack?.match(STACK_FRAME_PATTERN) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
