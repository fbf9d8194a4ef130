import { darkColors, lightColors, roomColors } from './colors';

// The formulas of WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineRoles(foregroundRoles, backgroundRoles) {
  return foregroundRoles.flatMap((foreground) => backgroundRoles.map((background) => [foreground, background]));
}

const TONES = ['accent', 'success', 'warning', 'danger', 'info', 'neutral'];

const TEXT_PAIRS = [
  ...combineRoles(['text', 'textMuted'], ['background', 'surface', 'neutralFill', 'accentFill']),
  ...combineRoles(TONES, ['background', 'surface']),
  ...TONES.map((tone) => [tone, `${tone}Fill`]),
  ...combineRoles(['onHeader', 'onHeaderMuted'], ['header', 'headerInset']),
  ...combineRoles(['onToast', 'toastAction'], ['toast', 'toastDanger']),
  ['onAction', 'action'],
  ['onProgress', 'progress'],
  ['onDestructive', 'destructive'],
];

const GRAPHIC_PAIRS = [
  ...combineRoles(['inputBorder'], ['background', 'surface']),
  ...combineRoles(['progress'], ['surface', 'accentFill', 'neutralFill']),
  ['onHeader', 'headerTrack'],
];

it('measures black on white as 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('gives %s graphics on %s a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

it.each([
  ...combineRoles(['text', 'textMuted'], ['stage', 'panel', 'selfView']),
  ['text', 'control'],
  ['onAction', 'controlActive'],
  ['onDestructive', 'leave'],
])('gives %s on %s in the room a contrast of at least 4.5', (foreground, background) => {
  expect(getContrastRatio(darkColors[foreground], roomColors[background])).toBeGreaterThanOrEqual(4.5);
});
