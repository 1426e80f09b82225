import { PALETTES } from '../palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [dark, light] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.entries(PALETTES))('%s', (_scheme, palette) => {
  test.each(['canvas', 'card', 'inset'])('text and field edges can be seen on %s', (ground) => {
    for (const tone of ['text', 'second', 'muted', 'accent', 'good', 'warning', 'bad']) {
      expect(contrast(palette[tone], palette[ground])).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(3);
  });

  test.each(['accent', 'bad'])('a label can be read on a button filled with %s', (fill) => {
    expect(contrast(palette.onAccent, palette[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
