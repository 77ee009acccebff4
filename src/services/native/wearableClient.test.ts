import {createWearableClient} from './wearableClient';

function createTestClient() {
  const watchModule = {
    isApiAvailable: jest.fn().mockResolvedValue(true),
    getNodeCounts: jest.fn(),
    listDataItems: jest.fn(),
    putDataItem: jest.fn(),
    deleteDataItem: jest.fn(),
    onNodesChanged: jest.fn(),
  };
  const messageEvents = {addListener: jest.fn(), on: jest.fn()};
  const client = createWearableClient(watchModule, messageEvents);
  return {client, watchModule, messageEvents};
}

describe('getConnectionState', () => {
  it.each([
    ['connected', 1, 1, 1],
    ['disconnected', 0, 1, 0],
    ['disconnected', 1, 1, 0],
    ['app_missing', 1, 0, 0],
    ['not_paired', 0, 0, 0],
  ])(
    'returns %s for %i connected, %i installed and %i reachable installed nodes',
    async (
      expected,
      connectedCount,
      installedCount,
      reachableInstalledCount,
    ) => {
      const {client, watchModule} = createTestClient();
      watchModule.getNodeCounts.mockResolvedValue({
        connectedCount,
        installedCount,
        reachableInstalledCount,
      });

      expect(await client.getConnectionState()).toBe(expected);
    },
  );

  it('returns api_unavailable on a phone without the Wear API', async () => {
    const {client, watchModule} = createTestClient();
    watchModule.isApiAvailable.mockResolvedValue(false);

    expect(await client.getConnectionState()).toBe('api_unavailable');
  });
});

describe('addMessageListener', () => {
  it.each([
    [
      'passes on a string payload',
      {event: 'message', payload: '{"seq":1}'},
      [['{"seq":1}']],
    ],
    ['ignores a message without a payload', {event: 'message'}, []],
  ])('%s', (_title, message, expectedCalls) => {
    const {client, messageEvents} = createTestClient();
    const listener = jest.fn();
    client.addMessageListener(listener);
    const [, emitMessage] = messageEvents.addListener.mock.lastCall;

    emitMessage(message);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

describe('listDataItems', () => {
  it('omits the settings item that the phone wrote', async () => {
    const {client, watchModule} = createTestClient();
    watchModule.listDataItems.mockResolvedValue([
      {path: '/live'},
      {path: '/settings'},
      {path: '/match/match-1/7'},
    ]);

    expect(await client.listDataItems()).toEqual([
      {path: '/live'},
      {path: '/match/match-1/7'},
    ]);
  });
});
