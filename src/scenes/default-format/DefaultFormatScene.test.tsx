import {screen} from '@testing-library/react-native';

import {renderApp} from '../../testing/renderApp';

async function setPadelToOneSet() {
  const app = await renderApp();
  await app.openTab('Settings');
  await app.pressButton('Default format, Best of 3');
  await app.pressControl('radio', 'Padel');
  await app.pressControl('radio', '1 set');
  return app;
}

it('changes one rule and keeps the others', async () => {
  await setPadelToOneSet();

  expect(screen.getByRole('radio', {name: '1 set'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Golden'})).toBeChecked();
});

it('leaves the format of the other sport unchanged', async () => {
  const app = await setPadelToOneSet();

  await app.pressControl('radio', 'Tennis');

  expect(screen.getByRole('radio', {name: 'Best of 3'})).toBeChecked();
});

it('is summarized as "Per sport" in Settings when the lengths differ', async () => {
  const app = await setPadelToOneSet();

  await app.pressButton('Back');

  expect(
    screen.getByRole('button', {name: 'Default format, Per sport'}),
  ).toBeVisible();
});
