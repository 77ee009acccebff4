import {expect, test} from '../support/fixtures';
import {openPreview} from '../support/preview';
import {saveScreenshot} from '../support/screenshots';

const WIDGET_SIZES = ['small', 'medium', 'large'] as const;

const WIDGET_STATES = [
  ['results.en', {scenario: 'season'}, 'Javi & Marta'],
  [
    'results.es',
    {scenario: 'season', language: 'es', content: 'long'},
    'Maximiliano',
  ],
  ['empty.en', {}, 'No matches yet'],
  ['empty.es', {language: 'es'}, 'Aún no hay partidos'],
] as const;

for (const [name, parameters, expectedText] of WIDGET_STATES) {
  test(`widget ${name}`, async ({page}) => {
    const {showWidget} = await openPreview(page, parameters);

    for (const size of WIDGET_SIZES) {
      const widget = await showWidget(size);
      await expect(widget).toContainText(expectedText);
      await saveScreenshot(widget, `widget/${size}-${name}`);
    }
  });
}
