export const colors = {
  background: '#000000',
  surface: '#0E0E10',
  surfaceRaised: '#17181C',
  /** Fill of a selected chip or segment. */
  surfaceInverse: '#FFFFFF',
  /** Fill of losses, tracks and snackbars. */
  neutral: '#2C2F35',
  border: 'rgba(255, 255, 255, 0.08)',
  heroBorder: 'rgba(255, 52, 52, 0.32)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  ripple: 'rgba(255, 255, 255, 0.16)',

  text: '#FFFFFF',
  textSecondary: '#A3A3A8',
  /** Text on white, lime and gold fills. */
  textInverse: '#000000',

  accent: '#C91D24',
  accentText: '#FF5B57',
  accentSurface: '#341013',

  win: '#C0E048',

  gold: '#F1BE4C',
  goldSurface: '#221A0A',
  goldSurfaceRaised: '#382C13',
  goldBorder: 'rgba(241, 190, 76, 0.36)',

  /** Fill of a box on a side panel. */
  panelInset: 'rgba(0, 0, 0, 0.3)',
  sideA: '#E5343B',
  sideB: '#7C808B',
} as const;

export type ColorName = keyof typeof colors;

/** Evenly spaced color stops. */
export const gradients = {
  primary: ['#A3121A', '#D9202A', '#A3121A'],
  sideA: ['#DE222B', '#7D0B11'],
  sideB: ['#34373F', '#17181C'],
  gold: [colors.goldSurface, colors.surface],
} as const;

export type GradientName = keyof typeof gradients;
