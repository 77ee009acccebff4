import type {matchDetail as english} from '../en/matchDetail';

export const matchDetail: typeof english = {
  title: 'Partido',
  loadFailed:
    'No se ha podido cargar el partido. Sigue guardado en este móvil.',
  momentum: {
    title: 'Dinámica',
    caption: 'Ventaja en puntos',
    biggestLeads:
      'Mayor ventaja en puntos: %{nameA} %{leadA}, %{nameB} %{leadB}',
  },
  statistics: {
    servePoints: 'Puntos ganados al saque',
    decidingPoints: {
      golden: 'Puntos de oro ganados',
      silver: 'Puntos de plata ganados',
      star: 'Star points ganados',
    },
    longestRun: 'Mejor racha de puntos',
  },
  games: {
    title: 'Juego a juego',
    setFilter: 'Set',
    kinds: {hold: 'Al saque', break: 'Break', tiebreak: 'Tie-break'},
  },
  notes: {title: 'Notas', add: 'Añadir una nota'},
  edit: {
    title: 'Editar partido',
    userSide: 'Tu lado',
    opponent: 'Rival',
    opponents: 'Rivales',
    sides: {A: 'Lado 1', B: 'Lado 2'},
    notesPlaceholder: 'Qué ha funcionado y qué hay que entrenar',
    saved: 'Cambios guardados',
    saveFailed: 'No se han podido guardar los cambios. Inténtalo de nuevo.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Los nombres y las notas se quedarán como estaban.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  delete: {
    action: 'Eliminar partido',
    title: '¿Eliminar este partido?',
    message: 'Se quitará de tu historial, de tus estadísticas y del widget.',
    done: 'Partido eliminado',
    failed: 'No se ha podido eliminar el partido. Inténtalo de nuevo.',
    undoFailed: 'No se ha podido recuperar el partido.',
  },
  unavailable: {
    hidden: {
      title: 'Este partido está oculto',
      message:
        'Sigue guardado en este móvil. Premium muestra todo tu historial.',
      action: 'Desbloquear Premium',
    },
    running: {
      title: 'Este partido sigue en juego',
      message: 'El resultado y las estadísticas estarán aquí cuando termine.',
      action: 'Ver el marcador',
    },
    deleted: {
      title: 'Este partido se eliminó',
      message: 'Ya no forma parte de tu historial ni de tus estadísticas.',
      action: 'Ir al historial',
    },
    unknown: {
      title: 'Partido no encontrado',
      message: 'Este partido no está guardado en este móvil.',
      action: 'Ir al historial',
    },
  },
  share: {
    action: 'Compartir resultado',
    failed: 'No se ha podido compartir el resultado. Inténtalo de nuevo.',
    sides: '%{sideAName} contra %{sideBName}',
    winner: 'Victoria: %{name}',
    signature: 'Anotado con Wristpoint',
    points: '%{pointsA}–%{pointsB} puntos',
    headlines: {
      decided: 'Juego, set\ny partido.',
      draw: 'Máxima\nigualdad.',
      unfinished: 'Esto no\nacaba aquí.',
    },
  },
};
