import {expect, test} from '../support/fixtures';
import {openPhone} from '../support/phone';

test('scrolls through every page of History to the oldest match', async ({
  page,
}) => {
  const phone = await openPhone(page, {scenario: 'season'});
  await phone.openTab('history');
  const list = page.getByRole('list', {name: 'Matches'});
  const oldestMatch = list.getByRole('button', {
    name: 'Set 1: 3 to 6. Set 2: 1 to 6',
  });

  await list.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldestMatch).toBeInViewport({timeout: 500});
  }).toPass();
});
