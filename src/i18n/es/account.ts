import type {account as english} from '../en/account';

export const account: typeof english = {
  title: 'Cuenta',
  signIn: 'Iniciar sesión',
  signInHint: 'Solo hace falta para compartir en directo',
  signedIn: 'Sesión iniciada como %{email}',
  emailStep: {
    title: 'Entra para compartir',
    message: 'Te enviaremos un código por correo. Sin contraseñas.',
    expiredTitle: 'Vuelve a iniciar sesión',
    expiredMessage:
      'Tu sesión se ha cerrado en este móvil. Te enviaremos un código nuevo.',
    pausedMessage:
      'El directo está en pausa. Seguirá con el mismo enlace en cuanto inicies sesión.',
    label: 'Correo electrónico',
    invalid: 'Escribe un correo como nombre@example.com',
    privacy:
      'Solo usamos tu correo para iniciar sesión. Tu historial se queda en este móvil.',
    submit: 'Enviar código',
  },
  codeStep: {
    title: 'Revisa tu correo',
    sentTo: 'Hemos enviado un código de 6 cifras a',
    validity: 'Caduca en 10 minutos.',
    label: 'Código de acceso',
    verifying: 'Iniciando sesión…',
    wrongCode: 'Código incorrecto o caducado',
    wrongCodeHint: 'Revisa el último correo o pide otro código.',
    resend: 'Reenviar',
    resendCountdown: 'Reenviar en %{seconds} s',
    resent: 'Código nuevo enviado',
    changeEmail: 'Cambiar correo',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus partidos y Premium se quedan en este móvil.',
    sharingMessage:
      'También dejarás de compartir en directo. Tus partidos y Premium se quedan en este móvil.',
    done: 'Sesión cerrada',
    failed:
      'No se ha podido dejar de compartir y tu sesión sigue abierta. %{hint}',
  },
  deletion: {
    label: 'Eliminar mis datos de la nube',
    title: '¿Eliminar tus datos de la nube?',
    message:
      'Tu cuenta se eliminará para siempre y los enlaces que hayas compartido dejarán de funcionar. Tus partidos y Premium se quedan en este móvil.',
    done: 'Tus datos de la nube se han eliminado',
    failed: 'No se han podido eliminar tus datos. %{hint}',
    signInFirst:
      'No se ha eliminado nada. Inicia sesión y vuelve a intentarlo.',
  },
  failures: {
    unreachableTitle: 'Sin conexión',
    unreachableHint: 'Revisa tu conexión y vuelve a intentarlo.',
    rateLimitedTitle: 'Demasiados intentos',
    rateLimitedHint: {
      one: 'Vuelve a intentarlo en %{count} minuto.',
      other: 'Vuelve a intentarlo en %{count} minutos.',
    },
    serverHint: 'El problema es nuestro. Vuelve a intentarlo en un momento.',
  },
};
