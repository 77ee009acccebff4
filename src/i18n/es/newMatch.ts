import type {newMatch as english} from '../en/newMatch';

export const newMatch: typeof english = {
  title: 'Nuevo partido',
  sport: 'Deporte',
  yourSide: 'Tu lado',
  opponent: 'Rival',
  opponents: 'Rivales',
  neutralSides: {A: 'Lado 1', B: 'Lado 2'},
  neutralNames: {A: 'Jugador 1', B: 'Jugador 2'},
  recent: 'Recientes',
  recentOpponentLabel: 'Jugar contra %{name}',
  firstServe: 'Primer saque',
  doubles: 'Dobles',
  doublesDescription: 'Indica quién saca de la pareja.',
  notPlaying: 'Yo no juego',
  notPlayingDescription: 'No cuenta en tus estadísticas.',
  start: 'Empezar partido',
  running: {
    title: 'Partido en curso',
    sides: '%{sideAName} vs %{sideBName}',
    resume: 'Continuar',
  },
  replace: {
    title: '¿Empezar otro partido?',
    abandonMessage: 'El partido en curso se guardará como abandonado.',
    discardMessage: 'El partido en curso no tiene puntos y se descartará.',
    confirm: 'Empezar otro partido',
  },
  leave: {
    title: '¿Salir sin empezar?',
    message: 'Los nombres que has puesto no se guardarán.',
    confirm: 'Salir',
  },
};
