import {type MatchRecord, PUBLISH_INTERVAL_MS} from '@wristpoint/domain';

import type {ApiThunk} from '../account/callApi';
import type {FeatureContext} from '../store/storeTypes';
import {planShareStep, type ShareStep} from './planShareStep';
import {getRetryDelayMs} from './retries';
import {deleteShare, publishMatch, renameShare} from './shareRequests';
import {selectShares, shareRemoved, shareUpdated} from './sharingSlice';

export interface SharePublisher {
  /** Brings the backend up to date with the stored match, one request at a time. */
  requestSync(): void;
}

/**
 * A sync is a background task, so a headless task outlasts it and its publish interval.
 * A scheduled retry is not, so a headless task ends while the phone is offline.
 */
export function createSharePublisher(
  {store, backgroundTasks}: FeatureContext,
  code: string,
): SharePublisher {
  let isSyncing = false;
  let isSyncRequested = false;
  let retryCount = 0;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  /** Resolves when the next state may be sent. Null when it may be sent at once. */
  let publishInterval: Promise<void> | null = null;

  function requestSync(): void {
    isSyncRequested = true;
    if (!isSyncing) {
      backgroundTasks.trackTask(runSync());
    }
  }

  async function runSync(): Promise<void> {
    isSyncing = true;
    try {
      while (isSyncRequested) {
        isSyncRequested = false;
        clearTimeout(syncTimer);
        const share = selectShares(store.getState()).find(
          candidate => candidate.code === code,
        );
        if (share) {
          await runStep(await store.dispatch(planShareStep(share)));
        }
      }
    } finally {
      isSyncing = false;
    }
  }

  async function runStep(step: ShareStep): Promise<void> {
    switch (step.kind) {
      case 'publish':
        await publishThrottled(step.match);
        break;
      case 'rename':
        await sendRequest(renameShare(code, step.match, step.names));
        break;
      case 'delete':
        await sendRequest(deleteShare(code));
        break;
      case 'finish':
        store.dispatch(shareUpdated({code, changes: {isFinished: true}}));
        requestSync();
        break;
      case 'expire':
        store.dispatch(shareRemoved({code}));
        break;
      case 'wait':
        syncTimer = setTimeout(requestSync, step.untilMs - Date.now());
        break;
    }
  }

  async function publishThrottled(match: MatchRecord): Promise<void> {
    if (publishInterval !== null) {
      await publishInterval;
      // `match` can be out of date by now, so the next step reads it again.
      requestSync();
      return;
    }
    publishInterval = new Promise(resolve => {
      setTimeout(() => {
        publishInterval = null;
        resolve();
      }, PUBLISH_INTERVAL_MS);
    });
    await sendRequest(publishMatch(code, match));
  }

  async function sendRequest(request: ApiThunk): Promise<void> {
    const result = await store.dispatch(request);
    store.dispatch(
      shareUpdated({code, changes: {isRetrying: result.kind !== 'ok'}}),
    );
    if (result.kind === 'ok') {
      retryCount = 0;
      requestSync();
      return;
    }
    syncTimer = setTimeout(requestSync, getRetryDelayMs(result, retryCount));
    retryCount += 1;
  }

  return {requestSync};
}
