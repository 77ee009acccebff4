import type {phoneScoring as english} from '../en/phoneScoring';

export const phoneScoring: typeof english = {
  scorePoint: 'Punto para %{name}',
  tapHint: 'Toca y anota',
  swapEnds: 'Cambio de lado',
  shareLive: 'Compartir',
  showShareCode: 'Ver código',
  serve: {
    user: {
      right: {one: 'Sacas desde la derecha', other: 'Sacáis desde la derecha'},
      left: {
        one: 'Sacas desde la izquierda',
        other: 'Sacáis desde la izquierda',
      },
    },
    named: {
      right: {
        one: '%{name} saca desde la derecha',
        other: '%{name} sacan desde la derecha',
      },
      left: {
        one: '%{name} saca desde la izquierda',
        other: '%{name} sacan desde la izquierda',
      },
    },
    short: {right: 'Saque: derecha', left: 'Saque: izquierda'},
    receiverChoice: 'El resto elige lado',
  },
  menu: {
    open: 'Menú del partido',
    title: 'Partido · %{duration}',
    undoDescription: 'Volver a %{A}–%{B}',
    undoUnavailable: 'Aún sin puntos',
    changeServer: 'Cambiar saque',
    changeServerDescription: 'Saca: %{name}',
    superTiebreakDescription: 'Como último set',
    swapEndsReminder: 'Aviso de cambio de lado',
  },
  discard: {
    action: 'Descartar partido',
    title: '¿Descartar el partido?',
    message: 'El marcador no se guardará.',
  },
  saveFailed: {
    title: 'Sin guardar',
    message: 'No cierres la app.',
  },
  discardFailed:
    'No se ha podido descartar el partido. Comprueba que el móvil tiene espacio libre.',
  result: {
    headlines: {
      win: 'Has ganado',
      loss: 'Has perdido',
      draw: 'Empate',
      unfinished: 'Partido abandonado',
      scored: 'Victoria de %{name}',
    },
    undoCountdown: 'Deshacer · %{seconds} s',
    details: 'Detalles',
  },
};
