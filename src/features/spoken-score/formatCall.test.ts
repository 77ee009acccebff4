import {
  applyTestAction,
  createGamePoints,
  createTestRecord,
  ONE_SET_ALL_POINTS,
  playTestMatch,
  SIX_GAMES_ALL_POINTS,
} from '@wristpoint/domain/testing';

import {createTranslator} from '../../i18n/translator';
import {formatCall} from './formatCall';

const NAMES = {sideAName: 'Ana', sideBName: 'Bea'};
const DEUCE_POINTS = 'AAABBB';

/** Returns the English and the Spanish call. */
function formatCalls(callType, match, userName = '') {
  return ['en', 'es'].map(language =>
    formatCall(
      callType,
      createTestRecord(match),
      userName,
      createTranslator(language),
    ),
  );
}

describe('a point', () => {
  it.each([
    ['Fifteen love', 'Quince nada', 'A'],
    ['Love thirty', 'Nada treinta', 'BB'],
    ['Forty fifteen', 'Cuarenta quince', 'AAAB'],
    ['Thirty all', 'Treinta iguales', 'AABB'],
    ['Deuce', 'Iguales', DEUCE_POINTS],
    ['Advantage, Bea', 'Ventaja, Bea', `${DEUCE_POINTS}B`],
    [
      'Game, Ana. One game to love, Ana',
      'Juego, Ana. Un juego a cero, Ana',
      'AAAA',
    ],
    [
      'Game, Bea. One game all',
      'Juego, Bea. Empate a un juego',
      createGamePoints('AB'),
    ],
    [
      'Game, Ana. 3 games to 1, Bea',
      'Juego, Ana. 3 juegos a 1, Bea',
      createGamePoints('BBBA'),
    ],
    [
      'Game, Bea. 6 games all. Tiebreak',
      'Juego, Bea. Empate a 6 juegos. Tie-break',
      SIX_GAMES_ALL_POINTS,
    ],
    ['1 zero, Bea', '1 a cero, Bea', `${SIX_GAMES_ALL_POINTS}B`],
    ['3 all', '3 iguales', `${SIX_GAMES_ALL_POINTS}AAABBB`],
    [
      'Game and set, Bea. 6 2. One set to love, Bea',
      'Juego y set, Bea. 6 a 2. Un set a cero, Bea',
      createGamePoints('AABBBBBB'),
    ],
  ])('is called "%s" and "%s"', (english, spanish, pointWinners) => {
    const match = playTestMatch(pointWinners, NAMES);

    expect(formatCalls('point', match)).toEqual([english, spanish]);
  });

  it('starts with the score of the server', () => {
    const match = playTestMatch('A', {firstServer: 'B'});

    expect(formatCalls('point', match)).toEqual([
      'Love fifteen',
      'Nada quince',
    ]);
  });

  it.each([
    ['golden', '', ['Deuce. Golden point', 'Iguales. Punto de oro']],
    ['silver', 'AB', ['Deuce. Silver point', 'Iguales. Punto de plata']],
    ['star', 'ABAB', ['Deuce. Star point', 'Iguales. Star point']],
  ])('announces a %s point', (deuceMode, pointsAfterDeuce, expectedCalls) => {
    const match = playTestMatch(DEUCE_POINTS + pointsAfterDeuce, {
      format: {deuceMode},
    });

    expect(formatCalls('point', match)).toEqual(expectedCalls);
  });

  it('announces a super tiebreak', () => {
    const match = playTestMatch(ONE_SET_ALL_POINTS, {
      ...NAMES,
      format: {finalSet: 'super10'},
    });

    expect(formatCalls('point', match)).toEqual([
      'Game and set, Bea. 6 love. One set all. Super tiebreak',
      'Juego y set, Bea. 6 a cero. Empate a un set. Súper tie-break',
    ]);
  });
});

describe('a correction', () => {
  it.each([
    ['Correction. Love all', 'Corrección. Cero a cero', ''],
    ['Correction. Thirty fifteen', 'Corrección. Treinta quince', 'AAB'],
    [
      'Correction. One game to love, Ana',
      'Corrección. Un juego a cero, Ana',
      'AAAA',
    ],
  ])('is called "%s" and "%s"', (english, spanish, pointWinners) => {
    const match = playTestMatch(pointWinners, NAMES);

    expect(formatCalls('correction', match)).toEqual([english, spanish]);
  });
});

describe('a result', () => {
  it('lists the sets with the games of the winner first', () => {
    const match = playTestMatch(`${ONE_SET_ALL_POINTS}AA${'B'.repeat(10)}`, {
      ...NAMES,
      format: {finalSet: 'super10'},
    });

    expect(formatCalls('result', match)).toEqual([
      'Game, set and match, Bea. Love 6, 6 love, 10 2',
      'Juego, set y partido, Bea. Cero a 6, 6 a cero, 10 a 2',
    ]);
  });

  it.each([
    ['Retirement. Match, Bea', 'Retirada. Partido, Bea', 'AAAA', 'retireA'],
    ['Time. Match, Ana', 'Tiempo. Partido, Ana', 'AAAA', 'expireTime'],
    [
      'Time. The match is a draw',
      'Tiempo. El partido acaba en empate',
      'A',
      'expireTime',
    ],
  ])('is called "%s" and "%s"', (english, spanish, pointWinners, ending) => {
    const match = applyTestAction(playTestMatch(pointWinners, NAMES), ending);

    expect(formatCalls('result', match)).toEqual([english, spanish]);
  });
});

describe('names', () => {
  it('joins a pair with a word', () => {
    const match = playTestMatch(`${DEUCE_POINTS}B`, {sideBName: 'Javi/Marta'});

    expect(formatCalls('point', match)).toEqual([
      'Advantage, Javi and Marta',
      'Ventaja, Javi y Marta',
    ]);
  });

  it('spells out the default opponent', () => {
    const match = playTestMatch(`${DEUCE_POINTS}B`);

    expect(formatCalls('point', match)).toEqual([
      'Advantage, opponent',
      'Ventaja, Rival',
    ]);
  });

  it('replaces "Me" with the name of the user', () => {
    const match = playTestMatch(`${DEUCE_POINTS}A`);

    expect(formatCalls('point', match, 'Alex')).toEqual([
      'Advantage, Alex',
      'Ventaja, Alex',
    ]);
  });
});
