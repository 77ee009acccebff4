export const backup = {
  title: 'Back up and restore',
  autoBackupNote:
    'If backup is on in Android’s settings, your matches are also saved to your Google account.',
  create: {
    title: 'Back up',
    description:
      'One file with every finished match, its points and your notes.',
    button: 'Save a backup',
    lockedButton: 'Unlock with Premium',
    empty: 'No matches to back up yet',
  },
  restore: {
    title: 'Restore',
    description:
      'Adds the matches in a backup to the ones on this phone. Nothing is removed.',
    button: 'Choose a backup file',
  },
  summary: {
    changedTitle: 'Backup restored',
    unchangedTitle: 'Nothing new in this backup',
    addedCount: {
      one: '%{count} match added.',
      other: '%{count} matches added.',
    },
    updatedCount: {
      one: '%{count} match updated.',
      other: '%{count} matches updated.',
    },
    unchangedCount: {
      one: '%{count} match was already here.',
      other: '%{count} matches were already here.',
    },
    deletedCount: {
      one: '%{count} match that you deleted stays deleted.',
      other: '%{count} matches that you deleted stay deleted.',
    },
  },
  openHistory: 'See History',
  chooseAgain: 'Choose file',
  nothingChanged: 'Nothing was changed.',
  failures: {
    not_backup: {
      title: 'Not a Wristpoint backup',
      message:
        'Choose the original file whose name starts with “wristpoint-backup”.',
    },
    corrupted: {
      title: 'The file is incomplete or damaged',
      message: 'Download or copy it again, or save a new backup.',
    },
    newer_version: {
      title: 'This backup is from a newer version',
      message: 'Update Wristpoint in Google Play, then try again.',
    },
    too_large: {
      title: 'The file is too large',
      message:
        'A backup is %{maxMegabytes} MB at most. Check that you chose the right file.',
    },
    invalid_encoding: {
      title: 'The file has unreadable characters',
      message: 'Choose the original backup, or save this one again as UTF-8.',
    },
    invalid_field: {
      title: 'A match in this backup is damaged',
      message:
        'In match %{matchNumber}, “%{fieldPath}” is missing or wrong. Choose an unedited copy.',
    },
    impossible_result: {
      title: 'A result in this backup is impossible',
      message:
        'The points of match %{matchNumber} don’t add up to its result. Choose an unedited copy.',
    },
    read_failed: {
      title: 'Couldn’t open the file',
      message: 'If it’s in the cloud, download it to this phone and try again.',
    },
    save_failed: {
      title: 'Couldn’t save the matches',
      message: 'Check your phone’s free space and try again.',
    },
  },
};
