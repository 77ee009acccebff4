import {serializeBackup} from '@wristpoint/domain';

import type {ExportFormat} from '../export/exportHistory';

export const BACKUP_FORMAT: ExportFormat = {
  baseName: 'wristpoint-backup',
  extension: 'json',
  mimeType: 'application/json',
  serializeResults: serializeBackup,
};
