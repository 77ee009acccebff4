import {expect} from '../support/fixtures';
import {definePhoneScreenshot} from '../support/screenshots';

definePhoneScreenshot('share-sheet', {scenario: 'live'}, async ({phone}) => {
  await phone.evaluate(async ({services}) => {
    const uri = await services.fileStore.writeCacheFile('matches.csv', 'date');
    void services.shareSheet.shareFile({
      uri,
      mimeType: 'text/csv',
      message: 'My matches',
    });
  });
  await expect(phone.shareSheet).toContainText('matches.csv');
});
