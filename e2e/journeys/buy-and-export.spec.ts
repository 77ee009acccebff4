import {readFile} from 'node:fs/promises';

import {SEASON} from '../../dev/scenarios/season';
import {expect, test} from '../support/fixtures';
import {openPhone} from '../support/phone';

test('a free user buys Premium and exports every match as CSV', async ({
  page,
}) => {
  const phone = await openPhone(page, {scenario: 'season-free'});

  await test.step('the locked export leads to the purchase', async () => {
    await phone.openTab('settings');
    await page.getByRole('button', {name: 'Export CSV, Premium'}).click();
    await page.getByRole('button', {name: 'Buy for €6.99'}).click();
    await expect(
      page.getByRole('heading', {name: 'Premium is yours'}),
    ).toBeVisible();
    await page.getByRole('button', {name: 'Done'}).click();
  });

  await test.step('the file includes the matches beyond the free limit', async () => {
    await page.getByRole('button', {name: 'Export CSV'}).click();
    const csv = await readFile(await phone.downloadSharedFile(), 'utf8');
    const [header, ...rows] = csv.split('\r\n');
    expect(header).toContain('date,sport,sideA,sideB,set1');
    expect(rows).toHaveLength(SEASON.length);
    expect(rows.at(-1)).toContain('padel,Me & Lucía,Javi & Marta,');
  });
});
