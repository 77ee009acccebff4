import {fireEvent, screen} from '@testing-library/react-native';
import {
  applyTestAction,
  createTestRecord,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {findMatch} from '../../data/sqlite/matchRepository';
import {failQueries} from '../../testing/databaseFaults';
import {languageChanged} from '../../features/settings/settingsSlice';
import {createPastMatchOverrides} from '../../testing/testResults';
import {openMatchDetail} from '../match-detail/testing/openMatchDetail';

const MATCH = playTestMatch(
  STRAIGHT_SETS_WIN_POINTS,
  createPastMatchOverrides(1),
);
const RECORD = createTestRecord(MATCH);

async function editField(label, text) {
  const app = await openMatchDetail(RECORD);
  await app.pressButton('Edit match');
  fireEvent.changeText(screen.getByLabelText(label), text);
  return app;
}

function findStoredMatch(app) {
  return findMatch(app.runtime.database, RECORD.id);
}

it('shows a changed opponent name in History', async () => {
  const app = await editField('Opponent', 'Carlos');

  await app.pressButton('Save');
  await app.pressButton('Back');

  expect(screen.getByRole('button', {name: /Me against Carlos/})).toBeVisible();
});

it('stores the time of the edit', async () => {
  const app = await editField('Notes', 'Windy');
  jest.setSystemTime(Date.parse('2026-03-15T08:00:00Z'));

  await app.pressButton('Save');

  expect(await findStoredMatch(app)).toMatchObject({
    notes: 'Windy',
    editedAt: '2026-03-15T08:00:00.000Z',
  });
});

it('stores nothing when no field changed', async () => {
  const app = await editField('Opponent', 'Rival 1');

  await app.pressButton('Save');

  expect(await findStoredMatch(app)).toEqual(RECORD);
});

it('stores an empty name as the default', async () => {
  const app = await editField('Opponent', ' ');

  await app.pressButton('Save');

  expect(await findStoredMatch(app)).toMatchObject({sideBName: 'Opp'});
});

it('shows a default name translated', async () => {
  const app = await openMatchDetail(RECORD);
  await app.triggerEvent(() =>
    app.runtime.store.dispatch(languageChanged('es')),
  );

  await app.pressButton('Editar partido');

  expect(screen.getByLabelText('Tu lado')).toHaveDisplayValue('Yo');
});

it('fills in a recent opponent', async () => {
  const app = await editField('Opponent', '');

  await app.pressButton(/Rival 1/);

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Rival 1');
});

it('limits the notes to 500 characters', async () => {
  await editField('Notes', '🎾'.repeat(501));

  expect(screen.getByText('500/500')).toBeVisible();
});

it('keeps the typed text when the save fails', async () => {
  const app = await editField('Notes', 'Windy');
  await failQueries(app.services);

  await app.pressButton('Save');

  expect(
    screen.getByText('Couldn’t save your changes. Try again.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});

it('keeps the typed text when the watch reopens the match', async () => {
  const app = await editField('Notes', 'Windy');

  await app.sendFromWatch(applyTestAction(MATCH, 'undo'));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});

describe('leaving with unsaved changes', () => {
  it('keeps the typed text after "Keep editing"', async () => {
    const app = await editField('Notes', 'Windy');
    await app.pressButton('Back');

    await app.pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
  });

  it('returns to the unchanged match after "Discard"', async () => {
    const app = await editField('Notes', 'Windy');
    await app.pressButton('Back');

    await app.pressButton('Discard');

    expect(screen.getByRole('button', {name: 'Add a note'})).toBeVisible();
  });
});
