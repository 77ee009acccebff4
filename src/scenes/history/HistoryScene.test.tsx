import {fireEvent, screen} from '@testing-library/react-native';
import {
  applyTestAction,
  playTestMatch,
  STRAIGHT_SETS_WIN_POINTS,
} from '@wristpoint/domain/testing';

import {failQueries, hangQueries} from '../../testing/databaseFaults';
import {renderApp} from '../../testing/renderApp';
import {createResultsWith, createTestResults} from '../../testing/testResults';

const WIN_OVER_CARLOS = playTestMatch(STRAIGHT_SETS_WIN_POINTS, {
  sideBName: 'Carlos',
});

async function openHistory(options = {}) {
  const app = await renderApp(options);
  await app.openTab('History');
  return app;
}

function listOpponentNames() {
  return screen
    .queryAllByRole('button', {name: / against /})
    .map(card => / against ([^.]+)/.exec(card.props.accessibilityLabel)[1]);
}

async function searchHistory(app, text) {
  await app.pressButton('Search matches');
  await app.triggerEvent(() =>
    fireEvent.changeText(screen.getByLabelText('Name or note'), text),
  );
}

/** Reports a viewport as tall as the content, so that the list renders every row and page. */
async function showWholeList(app) {
  const list = screen.getByLabelText('Matches');
  fireEvent(list, 'layout', {
    nativeEvent: {layout: {width: 390, height: 9000}},
  });
  for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
    fireEvent(list, 'contentSizeChange', 390, 9000);
    await app.advanceTime(100);
  }
}

it('shows the empty message on a fresh install', async () => {
  await openHistory();

  expect(screen.getByRole('heading', {name: 'No matches yet'})).toBeVisible();
});

it('shows a skeleton while the matches load', async () => {
  const app = await renderApp();
  await hangQueries(app.services);

  fireEvent.press(screen.getByRole('tab', {name: 'History'}));

  expect(await screen.findByRole('progressbar')).toBeVisible();
});

it('shows an error when the query fails', async () => {
  const app = await renderApp();
  await failQueries(app.services);

  await app.openTab('History');

  expect(screen.getByText(/Couldn’t load your matches/)).toBeVisible();
});

it('loads the matches on Retry', async () => {
  const app = await renderApp({records: createTestResults(1)});
  const querySpy = await failQueries(app.services);
  await app.openTab('History');
  querySpy.mockRestore();

  await app.pressButton('Retry');

  expect(listOpponentNames()).toEqual(['Rival 1']);
});

it('lists a match that finished while the phone was unreachable once after reconnecting', async () => {
  const app = await openHistory();
  const {wearableClient} = app.services;
  await app.triggerEvent(() =>
    wearableClient.setConnectionState('disconnected'),
  );
  await app.sendFromWatch(WIN_OVER_CARLOS);
  expect(listOpponentNames()).toEqual([]);

  await app.triggerEvent(() => wearableClient.setConnectionState('connected'));

  expect(listOpponentNames()).toEqual(['Carlos']);
});

it('lists a resent match once', async () => {
  const app = await openHistory();
  await app.sendFromWatch(WIN_OVER_CARLOS);

  await app.sendFromWatch(WIN_OVER_CARLOS);

  expect(listOpponentNames()).toEqual(['Carlos']);
});

it('removes a match that the watch reopened', async () => {
  const app = await openHistory({records: createTestResults(1)});
  await app.sendFromWatch(WIN_OVER_CARLOS);

  await app.sendFromWatch(applyTestAction(WIN_OVER_CARLOS, 'undo'));

  expect(listOpponentNames()).toEqual(['Rival 1']);
});

it('heads a month with its wins and losses', async () => {
  await openHistory({
    records: createResultsWith([{winner: 'A'}, {winner: 'B'}, {winner: 'A'}]),
  });

  expect(screen.getByRole('heading', {name: 'March 2026'})).toBeVisible();
  expect(screen.getByText('2 won · 1 lost')).toBeVisible();
});

it('filters by sport', async () => {
  const app = await openHistory({
    records: createResultsWith([{sport: 'tennis'}, {sport: 'padel'}]),
  });

  await app.pressControl('radio', 'Padel');

  expect(listOpponentNames()).toEqual(['Rival 2']);
});

describe('paging', () => {
  const options = {records: createTestResults(31), isPremium: true};

  it('loads the next page at the end of the list', async () => {
    const app = await openHistory(options);

    await showWholeList(app);

    expect(screen.getByText('Rival 31')).toBeVisible();
  });

  it('gives a month that spans two pages one heading', async () => {
    const app = await openHistory(options);

    await showWholeList(app);

    expect(screen.getAllByText('February 2026')).toHaveLength(1);
  });

  it('loads a failed page on Retry', async () => {
    const app = await openHistory(options);
    const querySpy = await failQueries(app.services);
    await showWholeList(app);
    querySpy.mockRestore();

    await app.pressButton('Retry');
    await showWholeList(app);

    expect(screen.getByText('Rival 31')).toBeVisible();
  });
});

describe('search', () => {
  const records = createResultsWith([
    {sideBName: 'Andrés'},
    {sideBName: 'Tom'},
  ]);

  it('lists the matches that contain the text', async () => {
    const app = await openHistory({records});

    await searchHistory(app, ' ANDRES ');

    expect(listOpponentNames()).toEqual(['Andrés']);
  });

  it('names the text that has no result', async () => {
    const app = await openHistory({records});

    await searchHistory(app, 'Nadal');

    expect(
      screen.getByText('No name or note here contains “Nadal”.'),
    ).toBeVisible();
  });

  it('closes on the system Back', async () => {
    const app = await openHistory({records});
    await searchHistory(app, 'Nadal');

    await app.triggerEvent(() => app.services.backButton.pressBack());

    expect(screen.getByRole('heading', {name: 'History'})).toBeVisible();
  });

  it('does not hide a new result after the only match was deleted', async () => {
    const app = await openHistory({records: records.slice(0, 1)});
    await searchHistory(app, 'Andrés');
    await app.pressButton(/ against /);
    await app.pressButton('Delete match');
    await app.pressButton('Delete');

    await app.sendFromWatch(WIN_OVER_CARLOS);

    expect(await screen.findByRole('button', {name: /Carlos/})).toBeVisible();
  });

  it.each(['Close search', 'Show all matches'])(
    'lists every match after "%s"',
    async buttonName => {
      const app = await openHistory({records});
      await searchHistory(app, 'Nadal');

      await app.pressButton(buttonName);

      expect(listOpponentNames()).toEqual(['Andrés', 'Tom']);
    },
  );
});

describe('free limit', () => {
  it('hides the 21st match', async () => {
    const app = await openHistory({records: createTestResults(21)});

    await showWholeList(app);

    expect(listOpponentNames().at(-1)).toBe('Rival 20');
  });

  it('has no row for hidden matches at 20 matches', async () => {
    await openHistory({records: createTestResults(20)});

    expect(screen.queryByText(/hidden/)).toBeNull();
  });

  it('shows the 21st match after a purchase from the last row', async () => {
    const app = await openHistory({records: createTestResults(21)});

    await app.pressButton('1 older match is hidden');
    await app.pressButton(/^Buy/);
    await app.pressButton('Done');
    await showWholeList(app);

    expect(listOpponentNames().at(-1)).toBe('Rival 21');
  });
});
