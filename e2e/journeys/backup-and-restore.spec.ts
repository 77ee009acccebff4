import {readFile} from 'node:fs/promises';

import {SEASON} from '../../dev/scenarios/season';
import {expect, test} from '../support/fixtures';
import {openPhone, type Phone} from '../support/phone';
import {pickDocument} from '../support/settings';

async function openBackupScreen(phone: Phone) {
  await phone.openTab('settings');
  await phone.screen.getByRole('button', {name: 'Back up and restore'}).click();
}

/** Resolves with the path of the downloaded backup. */
async function saveBackup(phone: Phone) {
  await openBackupScreen(phone);
  await phone.screen.getByRole('button', {name: 'Save a backup'}).click();
  return phone.downloadSharedFile();
}

test('a backup restores every match after the phone is reset', async ({
  page,
}) => {
  const backupPath = await saveBackup(
    await openPhone(page, {scenario: 'season'}),
  );
  const phone = await openPhone(page, {scenario: 'fresh'});

  await test.step('restoring is free and fills History', async () => {
    await openBackupScreen(phone);
    await pickDocument(page, 'Choose a backup file', backupPath);
    await expect(
      page.getByText(`${SEASON.length} matches added.`),
    ).toBeVisible();
    await page.getByRole('button', {name: 'See History'}).click();
    await expect(
      page.getByRole('button', {name: 'Javi & Marta'}).first(),
    ).toBeVisible();
  });

  await test.step('a new backup equals the first one', async () => {
    await phone.setPremium(true);
    const newBackupPath = await saveBackup(phone);
    expect(await readFile(newBackupPath, 'utf8')).toBe(
      await readFile(backupPath, 'utf8'),
    );
  });
});
