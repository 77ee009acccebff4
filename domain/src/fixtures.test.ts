import lifecycleCases from '../../fixtures/lifecycle.json';
import scoringCases from '../../fixtures/scoring.json';
import settings from '../../fixtures/wire/settings.json';
import completedSnapshot from '../../fixtures/wire/snapshot-completed.json';
import discardedSnapshot from '../../fixtures/wire/snapshot-discarded.json';
import retiredSnapshot from '../../fixtures/wire/snapshot-retired.json';
import serverChangedSnapshot from '../../fixtures/wire/snapshot-server-changed.json';
import startedSnapshot from '../../fixtures/wire/snapshot-started.json';
import tiebreakSnapshot from '../../fixtures/wire/snapshot-tiebreak.json';
import {createSnapshot} from './match';
import {parseWatchSnapshot, watchSettingsSchema} from './protocol';
import {applyTestActions, playTestMatch} from './testing';
import {getFixtureValues, playFixtureCase} from './testing/fixtureCase';

describe.each([
  ['scoring.json', scoringCases],
  ['lifecycle.json', lifecycleCases],
])('%s', (_fileName, fixtureCases) => {
  it.each(fixtureCases)('$name', fixtureCase => {
    const match = playFixtureCase(fixtureCase);

    expect(getFixtureValues(match)).toMatchObject(fixtureCase.expected);
  });
});

describe.each([
  ['started', startedSnapshot, []],
  ['tiebreak', tiebreakSnapshot, []],
  ['completed', completedSnapshot, []],
  ['server-changed', serverChangedSnapshot, ['changeServer']],
  ['retired', retiredSnapshot, ['retireA']],
  ['discarded', discardedSnapshot, ['discard']],
])('wire/snapshot-%s.json', (_name, snapshot, actions) => {
  it('equals the snapshot of the same match', () => {
    const {state} = snapshot;
    const playedMatch = playTestMatch(state.pointWinners, {
      matchId: state.matchId,
      startedAtMs: Date.parse(snapshot.startedAt),
      utcOffsetMinutes: snapshot.utcOffsetMinutes,
      sport: snapshot.sport,
      sideAName: snapshot.sideAName,
      sideBName: snapshot.sideBName,
      userSide: snapshot.userSide,
      format: state.format,
      isDoubles: state.isDoubles,
      firstServer: state.firstServer,
    });

    const match = applyTestActions(playedMatch, actions);

    expect(createSnapshot(match)).toEqual(snapshot);
  });

  it('is accepted unchanged', () => {
    const result = parseWatchSnapshot(JSON.stringify(snapshot));

    expect(result).toEqual({kind: 'accepted', snapshot});
  });
});

describe('wire/settings.json', () => {
  it('is accepted unchanged', () => {
    expect(watchSettingsSchema.parse(settings)).toEqual(settings);
  });
});
