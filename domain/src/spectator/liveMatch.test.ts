import {createTestState, createTestView} from '../testing';
import {applyMatchEvent, createLiveMatch, getStateAgeMs} from './liveMatch';

describe('applyMatchEvent', () => {
  const connectedMatch = createLiveMatch(createTestView(), 0);

  it.each([
    ['disconnected', 'reconnecting'],
    ['stopped', 'stopped'],
  ] as const)('changes only the connection on %s', (kind, connection) => {
    const match = applyMatchEvent(connectedMatch, {kind});

    expect(match).toEqual({...connectedMatch, connection});
  });

  it('is connected again when a view arrives', () => {
    const view = createTestView({state: createTestState('AABA')});

    const match = applyMatchEvent(
      {...connectedMatch, connection: 'reconnecting'},
      {kind: 'view', view, receivedAtMs: 5000},
    );

    expect(match).toEqual({view, receivedAtMs: 5000, connection: 'connected'});
  });
});

describe('getStateAgeMs', () => {
  const match = createLiveMatch(createTestView({stateAgeMs: 4000}), 10_000);

  it('adds the time since the view arrived', () => {
    expect(getStateAgeMs(match, 13_000)).toBe(7000);
  });

  it('ignores a time before the view arrived', () => {
    expect(getStateAgeMs(match, 9000)).toBe(4000);
  });
});
