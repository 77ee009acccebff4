import type {spokenScore as english} from '../en/spokenScore';

export const spokenScore: typeof english = {
  and: 'y',
  opponent: 'rival',
  points: {
    love: 'nada',
    fifteen: 'quince',
    thirty: 'treinta',
    forty: 'cuarenta',
  },
  pointsAll: '%{points} iguales',
  loveAll: 'Cero a cero',
  deuce: 'Iguales',
  advantage: 'Ventaja, %{name}',
  correction: 'Corrección',
  game: 'Juego, %{name}',
  set: 'Juego y set, %{name}',
  match: 'Juego, set y partido, %{name}',
  setResult: '%{winnerCount} a %{loserCount}',
  retired: 'Retirada. Partido, %{name}',
  timeExpired: 'Tiempo. Partido, %{name}',
  draw: 'Tiempo. El partido acaba en empate',
  tiebreakPoints: {
    none: 'cero',
    level: '%{count} iguales',
    lead: '%{count} a %{trailingCount}, %{name}',
  },
  games: {
    none: 'cero',
    level: {one: 'Empate a un juego', other: 'Empate a %{count} juegos'},
    lead: {
      one: 'Un juego a %{trailingCount}, %{name}',
      other: '%{count} juegos a %{trailingCount}, %{name}',
    },
  },
  sets: {
    none: 'cero',
    level: {one: 'Empate a un set', other: 'Empate a %{count} sets'},
    lead: {
      one: 'Un set a %{trailingCount}, %{name}',
      other: '%{count} sets a %{trailingCount}, %{name}',
    },
  },
  unavailable:
    'No se ha podido cantar el marcador. Revisa la síntesis de voz en los ajustes del móvil.',
};
