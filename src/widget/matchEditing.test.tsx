import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../testing/renderApp';
import {createTestResults} from '../testing/testResults';
import {spyOnWidgetTexts} from './testing/widgetTree';

async function openMatchDetail() {
  const app = await renderApp({records: createTestResults(1)});
  const listTexts = spyOnWidgetTexts(app.services);
  await app.openTab('History');
  await app.pressButton(/Rival 1/);
  return {app, listTexts};
}

it('shows the new name of an opponent in the widget', async () => {
  const {app, listTexts} = await openMatchDetail();
  await app.pressButton('Edit match');
  fireEvent.changeText(screen.getByLabelText('Opponent'), 'Andrés');

  await app.pressButton('Save');

  expect(listTexts()).toContain('Andrés');
});

it('removes a deleted match from the widget', async () => {
  const {app, listTexts} = await openMatchDetail();
  await app.pressButton('Delete match');

  await app.pressButton('Delete');

  expect(listTexts()).toContain('No matches yet');
});
