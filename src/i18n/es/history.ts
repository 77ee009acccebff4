import type {history as english} from '../en/history';

export const history: typeof english = {
  list: 'Partidos',
  sportFilter: 'Deporte',
  allSports: 'Todos',
  won: {one: '%{count} ganado', other: '%{count} ganados'},
  lost: {one: '%{count} perdido', other: '%{count} perdidos'},
  loadFailed:
    'No se han podido cargar tus partidos. Siguen guardados en este móvil.',
  startMatch: 'Empezar un partido',
  search: {
    open: 'Buscar partidos',
    field: 'Nombre o nota',
    close: 'Cerrar la búsqueda',
  },
  empty: {
    title: 'Aún no hay partidos',
    message: 'Cada partido que juegues se guarda aquí automáticamente.',
  },
  noResults: {
    title: 'Sin resultados',
    searchMessage: 'Ningún nombre ni nota de esta lista contiene «%{query}».',
    sportMessage: 'Tus partidos de este deporte aparecerán aquí.',
    showAll: 'Ver todos los partidos',
  },
  hidden: {
    title: {
      one: '%{count} partido anterior oculto',
      other: '%{count} partidos anteriores ocultos',
    },
    description: 'No se pierde nada. Premium muestra todo tu historial.',
  },
};
