import {createTestMatchId, createTestSetup} from '../testing';
import {startMatch} from './matchState';

const matchStart = {
  matchId: createTestMatchId(1),
  startedAtMs: 0,
  utcOffsetMinutes: 0,
};

describe('startMatch', () => {
  it('trims both names', () => {
    const setup = createTestSetup({sideAName: ' Ana ', sideBName: 'Marta\n'});

    expect(startMatch(setup, matchStart)).toMatchObject({
      sideAName: 'Ana',
      sideBName: 'Marta',
    });
  });

  it('replaces blank names with the defaults', () => {
    const setup = createTestSetup({sideAName: '', sideBName: '  '});

    expect(startMatch(setup, matchStart)).toMatchObject({
      sideAName: 'Me',
      sideBName: 'Opp',
    });
  });

  it('truncates a name to 24 code points', () => {
    const setup = createTestSetup({sideBName: '🎾'.repeat(25)});

    expect(startMatch(setup, matchStart).sideBName).toBe('🎾'.repeat(24));
  });
});
