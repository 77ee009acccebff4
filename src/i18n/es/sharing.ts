import type {sharing as english} from '../en/sharing';

export const sharing: typeof english = {
  title: 'Compartir en directo',
  status: 'Compartiendo',
  lifetime: 'Dura 12 horas',
  matchEnded: 'Terminado',
  starting: 'Creando tu enlace…',
  qrCode: 'Código QR del enlace',
  scanHint: 'Escanéalo y sigue el partido sin app.',
  copyLink: 'Copiar enlace',
  linkCopied: 'Enlace copiado',
  sendLink: 'Enviar enlace',
  sendFailed: 'No se ha podido abrir el menú de compartir. Copia el enlace.',
  invitation: 'Sigue en directo %{sideAName} contra %{sideBName}: %{link}',
  preview: 'Lo que ve el público',
  addName: 'Mostrar tu nombre en vez de «Yo»',
  startFailed: 'No se ha podido compartir',
  notPurchased: 'Google Play no ha confirmado tu compra de Premium.',
  retrying: {
    tag: 'Sin enviar',
    title: 'El marcador no llega',
    message: 'Sigue jugando. Se enviará en cuanto vuelva la conexión.',
  },
  stop: {
    label: 'Dejar de compartir',
    title: '¿Dejar de compartir?',
    message:
      'El código y el enlace dejarán de funcionar para todos. Tu partido no cambia.',
    confirm: 'Detener',
    cancel: 'Seguir compartiendo',
  },
  stopped: {
    title: 'Ya no se comparte',
    message:
      'El público ya no recibe el marcador. Si vuelves a compartir, tendrás un código nuevo.',
    pendingMessage:
      'Ya no se envían puntos. El enlace dejará de funcionar en cuanto vuelva la conexión.',
    action: 'Volver a compartir',
  },
  result: {
    title: 'Sigue compartido',
    message: 'Este resultado se ve hasta que caduque el enlace.',
    stoppingTitle: 'Dejando de compartir…',
    stoppingMessage:
      'El enlace dejará de funcionar cuando tengas conexión y la sesión iniciada.',
  },
  noMatch: {
    title: 'No hay partido en juego',
    message: 'Empieza el siguiente y tus amigos podrán seguirlo punto a punto.',
  },
  notification: {
    title: 'Compartiendo tu marcador',
    text: 'El público puede seguirlo hasta que acabe el partido.',
  },
};
