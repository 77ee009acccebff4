import type {widget as english} from '../en/widget';

export const widget: typeof english = {
  emptyTitle: 'Aún no hay partidos',
  emptyMessage: 'Aquí verás tus tres últimos resultados.',
  bothSides: '%{nameA} vs %{nameB}',
  guide: {
    title: 'Widget de inicio',
    previewFailed: 'No se han podido cargar tus resultados',
    add: 'Añadir al inicio',
    addUnavailable:
      'Tu móvil no permite añadirlo desde aquí. Sigue los pasos de arriba.',
    stepsTitle: 'Cómo añadirlo a mano',
    steps: {
      hold: {
        title: 'Ve a la pantalla de inicio',
        description: 'Mantén pulsado un hueco libre.',
      },
      find: {
        title: 'Toca Widgets',
        description: 'Busca Wristpoint en la lista.',
      },
      drag: {
        title: 'Arrástralo a su sitio',
        description: 'Después, ajusta su tamaño.',
      },
    },
    note: 'Se actualiza tras cada partido, incluso con la app cerrada. Tócalo para abrir el historial.',
  },
};
