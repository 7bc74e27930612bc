import type { WidgetPalette } from './types';

interface WidgetTheme {
  /** The value of `Profile.widgetTheme`. */
  id: number;
  name: string;
  palette: WidgetPalette;
}

export const WIDGET_THEMES = [
  {
    id: 1,
    name: 'Meadow',
    palette: { gradientStart: '#9BE556', gradientEnd: '#4DB800', text: '#10240A', pill: '#CDF2A8' },
  },
  {
    id: 2,
    name: 'Night',
    palette: { gradientStart: '#2B3F4A', gradientEnd: '#0E171B', text: '#F1F7FB', pill: '#3F5663' },
  },
  {
    id: 3,
    name: 'Sea',
    palette: { gradientStart: '#0A76B0', gradientEnd: '#173C8F', text: '#FFFFFF', pill: '#0F2F6B' },
  },
  {
    id: 4,
    name: 'Dawn',
    palette: { gradientStart: '#FFD166', gradientEnd: '#FF8A70', text: '#3A1500', pill: '#FFEBCB' },
  },
  {
    id: 5,
    name: 'Lavender',
    palette: { gradientStart: '#7F52D9', gradientEnd: '#46278F', text: '#FFFFFF', pill: '#361C73' },
  },
  {
    id: 6,
    name: 'Paper',
    palette: { gradientStart: '#FFFDF7', gradientEnd: '#EFE6D2', text: '#2B2618', pill: '#E6D9BB' },
  },
] as const satisfies WidgetTheme[];

export function getWidgetPalette(widgetTheme: number): WidgetPalette {
  return (WIDGET_THEMES.find(({ id }) => id === widgetTheme) ?? WIDGET_THEMES[0]).palette;
}
