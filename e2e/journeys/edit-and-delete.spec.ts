import {expect, test} from '../support/fixtures';
import {openPreview, reloadPreview} from '../support/preview';

test('renames an opponent, then deletes the match', async ({page}) => {
  const {phone, showWidget} = await openPreview(page);
  const {screen} = phone;
  const widget = await showWidget('medium');
  await phone.startWatchMatch({sets: '6-4 7-6(5)'});

  await test.step('edit', async () => {
    await phone.openTab('history');
    await screen
      .getByRole('list')
      .getByRole('button', {name: 'Me against Opp'})
      .click();
    await screen.getByRole('button', {name: 'Edit match'}).click();
    await screen.getByRole('textbox', {name: 'Opponent'}).fill(' Andrés ');
    await screen.getByRole('button', {name: 'Save'}).click();
    await expect(screen.getByText('Changes saved')).toBeVisible();
    await screen.getByRole('button', {name: 'Back'}).click();

    await expect(screen.getByRole('list')).toContainText('Andrés');
    await expect(widget).toContainText('Andrés');
  });

  await test.step('delete', async () => {
    await screen.getByRole('button', {name: 'Me against Andrés'}).click();
    await screen.getByRole('button', {name: 'Delete match'}).click();
    await screen.getByRole('button', {name: 'Delete', exact: true}).click();

    await expect(screen.getByText('No matches yet')).toBeVisible();
    await expect(widget).toContainText('No matches yet');
  });

  await test.step('restart', async () => {
    const {phone: restartedPhone} = await reloadPreview(page);
    await restartedPhone.openTab('history');

    await expect(
      restartedPhone.screen.getByText('No matches yet'),
    ).toBeVisible();
  });
});
