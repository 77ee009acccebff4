import type {en} from './en';

export const es: typeof en = {
  appName: 'Wristpoint',
  retry: 'Reintentar',
  matchCode: 'Código del partido',
  followMatch: 'Seguir el partido',
  followAnotherMatch: 'Seguir otro partido',
  bigScore: 'Marcador grande',
  closeBigScore: 'Cerrar el marcador grande',
  reloadHint: 'Recarga la página para ver el último marcador.',

  codeEntry: {
    title: 'Escribe el código del partido',
    description: 'Pide a quien juega su código de 6 caracteres.',
  },
  incompleteCode: {
    title: 'Código incompleto',
    description: 'Escribe los 6 caracteres.',
  },
  notFound: {
    title: 'Código no encontrado',
    description: 'Revisa el código. Solo dura 12 horas.',
  },
  rateLimited: {
    title: 'Demasiados intentos',
    description: 'Espera un minuto, revisa el código y vuelve a intentarlo.',
  },
  unavailable: {
    title: 'No podemos cargar el marcador',
    description: 'El problema es nuestro. Vuelve a intentarlo en un momento.',
  },
  reconnecting: {
    title: 'Reconectando…',
    description: 'El marcador se actualizará automáticamente.',
  },
  stopped: {
    title: 'Ya no se comparte',
    description: 'Han dejado de compartir el partido o el código ha caducado.',
  },

  live: 'Directo',
  lastScore: 'Último tanteo',
  matchEnded: 'Partido terminado',
  waitingForFirstPoint: 'Esperando el primer punto',
  waitingForUpdates: 'Esperando novedades',
  updatedJustNow: 'Actualizado ahora',
  formatUpdatedAgo: duration => `Actualizado hace ${duration}`,

  sports: {tennis: 'Tenis', padel: 'Pádel'},
  defaultSideNames: {A: 'Yo', B: 'Rival'},
  formatVersus: (nameA, nameB) => `${nameA} contra ${nameB}`,
  formatSetNumber: setNumber => `Set ${setNumber}`,
  tiebreak: 'Tie-break',
  matchTiebreak: 'Súper tie-break',
  setScores: 'Marcador por sets',
  serving: 'Al saque',
  formatServingPlayer: playerNumber => `Saca el jugador ${playerNumber}`,
  keyPoints: {
    matchPoint: 'Bola de partido',
    setPoint: 'Bola de set',
    breakPoint: 'Bola de break',
    goldenPoint: 'Punto de oro',
    silverPoint: 'Punto de plata',
    starPoint: 'Punto estrella',
  },

  winner: 'Ganador',
  draw: 'Empate',
  unfinished: 'Sin terminar',
  outOfTime: 'Sin tiempo',
  formatWin: name => `Victoria de ${name}`,
  formatWinByRetirement: name => `Victoria de ${name} por retirada`,

  statistics: {
    title: 'Estadísticas del partido',
    thisGame: 'Este juego',
    thisTiebreak: 'Este tie-break',
    pointsWon: 'Puntos ganados',
    breakPointsWon: 'Bolas de break ganadas',
    servePointsWon: 'Puntos al saque',
    longestRun: 'Mejor racha de puntos',
    formatPointWinner: name => `Punto para ${name}`,
  },
};
