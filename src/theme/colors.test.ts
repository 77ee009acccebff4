import {colors, gradients} from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'surface', 'surfaceRaised'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'neutral', 'accent', 'accentSurface', 'goldSurface'],
  textSecondary: [...SURFACES, 'neutral', 'accentSurface', 'goldSurface'],
  textInverse: ['surfaceInverse', 'win', 'gold'],
  accentText: [...SURFACES, 'accentSurface'],
  gold: [...SURFACES, 'neutral', 'goldSurface', 'goldSurfaceRaised'],
  win: SURFACES,
};

describe.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
  'color %s',
  (textColor, backgrounds) => {
    it.each(backgrounds)(
      'has a contrast of at least 4.5:1 on %s',
      background => {
        const ratio = getContrastRatio(colors[textColor], colors[background]);

        expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      },
    );
  },
);

describe('gradients', () => {
  it.each([...new Set(Object.values(gradients).flat())])(
    'give text a contrast of at least 4.5:1 at the stop %s',
    stopColor => {
      const ratio = getContrastRatio(colors.text, stopColor);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
