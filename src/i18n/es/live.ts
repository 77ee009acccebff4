import type {live as english} from '../en/live';

export const live: typeof english = {
  connection: {
    connected: 'Conectado',
    disconnected: 'Sin conexión',
    app_missing: 'Configurar',
    not_paired: 'Añadir reloj',
    api_unavailable: 'Añadir reloj',
  },
  connectionLabel: 'Reloj: %{state}',
  disconnected: {
    title: 'Reloj desconectado',
    message: 'El reloj lleva el marcador por su cuenta.',
    help: 'Ayuda',
  },
  update: {
    title: 'Actualiza la app',
    message:
      'Tu reloj tiene una versión más reciente. Sus partidos llegarán cuando actualices esta app en Google Play.',
  },
  noMatch: {
    title: 'Empieza un partido en tu reloj',
    message:
      'El marcador aparece aquí, punto a punto. El móvil puede quedarse en la bolsa.',
  },
  noWatch: {
    title: '¿Empezamos un partido?',
    message:
      'Anota en este móvil, con un toque por punto. Añade un reloj para hacerlo desde la muñeca.',
  },
  scoreOnPhone: 'Anotar en este móvil',
  followMatch: 'Seguir un partido',
  lastResult: 'Último resultado',
  onThisPhone: 'En este móvil',
  resumeScoring: 'Seguir anotando',
  callScore: 'Con voz',
  muteScore: 'Sin voz',
  share: 'Compartir en directo',
  showShareCode: 'En directo · Ver código',
  more: 'Más',
  endMatch: 'Terminar partido',
  endMatchFailed:
    'No se ha podido guardar el resultado. El partido sigue aquí.',
  saved: 'Guardado en Historial',
  matchDetails: 'Detalles del partido',
};
