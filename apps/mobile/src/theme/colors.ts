export type AccentName = 'green' | 'blue' | 'orange' | 'purple' | 'red' | 'teal';

/** `text` has a contrast of at least 4.5:1 on `tint`, `surface` and `background`. */
export interface Accent {
  text: string;
  tint: string;
  edge: string;
}

const brandColors = {
  primary: '#58CC02',
  primaryEdge: '#478700',
  onPrimary: '#10240A',
  primaryGradient: ['#9BE556', '#58CC02', '#4DB800'] as const,
  /** A translucent white for shapes and pills on a gradient. */
  gradientOverlay: 'rgba(255, 255, 255, 0.35)',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Colors = typeof brandColors &
  Record<'background' | 'surface' | 'border' | 'text' | 'textSecondary', string> &
  Record<AccentName, Accent>;

export const darkColors: Colors = {
  ...brandColors,
  background: '#121C21',
  surface: '#1C2A31',
  border: '#34464F',
  text: '#F1F7FB',
  textSecondary: '#A5B6BF',
  green: { text: '#79D634', tint: '#1F3A1A', edge: '#478700' },
  blue: { text: '#49C0F8', tint: '#143344', edge: '#1B6A91' },
  orange: { text: '#FF9F43', tint: '#3A2A16', edge: '#8F5610' },
  purple: { text: '#B79BFF', tint: '#2C2748', edge: '#5F4BA3' },
  red: { text: '#FF8078', tint: '#43232A', edge: '#9C3533' },
  teal: { text: '#3FD6C0', tint: '#123835', edge: '#1B7A6E' },
};

export const lightColors: Colors = {
  ...brandColors,
  background: '#F7F7FA',
  surface: '#FFFFFF',
  border: '#E0E0E5',
  text: '#1E1E28',
  textSecondary: '#5C5C6B',
  green: { text: '#2F7300', tint: '#E6F8D4', edge: '#58CC02' },
  blue: { text: '#086FA3', tint: '#DDF4FF', edge: '#84D0F5' },
  orange: { text: '#A84D00', tint: '#FFF0DC', edge: '#FFC680' },
  purple: { text: '#6A42BA', tint: '#EEE7FC', edge: '#C3ADF2' },
  red: { text: '#C2291D', tint: '#FFE6E4', edge: '#F58E85' },
  teal: { text: '#06705F', tint: '#D7F6F0', edge: '#74D6C5' },
};
