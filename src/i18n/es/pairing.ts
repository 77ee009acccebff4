import type {pairing as english} from '../en/pairing';

export const pairing: typeof english = {
  title: 'Conecta tu reloj',
  states: {
    api_unavailable: {
      title: 'Wear OS no está configurado',
      message: 'Este móvil necesita antes la app de tu reloj.',
    },
    not_paired: {
      title: 'No hay ningún reloj vinculado',
      message: 'Wristpoint funciona con relojes Wear OS.',
    },
    app_missing: {
      title: 'Añade Wristpoint a tu reloj',
      message: 'Tu reloj está vinculado, pero aún no tiene la app.',
    },
    disconnected: {
      title: 'Tu reloj está fuera de alcance',
      message: 'Volverá a conectarse en cuanto esté cerca.',
    },
    connected: {
      title: 'Tu reloj está conectado',
      message: 'Todo listo para jugar.',
    },
  },
  steps: {
    installCompanion: {
      title: 'Instala la app de tu reloj',
      detail: 'Por ejemplo, Pixel Watch o Galaxy Wearable.',
    },
    enableBluetooth: {
      title: 'Activa el Bluetooth',
      detail: 'En el móvil y en el reloj.',
    },
    pairWatch: {
      title: 'Vincula tu reloj',
      detail: 'Usa la app del fabricante.',
    },
    openApp: {
      title: 'Abre Wristpoint en el reloj',
      detail: 'Está en la Play Store del reloj.',
    },
    openStore: {
      title: 'Abre Play Store en el reloj',
      detail: 'Está en su lista de apps.',
    },
    installApp: {
      title: 'Instala Wristpoint',
      detail: 'Búscala por su nombre. Es gratis.',
    },
    moveCloser: {
      title: 'Acerca el móvil',
      detail: 'Suele bastar con dejar la bolsa junto a la red.',
    },
    checkBattery: {
      title: 'Mira la batería del reloj',
      detail: 'El ahorro de batería puede apagar el Bluetooth.',
    },
    startMatch: {
      title: 'Toca Nuevo partido en el reloj',
      detail: 'Y luego Empezar. El reloj recuerda tus ajustes.',
    },
    scorePoint: {
      title: 'Toca el lado que gana el punto',
      detail: 'O usa la corona o los botones.',
    },
    undoPoint: {
      title: 'Mantén pulsado para deshacer',
      detail: 'Desliza a la izquierda para ver el menú.',
    },
  },
  note: 'Los partidos se guardan en el reloj y llegan al móvil cuando vuelve a conectarse.',
  openBluetoothSettings: 'Abrir ajustes de Bluetooth',
  checkAgain: 'Volver a comprobar',
  stillNotConnected: 'Aún no hay conexión.',
};
