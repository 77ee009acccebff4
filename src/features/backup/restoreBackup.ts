import {
  type BackupParseResult,
  type BackupRejection,
  type MatchRecord,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '@wristpoint/domain';

import {mergeBackup} from '../../data/sqlite/backupRepository';
import {propagateMatchChanges} from '../matches/matchChanges';
import type {AppThunk} from '../store/storeTypes';

/** What happened to the matches in the file. Each one is counted once. */
export interface RestoreSummary {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  deletedCount: number;
}

/** After any failure the stored matches are unchanged. */
export type RestoreFailure =
  | BackupRejection
  | {kind: 'rejected'; reason: 'too_large' | 'read_failed' | 'save_failed'};

export type RestoreResult =
  {kind: 'restored'; summary: RestoreSummary} | RestoreFailure;

/** Lets the user pick a backup file and merges it. Resolves with null when the user cancels. */
export function restoreBackup(): AppThunk<Promise<RestoreResult | null>> {
  return async dispatch => {
    const backup = await dispatch(pickBackup());
    return backup?.kind === 'accepted'
      ? dispatch(saveRecords(backup.records))
      : backup;
  };
}

function pickBackup(): AppThunk<
  Promise<BackupParseResult | RestoreFailure | null>
> {
  return async (_dispatch, _getState, {services}) => {
    try {
      const file = await services.documentPicker.pickDocument();
      if (file === null) {
        return null;
      }
      return file.sizeBytes > MAX_BACKUP_BYTES
        ? {kind: 'rejected', reason: 'too_large'}
        : parseBackup(await file.readText());
    } catch (error) {
      services.crashReporter.reportError(redactFileError(error));
      return {kind: 'rejected', reason: 'read_failed'};
    }
  };
}

/** The message of a file error contains the path, which can contain the user's name. */
function redactFileError(error: unknown): Error {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return new Error(`reading the picked document failed with code ${code}`);
}

function saveRecords(records: MatchRecord[]): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, {database, services, backgroundTasks}) => {
    try {
      const {changes, deletedCount} = await mergeBackup(database, records);
      // The transaction is committed, so a failure from here on is not a failed restore.
      backgroundTasks.trackTask(dispatch(propagateMatchChanges(changes)));
      const addedCount = changes.filter(
        ({previous}) => previous === null,
      ).length;
      const summary = {
        addedCount,
        updatedCount: changes.length - addedCount,
        unchangedCount: records.length - changes.length - deletedCount,
        deletedCount,
      };
      return {kind: 'restored', summary};
    } catch (error) {
      services.crashReporter.reportError(error);
      return {kind: 'rejected', reason: 'save_failed'};
    }
  };
}
