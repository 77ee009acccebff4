import {MAX_BACKUP_MEGABYTES} from '@wristpoint/domain';

import type {
  RestoreFailure,
  RestoreResult,
  RestoreSummary,
} from '../../features/backup/restoreBackup';
import type {Translate} from '../../i18n/translator';

interface ResultTexts {
  title: string;
  message: string;
}

const COUNT_NAMES = [
  'addedCount',
  'updatedCount',
  'unchangedCount',
  'deletedCount',
] as const;

export function describeRestoreResult(
  result: RestoreResult,
  translate: Translate,
): ResultTexts {
  return result.kind === 'restored'
    ? describeSummary(result.summary, translate)
    : describeFailure(result, translate);
}

function describeSummary(
  summary: RestoreSummary,
  translate: Translate,
): ResultTexts {
  const hasChanges = summary.addedCount + summary.updatedCount > 0;
  const lines = COUNT_NAMES.filter(name => summary[name] > 0).map(name =>
    translate(`backup.summary.${name}`, {count: summary[name]}),
  );
  return {
    title: translate(
      hasChanges
        ? 'backup.summary.changedTitle'
        : 'backup.summary.unchangedTitle',
    ),
    message: lines.join('\n') || translate('backup.nothingChanged'),
  };
}

function describeFailure(
  failure: RestoreFailure,
  translate: Translate,
): ResultTexts {
  const advice = translate(`backup.failures.${failure.reason}.message`, {
    maxMegabytes: MAX_BACKUP_MEGABYTES,
    ...('matchIndex' in failure && {
      matchNumber: failure.matchIndex + 1,
      fieldPath: failure.fieldPath,
    }),
  });
  return {
    title: translate(`backup.failures.${failure.reason}.title`),
    message: `${advice} ${translate('backup.nothingChanged')}`,
  };
}
