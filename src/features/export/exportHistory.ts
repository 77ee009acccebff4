import type {MatchRecord} from '@wristpoint/domain';
import dayjs from 'dayjs';

import {listAllResults} from '../../data/sqlite/historyRepository';
import {selectAccessRules} from '../premium/accessRules';
import type {AppThunk} from '../store/storeTypes';

export interface ExportFormat {
  /** The file is named `<baseName>-<today's date>.<extension>`. */
  baseName: string;
  extension: string;
  mimeType: string;
  serializeResults: (results: MatchRecord[]) => string;
}

export type ExportStatus = 'shared' | 'premium_required' | 'empty' | 'failed';

/** Writes every result to a file in `format`, and opens the share sheet for it. */
export function exportHistory(
  format: ExportFormat,
): AppThunk<Promise<ExportStatus>> {
  return async (_dispatch, getState, {database, services}) => {
    if (!selectAccessRules(getState()).canExport) {
      return 'premium_required';
    }
    try {
      const results = await listAllResults(database);
      if (results.length === 0) {
        return 'empty';
      }
      const uri = await services.fileStore.writeCacheFile(
        `${format.baseName}-${dayjs().format('YYYY-MM-DD')}.${format.extension}`,
        format.serializeResults(results),
      );
      await services.shareSheet.shareFile({uri, mimeType: format.mimeType});
      return 'shared';
    } catch (error) {
      services.crashReporter.reportError(error);
      return 'failed';
    }
  };
}
