import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  unlockPremium: 'Consigue Premium',
  premiumOwned: 'Todo está desbloqueado.',
  playSection: 'Juego',
  matchesSection: 'Tus partidos',
  haptics: 'Vibración',
  spokenScore: 'Cantar el marcador',
  language: 'Idioma',
  languageNames: {en: 'English', es: 'Español'},
  version: 'Versión %{version}',
  userName: {
    title: 'Tu nombre',
    label: 'Nombre',
    notSet: 'Sin indicar',
    description:
      'Sustituye a «Yo» para los espectadores y en los resultados que compartas.',
  },
  defaultFormat: {
    title: 'Formato habitual',
    perSport: 'Por deporte',
    sport: 'Deporte',
    descriptions: {
      tennis:
        'Los partidos de tenis empiezan con estas reglas, en el reloj y en el móvil.',
      padel:
        'Los partidos de pádel empiezan con estas reglas, en el reloj y en el móvil.',
    },
  },
};
