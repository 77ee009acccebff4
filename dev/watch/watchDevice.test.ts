import {undoLastAction} from '@wristpoint/domain';

import type {DeviceStorage} from '../common/deviceStorage';
import {playSampleMatch} from '../scenarios/sampleMatch';
import {createFakeWearableClient} from '../services/fakeWearableClient';
import {createWatchDevice} from './watchDevice';

function createInMemoryStorage(): DeviceStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: key => valuesByKey.get(key) ?? null,
    setItem: (key, value) => valuesByKey.set(key, value),
    removeItem: key => valuesByKey.delete(key),
    removeAllItems: () => valuesByKey.clear(),
  };
}

/** Starts a watch whose match has just finished. */
function startWatchWithResult() {
  jest.useFakeTimers();
  const storage = createInMemoryStorage();
  const dataLayer = createFakeWearableClient();
  const watch = createWatchDevice(storage, dataLayer);
  const result = playSampleMatch(
    {sets: '6-0 6-0'},
    {matchId: 'match-1', lastPointAtMs: Date.now()},
  );
  watch.replaceMatch({...result, seq: 49});
  return {watch, storage};
}

/** Returns the paths of the data items that a watch on `storage` sends when it starts. */
async function listResentPaths(storage: DeviceStorage) {
  const dataLayer = createFakeWearableClient();
  createWatchDevice(storage, dataLayer);
  const items = await dataLayer.listDataItems();
  return items.map(item => item.path);
}

it('does not resend a result that the phone acknowledged', async () => {
  const {watch, storage} = startWatchWithResult();

  watch.acknowledgeDataItem('wear://watch/match/match-1/49');

  expect(await listResentPaths(storage)).toEqual([]);
});

it('resends a result when the phone acknowledged only an earlier seq', async () => {
  const {watch, storage} = startWatchWithResult();

  watch.acknowledgeDataItem('wear://watch/match/match-1/47');

  expect(await listResentPaths(storage)).toContain('/match/match-1/49');
});

it('resends a reopened match without its result', async () => {
  const {watch, storage} = startWatchWithResult();

  watch.updateMatch(undoLastAction);

  expect(await listResentPaths(storage)).toEqual(['/live']);
});
