import {
  applyPoint,
  createInitialScore,
  formatSetScore,
  getOtherSide,
  type MatchSetup,
  type Score,
  UNPLAYED_SET,
} from '@wristpoint/domain';

const SERVER_WIN_PROBABILITY = 0.58;
const MAX_ATTEMPT_COUNT = 50_000;
const TIEBREAK_SET_PATTERN = /^(\d+)-(\d+)\(/;

/** Parameters of the Park–Miller generator. */
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

interface Progress {
  score: Score;
  pointWinners: string;
}

interface Target {
  setIndex: number;
  setScore: string;
}

/**
 * Returns point winners that lead to `setScores`, such as "7-6(5) 5-3". Each set is played
 * at random through the engine until an attempt reaches its score. `seed` must be positive.
 */
export function generatePoints(
  setup: MatchSetup,
  setScores: string,
  seed: number,
): string {
  const getRandom = createRandomGenerator(seed);
  let progress: Progress = {
    score: createInitialScore(setup.format, setup.firstServer),
    pointWinners: '',
  };
  for (const target of listTargets(setScores)) {
    progress = playToTarget(progress, target, getRandom);
  }
  return progress.pointWinners;
}

/** A tiebreak set has two targets, "6-6" and "7-6(5)", which takes far fewer attempts than one. */
function listTargets(setScores: string): Target[] {
  const sets = setScores.split(' ').filter(setScore => setScore !== '');
  return sets.flatMap((setScore, setIndex) => {
    const games = TIEBREAK_SET_PATTERN.exec(setScore);
    if (games === null) {
      return [{setIndex, setScore}];
    }
    const tiedGameCount = Math.min(Number(games[1]), Number(games[2]));
    return [
      {setIndex, setScore: `${tiedGameCount}-${tiedGameCount}`},
      {setIndex, setScore},
    ];
  });
}

function playToTarget(
  start: Progress,
  target: Target,
  getRandom: () => number,
): Progress {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const progress = playRandomSet(start, target, getRandom);
    if (progress !== null) {
      return progress;
    }
  }
  throw new Error(
    `setScore "${target.setScore}" is unreachable at setIndex ${target.setIndex}`,
  );
}

/** Returns null when the set ends without having reached the target. */
function playRandomSet(
  {score, pointWinners}: Progress,
  {setIndex, setScore}: Target,
  getRandom: () => number,
): Progress | null {
  while (formatSetScore(score.sets[setIndex] ?? UNPLAYED_SET) !== setScore) {
    if (score.winner !== null || score.sets.length > setIndex + 1) {
      return null;
    }
    const isServerPoint = getRandom() < SERVER_WIN_PROBABILITY;
    const winner = isServerPoint ? score.server : getOtherSide(score.server);
    score = applyPoint(score, winner);
    pointWinners += winner;
  }
  return {score, pointWinners};
}

function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return state / RANDOM_MODULUS;
  };
}
