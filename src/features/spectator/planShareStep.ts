import {
  isFinishedStatus,
  isNewerRevision,
  type MatchRecord,
  REOPEN_WINDOW_MS,
  type SideNames,
} from '@wristpoint/domain';
import {shallowEqual} from 'react-redux';

import {findMatch} from '../../data/sqlite/matchRepository';
import {selectIsSignedIn} from '../account/accountSlice';
import type {AppThunk} from '../store/storeTypes';
import {selectSharedNames} from './selectSharedNames';
import type {Share} from './sharingSlice';

export type ShareStep =
  | {kind: 'publish'; match: MatchRecord}
  | {kind: 'rename'; match: MatchRecord; names: SideNames}
  /** Deletes the session, so that its code is 404. */
  | {kind: 'delete'}
  /** Ends publishing. The phone keeps the share, so that the user can still stop it. */
  | {kind: 'finish'}
  | {kind: 'expire'}
  | {kind: 'wait'; untilMs: number};

/** Compares `share` with the stored match, and returns the publisher's next step. */
export function planShareStep(share: Share): AppThunk<Promise<ShareStep>> {
  return async (_dispatch, getState, {database}) => {
    if (Date.now() >= share.expiresAtMs) {
      return {kind: 'expire'};
    }
    if (!selectIsSignedIn(getState())) {
      return {kind: 'wait', untilMs: share.expiresAtMs};
    }

    if (share.isStopRequested) {
      return {kind: 'delete'};
    }

    // A discarded match has no row.
    const match = await findMatch(database, share.matchId);
    if (match === null || match.deleted) {
      return {kind: 'delete'};
    }
    const {publishedRevision} = share;
    if (
      publishedRevision === null ||
      isNewerRevision(match, publishedRevision)
    ) {
      return {kind: 'publish', match};
    }
    const names = selectSharedNames(getState(), match);
    if (!shallowEqual(names, share.names)) {
      return {kind: 'rename', match, names};
    }
    if (share.isFinished || !isFinishedStatus(match.status)) {
      return {kind: 'wait', untilMs: share.expiresAtMs};
    }

    // Measured from the delivery, because the watch's clock can differ from the phone's.
    const finishAtMs = publishedRevision.publishedAtMs + REOPEN_WINDOW_MS;
    return Date.now() >= finishAtMs
      ? {kind: 'finish'}
      : {kind: 'wait', untilMs: finishAtMs};
  };
}
