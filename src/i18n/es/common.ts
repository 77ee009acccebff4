import type {common as english} from '../en/common';

export const common: typeof english = {
  appName: 'Wristpoint',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  loading: 'Cargando',
  premium: 'Premium',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  errorTitle: 'Algo ha fallado',
  characterCount: '%{length} de %{maxLength} caracteres',
  tabs: {
    live: 'En directo',
    history: 'Historial',
    stats: 'Estadísticas',
    settings: 'Ajustes',
  },
  updated: {
    justNow: 'Actualizado ahora',
    minutesAgo: 'Actualizado hace %{minutes} min',
    hoursAgo: 'Actualizado hace %{hours} h',
    daysAgo: {
      one: 'Actualizado hace %{count} día',
      other: 'Actualizado hace %{count} días',
    },
  },
  datePatterns: {
    short: 'D MMM',
    weekday: 'ddd D MMM',
    weekdayTime: 'ddd D MMM, H:mm',
    long: 'D [de] MMMM [de] YYYY',
    monthTitle: 'MMMM [de] YYYY',
    shortMonth: 'MMM',
  },
};
