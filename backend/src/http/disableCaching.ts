import type {NextFunction, Request, Response} from 'express';

export function disableCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.set('Cache-Control', 'no-store');
  next();
}
