import type {premium as english} from '../en/premium';

export const premium: typeof english = {
  offerTitle: 'Cada partido.\nCada dato.',
  offerMessage: 'Pago único. Sin suscripción ni anuncios.',
  ownedTitle: 'Ya tienes Premium',
  ownedMessage: 'Gracias. Lo tienes todo, para siempre.',
  benefits: {
    history: {
      title: 'Historial ilimitado',
      description: 'Sin el límite de %{limit} partidos',
      hiddenMatches: {
        one: 'Te espera %{count} partido más',
        other: 'Te esperan %{count} partidos más',
      },
    },
    stats: {
      title: 'Estadísticas',
      description: 'Victorias, rachas y rivales',
    },
    spectators: {
      title: 'Modo espectador',
      description: 'Tu marcador, en directo',
    },
    export: {
      title: 'Exportación y copias',
      description: 'CSV para hojas de cálculo',
    },
  },
  buy: 'Comprar por %{price}',
  loadingPrice: 'Consultando el precio',
  restore: 'Restaurar',
  checkPayment: 'Volver a comprobar',
  cancelled: 'Compra cancelada. No se te ha cobrado.',
  stillPending: 'Google Play sigue esperando el pago.',
  unlocked: 'Premium activado',
  notices: {
    pending: {
      title: 'Pendiente',
      message: 'Premium se activará en cuanto Google Play confirme el pago.',
    },
    storeUnavailable: {
      title: 'Google Play no responde',
      message: 'Comprueba tu conexión y tu sesión de Google Play.',
    },
    buyFailed: {
      title: 'La compra ha fallado',
      message: 'Inténtalo de nuevo. Si ya has pagado, toca Restaurar.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      message: 'Usa en Google Play la cuenta con la que compraste Premium.',
    },
  },
};
