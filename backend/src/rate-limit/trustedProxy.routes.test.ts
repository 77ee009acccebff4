import {countStatuses, startTestBackend, type TestBackend} from '../testing';

let backend: TestBackend;

afterEach(() => backend.stopBackend());

it.each([
  {trustedProxyCount: 0, proxySuffix: ''},
  {trustedProxyCount: 1, proxySuffix: ', 198.51.100.1'},
])(
  'ignores a client-supplied X-Forwarded-For entry behind $trustedProxyCount proxies',
  async ({trustedProxyCount, proxySuffix}) => {
    backend = await startTestBackend({trustedProxyCount});

    const statusCounts = await countStatuses(31, index =>
      backend.client
        .get('/spectator/ZZZZZZ')
        .set('X-Forwarded-For', `192.0.2.${index}${proxySuffix}`),
    );

    expect(statusCounts).toEqual({404: 30, 429: 1});
  },
);
