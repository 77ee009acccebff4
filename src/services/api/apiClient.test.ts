// Covers the handling of arbitrary responses. The feature tests call the real routes.
import {once} from 'node:events';
import {createServer} from 'node:http';

import axios from 'axios';

import {createApiClient} from './apiClient';

const reportError = jest.fn();

let server;
let api;

beforeEach(async () => {
  reportError.mockClear();
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const services = {
    config: {backendUrl: `http://127.0.0.1:${server.address().port}`},
    httpClient: axios.create({adapter: 'fetch'}),
    crashReporter: {reportError},
  };
  api = createApiClient(services, 'en', null);
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function setResponse(status, headers = {}, body = '') {
  server.on('request', (_request, response) =>
    response.writeHead(status, headers).end(body),
  );
}

it.each([
  [400, 'unexpected'],
  [401, 'unauthorized'],
  [403, 'premium_required'],
  [404, 'not_found'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('maps status %i to %s', async (status, expectedKind) => {
  setResponse(status);

  expect(await api.getSpectatorView('K7MQ4X')).toEqual({kind: expectedKind});
});

it.each([
  [{'Retry-After': '90'}, 90_000],
  [{'Retry-After': 'invalid'}, 60_000],
  [{}, 60_000],
])(
  'reads a 429 with headers %j as a delay of %i ms',
  async (headers, retryAfterMs) => {
    setResponse(429, headers);

    expect(await api.getSpectatorView('K7MQ4X')).toEqual({
      kind: 'rate_limited',
      retryAfterMs,
    });
  },
);

it.each(['<html>Log in to Wi-Fi</html>', '{"code":"K7MQ4X"}'])(
  'rejects the response body %s',
  async body => {
    setResponse(200, {}, body);

    expect(await api.getSpectatorView('K7MQ4X')).toEqual({kind: 'unexpected'});
  },
);

it('reports an unexpected response without the spectator code', async () => {
  setResponse(400);

  await api.getSpectatorView('K7MQ4X');

  expect(reportError).toHaveBeenCalledWith(
    new Error('unexpected response to GET /spectator: status 400'),
  );
});

it('times out after 10 seconds', async () => {
  const result = api.getSpectatorView('K7MQ4X');
  await once(server, 'request');

  jest.advanceTimersByTime(10_000);

  expect(await result).toEqual({kind: 'unreachable'});
});
