import type {ExportFormat} from './exportHistory';
import {formatHistoryCsv} from './formatHistoryCsv';

export const CSV_FORMAT: ExportFormat = {
  baseName: 'wristpoint-matches',
  extension: 'csv',
  mimeType: 'text/csv',
  serializeResults: formatHistoryCsv,
};
