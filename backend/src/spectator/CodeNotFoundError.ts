import {ApiError} from '../http/ApiError';

export class CodeNotFoundError extends ApiError {
  constructor() {
    super('not_found', 'Spectator code is unknown or expired');
  }
}
