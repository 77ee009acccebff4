import {
  createMatchRecord,
  isOutboxItemPath,
  type MatchRecord,
  parseWatchSnapshot,
} from '@wristpoint/domain';

import type {AppThunk} from '../store/storeTypes';
import {saveWatchMatches} from './saveWatchMatches';
import {payloadRejected, selectHasRejection} from './watchSyncSlice';

export function importWatchMessage(payload: string): AppThunk {
  return async dispatch => {
    const record = dispatch(parsePayload(payload));
    if (record !== null) {
      await dispatch(saveWatchMatches([record]));
    }
  };
}

/**
 * Stores every data item that the watch wrote. Deleting an outbox item acknowledges it,
 * so that happens only after the commit, and never for a rejected item.
 */
export function importWatchDataItems(): AppThunk {
  return async (dispatch, _getState, {services: {wearableClient}}) => {
    const items = await wearableClient.listDataItems();
    const acceptedItems = items.flatMap(item => {
      const record = dispatch(parsePayload(item.payload));
      return record === null ? [] : [{...item, record}];
    });

    await dispatch(saveWatchMatches(acceptedItems.map(item => item.record)));

    for (const item of acceptedItems) {
      if (isOutboxItemPath(item.path)) {
        await wearableClient.deleteDataItem(item.uri);
      }
    }
  };
}

/** Returns null for a rejected payload. Every import reads it again, so each reason is reported once. */
function parsePayload(payload: string): AppThunk<MatchRecord | null> {
  return (dispatch, getState, {services}) => {
    const result = parseWatchSnapshot(payload);
    if (result.kind === 'accepted') {
      return createMatchRecord(result.snapshot, 'watch');
    }
    if (!selectHasRejection(getState(), result.reason)) {
      dispatch(payloadRejected(result.reason));
      services.crashReporter.reportError(
        new Error(`watch payload rejected: ${result.detail}`),
      );
    }
    return null;
  };
}
