import { hex as getContrast } from 'wcag-contrast';

import { WIDGET_THEMES } from './widgetThemes';

it.each(WIDGET_THEMES)('keeps a text contrast of 4.5:1 in the $name theme', ({ palette }) => {
  const { text, ...backgrounds } = palette;
  const contrasts = Object.values(backgrounds).map((background) => getContrast(text, background));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
