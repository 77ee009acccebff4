import {createTestState, createTestView} from '../testing';
import {createLiveMatch} from './liveMatch';
import {getMatchProgress} from './matchProgress';

const endedState = createTestState('A', {status: 'abandoned'});

it.each([
  ['notStarted', {state: null}, 'connected'],
  ['notStarted', {state: createTestState('')}, 'connected'],
  ['live', {stateAgeMs: 29_999}, 'connected'],
  ['stale', {stateAgeMs: 30_000}, 'connected'],
  ['disconnected', {}, 'reconnecting'],
  ['ended', {state: endedState}, 'stopped'],
])('returns the phase %s (case %#)', (expectedPhase, overrides, connection) => {
  const match = {...createLiveMatch(createTestView(overrides), 0), connection};

  expect(getMatchProgress(match, 0).phase).toBe(expectedPhase);
});

it('adds the time since the last point to the duration of a running match', () => {
  const match = createLiveMatch(createTestView(), 0);

  expect(getMatchProgress(match, 60_000).durationMs).toBe(5_100_000);
});

it('ends the duration of a finished match at its last state', () => {
  const match = createLiveMatch(createTestView({state: endedState}), 0);

  expect(getMatchProgress(match, 60_000).durationMs).toBe(5_040_000);
});
