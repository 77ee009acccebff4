import type {bigScore as english} from '../en/bigScore';

export const bigScore: typeof english = {
  title: 'Ampliar',
  emptyTitle: 'No hay partido en juego',
  emptyMessage: 'El próximo partido que empieces aparecerá aquí.',
};
