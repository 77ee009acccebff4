import {screen} from '@testing-library/react-native';
import {serializeBackup} from '@wristpoint/domain';

import {stubPickedDocument} from '../../features/backup/testing/stubPickedDocument';
import {renderApp} from '../../testing/renderApp';
import {createTestResults} from '../../testing/testResults';

const records = createTestResults(2);
const backupText = serializeBackup(records);

async function openBackup(options) {
  const app = await renderApp(options);
  await app.openTab('Settings');
  await app.pressButton('Back up and restore');
  return app;
}

async function restoreFile(text) {
  const app = await openBackup();
  stubPickedDocument(app.services, text);
  await app.pressButton('Choose a backup file');
  return app;
}

it('shares a JSON file for a premium user', async () => {
  const app = await openBackup({records, isPremium: true});
  const shareFile = jest.spyOn(app.services.shareSheet, 'shareFile');

  await app.pressButton('Save a backup');

  expect(shareFile).toHaveBeenCalledWith({
    uri: expect.stringMatching(/wristpoint-backup-[\d-]+\.json$/),
    mimeType: 'application/json',
  });
});

it('opens Premium instead of saving a backup for a free user', async () => {
  const app = await openBackup({records});

  await app.pressButton('Unlock with Premium');

  expect(screen.getByRole('button', {name: 'Buy for €6.99'})).toBeVisible();
});

it('says so when there is no match to back up', async () => {
  const app = await openBackup({isPremium: true});

  await app.pressButton('Save a backup');

  expect(screen.getByText('No matches to back up yet')).toBeOnTheScreen();
});

it('tells a free user how many matches were added', async () => {
  await restoreFile(backupText);

  expect(screen.getByText('2 matches added.')).toBeOnTheScreen();
});

it('leads to the restored matches in History', async () => {
  const app = await restoreFile(backupText);

  await app.pressButton('See History');

  expect(screen.getByRole('button', {name: /Rival 2/})).toBeVisible();
});

it('restores another file after a rejected one', async () => {
  const app = await restoreFile(backupText.slice(0, 200));
  stubPickedDocument(app.services, backupText);

  await app.pressButton('Choose file');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});
