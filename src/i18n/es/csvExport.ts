import type {csvExport as english} from '../en/csvExport';

export const csvExport: typeof english = {
  title: 'Exportar CSV',
  empty: 'No hay nada que exportar',
  failed: 'No se ha podido crear el archivo. Comprueba el espacio libre.',
};
