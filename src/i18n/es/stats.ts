import type {stats as english} from '../en/stats';

export const stats: typeof english = {
  loadFailed:
    'No se han podido cargar tus estadísticas. Tus partidos siguen en este móvil.',
  period: {
    title: 'Periodo',
    selected: 'Periodo: %{period}',
    months: '%{monthCount} meses',
    allTime: 'Todo',
  },
  winRate: 'Victorias',
  byMonth: {title: 'Por mes', won: 'Victorias', lost: 'Derrotas'},
  averageDuration: 'Duración media',
  tiebreaksWon: 'Tie-breaks ganados',
  bestStreak: 'Mejor racha',
  headToHead: {
    title: 'Cara a cara',
    allTime: 'En total',
    recentForm: 'Últimos resultados',
    showMore: 'Ver más rivales',
    empty:
      'Pon nombre a tus rivales para ver tu balance contra cada uno. Puedes editar cualquier partido en el historial.',
  },
  empty: {
    title: 'Aún no hay estadísticas',
    message:
      'Juega un partido para ver tu porcentaje de victorias y tu racha. No cuentan los que anotas para otros.',
  },
  emptyPeriod: {
    title: 'Sin partidos en este periodo',
    message:
      'Solo cuentan los partidos que has jugado tú. Prueba con un periodo más largo.',
    action: 'Ver todo',
  },
  emptyOpponent: {
    title: 'No quedan partidos',
    message: 'En tu historial no hay ningún partido contra %{name}.',
    action: 'Volver a Estadísticas',
  },
};
