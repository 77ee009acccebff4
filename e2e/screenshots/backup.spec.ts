import path from 'node:path';

import {definePhoneScreenshot} from '../support/screenshots';
import {pickDocument, pressSettingsRow} from '../support/settings';
import {expectText} from '../support/translatedControls';

const SAMPLE_BACKUP_PATH = path.join(
  __dirname,
  '../../fixtures/backup/version-1.json',
);

const REJECTED_FILES = [
  ['not_backup', 'date,sport'],
  ['corrupted', '{"type":"wristpoint-backup","vers'],
  ['newer_version', '{"type":"wristpoint-backup","version":2}'],
  ['invalid_field', '{"type":"wristpoint-backup","version":1,"matches":[{}]}'],
] as const;

definePhoneScreenshot('backup-premium', {scenario: 'season'}, async context => {
  await pressSettingsRow(context, 'backup.title');
  await expectText(context, 'backup.create.button');
});

definePhoneScreenshot('backup-locked', {}, async context => {
  await pressSettingsRow(context, 'backup.title');
  await expectText(context, 'backup.create.lockedButton');
});

definePhoneScreenshot('backup-restored', {}, async context => {
  const {page, translate} = context;
  await pressSettingsRow(context, 'backup.title');
  await pickDocument(
    page,
    translate('backup.restore.button'),
    SAMPLE_BACKUP_PATH,
  );
  await expectText(context, 'backup.summary.changedTitle');
});

for (const [reason, text] of REJECTED_FILES) {
  definePhoneScreenshot(
    `backup-${reason.replace('_', '-')}`,
    {},
    async context => {
      const {page, translate} = context;
      const file = {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      };
      await pressSettingsRow(context, 'backup.title');
      await pickDocument(page, translate('backup.restore.button'), file);
      await expectText(context, `backup.failures.${reason}.title`);
    },
  );
}
