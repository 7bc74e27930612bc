import { hex as getContrast } from 'wcag-contrast';

import { darkColors, lightColors } from './colors';

const ACCENTS = ['green', 'blue', 'orange', 'purple', 'red', 'teal'];

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_name, colors) => {
  it.each(ACCENTS)('keeps a text contrast of 4.5:1 with %s', (name) => {
    const backgrounds = [colors[name].tint, colors.surface, colors.background];
    const contrasts = [colors[name].text, colors.text, colors.textSecondary].flatMap((text) =>
      backgrounds.map((background) => getContrast(text, background)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
