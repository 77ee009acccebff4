import {Router} from 'express';
import type {DataStore} from '../DataStore';
import {ApiError} from './ApiError';

export function createHealthRouter(dataStore: DataStore): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await dataStore.checkConnection();
    } catch (cause) {
      throw new ApiError('service_unavailable', 'Database is unreachable', {
        cause,
      });
    }
    response.json({status: 'ok'});
  });
}
