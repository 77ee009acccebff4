import type {follow as english} from '../en/follow';

export const follow: typeof english = {
  title: 'Seguir un partido',
  codeEntry: {
    title: 'Escribe el código',
    message: 'Pide a quien juega su código de 6 caracteres.',
    label: 'Código del partido',
    submit: 'Seguir el partido',
  },
  incompleteCode: {
    title: 'Código incompleto',
    hint: 'Escribe los 6 caracteres.',
  },
  notFound: {
    title: 'Código no encontrado',
    hint: 'Revisa el código. Solo dura 12\u00a0horas.',
    action: 'Escribir un código',
  },
  reconnecting: {
    title: 'Reconectando…',
    message: 'El marcador se actualizará automáticamente.',
  },
  stopped: {
    title: 'Ya no se comparte',
    message: 'Han dejado de compartir el partido o el código ha caducado.',
    action: 'Seguir otro partido',
  },
  waitingForFirstPoint: 'Esperando el primer punto',
  waitingForUpdates: 'Esperando novedades',
  matchEnded: 'Partido terminado',
  winner: 'Victoria de %{name}',
};
