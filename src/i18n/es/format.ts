import type {format as english} from '../en/format';

export const format: typeof english = {
  moreRules: 'Más reglas',
  standardRules: 'Estándar',
  tiebreakOnly: {
    name: 'Solo tie-break',
    description: 'Un tie-break a 10 puntos decide el partido.',
  },
  bestOf: {
    title: 'Sets',
    '1': {name: '1 set', description: 'Un set decide el partido.'},
    '3': {name: 'Mejor de 3', description: 'Gana quien se lleve 2 sets.'},
    '5': {name: 'Mejor de 5', description: 'Gana quien se lleve 3 sets.'},
  },
  deuceMode: {
    title: 'En iguales',
    advantage: {
      name: 'Con ventaja',
      shortName: 'Ventaja',
      description: 'Se juega hasta sacar dos puntos de diferencia.',
    },
    golden: {
      name: 'Punto de oro',
      shortName: 'Oro',
      description: 'Sin ventaja: el siguiente punto decide el juego.',
    },
    silver: {
      name: 'Punto de plata',
      shortName: 'Plata',
      description: 'Una ventaja y después un punto decide el juego.',
    },
    star: {
      name: 'Star point',
      shortName: 'Star',
      description: 'Dos ventajas y después un punto decide el juego.',
    },
  },
  setType: {
    title: 'Tipo de set',
    standard: {
      shortName: 'Normal',
      description: 'A 6 juegos, con dos de diferencia.',
    },
    short: {
      name: 'Set corto',
      shortName: 'Corto',
      description: 'A 4 juegos, con tie-break en el 4–4.',
    },
    pro: {
      name: 'Pro set',
      shortName: 'Pro',
      description: 'A 8 juegos, con tie-break en el 8–8.',
    },
  },
  tiebreakAt6: {
    title: 'Tie-break en 6–6',
    enabledDescription: 'A 7 puntos, con dos de diferencia.',
    disabledDescription: 'Se juega hasta sacar dos juegos de diferencia.',
    disabledName: 'Sin tie-break',
  },
  finalSet: {
    title: 'Último set',
    full: {name: 'Set completo', description: 'Se juega como los demás.'},
    super10: {
      name: 'Súper tie-break',
      description: 'Un tie-break a 10 sustituye al set.',
    },
    tiebreak10: {
      name: 'Tie-break final a 10',
      description: 'Set completo, con el tie-break a 10.',
    },
    advantage: {
      name: 'Sin tie-break final',
      description: 'Set completo, con dos juegos de diferencia.',
    },
  },
};
