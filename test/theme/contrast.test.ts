import {coverColors, palettes, tones} from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...Object.values(tones).flatMap(({foreground, background}) => [
    [foreground, background],
    ['text', background],
  ]),
  ...['text', 'textSecondary', 'primary', 'accent', 'error'].flatMap(color => [
    [color, 'background'],
    [color, 'card'],
  ]),
  ['textSecondary', 'divider'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onHeaderAccent', 'headerAccent'],
  ['onSnackbar', 'snackbar'],
  ['snackbarAction', 'snackbar'],
];

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  it.each(TEXT_PAIRS)(
    'meets WCAG AA for %s on %s',
    (foreground, background) => {
      expect(
        computeContrast(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(coverColors)('meets WCAG AA on the cover color %s', coverColor => {
    expect(computeContrast(palette.onCover, coverColor)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
