import type {backup as english} from '../en/backup';

export const backup: typeof english = {
  title: 'Copia de seguridad',
  autoBackupNote:
    'Si la copia de seguridad de Android está activada, tus partidos también se guardan en tu cuenta de Google.',
  create: {
    title: 'Guardar',
    description:
      'Un archivo con todos tus partidos terminados, sus puntos y tus notas.',
    button: 'Guardar una copia',
    lockedButton: 'Activar con Premium',
    empty: 'Aún no hay partidos que guardar',
  },
  restore: {
    title: 'Restaurar',
    description:
      'Añade los partidos de una copia a los de este móvil. No se borra nada.',
    button: 'Elegir un archivo',
  },
  summary: {
    changedTitle: 'Copia restaurada',
    unchangedTitle: 'Nada nuevo en esta copia',
    addedCount: {
      one: '%{count} partido añadido.',
      other: '%{count} partidos añadidos.',
    },
    updatedCount: {
      one: '%{count} partido actualizado.',
      other: '%{count} partidos actualizados.',
    },
    unchangedCount: {
      one: '%{count} partido ya estaba aquí.',
      other: '%{count} partidos ya estaban aquí.',
    },
    deletedCount: {
      one: '%{count} partido que eliminaste sigue eliminado.',
      other: '%{count} partidos que eliminaste siguen eliminados.',
    },
  },
  openHistory: 'Ver historial',
  chooseAgain: 'Elegir archivo',
  nothingChanged: 'No se ha cambiado nada.',
  failures: {
    not_backup: {
      title: 'No es una copia de Wristpoint',
      message:
        'Elige el archivo original cuyo nombre empieza por «wristpoint-backup».',
    },
    corrupted: {
      title: 'El archivo está incompleto o dañado',
      message: 'Descárgalo o cópialo otra vez, o guarda una copia nueva.',
    },
    newer_version: {
      title: 'La copia es de una versión más reciente',
      message: 'Actualiza Wristpoint en Google Play y vuelve a intentarlo.',
    },
    too_large: {
      title: 'El archivo es demasiado grande',
      message:
        'Una copia ocupa %{maxMegabytes} MB como máximo. Comprueba que es el archivo correcto.',
    },
    invalid_encoding: {
      title: 'El archivo tiene caracteres ilegibles',
      message: 'Elige la copia original o vuelve a guardar esta como UTF-8.',
    },
    invalid_field: {
      title: 'La copia tiene un partido dañado',
      message:
        'En el partido %{matchNumber}, «%{fieldPath}» falta o no es válido. Elige una copia sin modificar.',
    },
    impossible_result: {
      title: 'La copia tiene un resultado imposible',
      message:
        'Los puntos del partido %{matchNumber} no cuadran con su resultado. Elige una copia sin modificar.',
    },
    read_failed: {
      title: 'No se ha podido abrir el archivo',
      message:
        'Si está en la nube, descárgalo en este móvil y vuelve a intentarlo.',
    },
    save_failed: {
      title: 'No se han podido guardar los partidos',
      message: 'Comprueba el espacio libre y vuelve a intentarlo.',
    },
  },
};
