import type {startup as english} from '../en/startup';

export const startup: typeof english = {
  failedTitle: 'No se han podido abrir tus partidos',
  failedMessage:
    'No se ha borrado nada. Comprueba que el móvil tiene espacio libre y que Wristpoint está actualizada.',
  crashMessage: 'Tus partidos están a salvo. Reinicia la app para continuar.',
  restart: 'Reiniciar',
};
