import {createTranslator} from '../../i18n/translator';
import {parseMatchTexts} from './matchTexts';

const SPANISH = createTranslator('es');
const TYPED_TEXTS = {sideAName: 'Alex', sideBName: 'Carlos', notes: ''};

it.each([
  ['sideAName', '', 'Me'],
  ['sideBName', '   ', 'Opp'],
  ['sideAName', 'Yo & Lucía', 'Me & Lucía'],
  ['sideBName', ' rival ', 'Opp'],
  ['sideBName', 'Yolanda', 'Yolanda'],
  ['sideBName', '  Javi   Ruiz ', 'Javi Ruiz'],
  ['notes', ' Windy\r\nNew strings\n', 'Windy\nNew strings'],
])('stores %s %j as %j', (field, typedText, expectedText) => {
  const texts = parseMatchTexts({...TYPED_TEXTS, [field]: typedText}, SPANISH);

  expect(texts[field]).toBe(expectedText);
});
