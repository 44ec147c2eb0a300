const dark = {
  background: '#1C1C1E',
  sidebar: '#151517',
  card: '#2C2C2E',
  fill: '#3A3A3C',
  border: '#3A3A3D',
  code: '#1C1C1E',
  foreground: '#FFFFFF',
  muted: '#A8A8AF',
  primary: '#0A6FE0',
  destructive: '#D70015',
  link: '#64B2FF',
  success: '#30D158',
  warning: '#FFA726',
  danger: '#FF7B73',
  keyword: '#C9A7FF',
  /** The selected option of a segmented control. */
  segment: '#1C1C1E',
  white: '#FFFFFF',
};

export type ColorToken = keyof typeof dark;
export type Palette = Record<ColorToken, string>;

const light: Palette = {
  background: '#F2F2F7',
  sidebar: '#E9E9EF',
  card: '#FFFFFF',
  fill: '#E5E5EA',
  border: '#DCDCE1',
  code: '#F5F5F8',
  foreground: '#111113',
  muted: '#5F5F66',
  primary: '#0A6FE0',
  destructive: '#D70015',
  link: '#005FC7',
  success: '#17702F',
  warning: '#9A4D00',
  danger: '#C70014',
  keyword: '#6B3FC9',
  segment: '#FFFFFF',
  white: '#FFFFFF',
};

export const PALETTES = { dark, light };
export type ColorScheme = keyof typeof PALETTES;

/** The workspace draws the app's mark in the colour of the open connection. */
export const MARK_COLORS = {
  blue: '#0A6FE0',
  green: '#1E8E3E',
  orange: '#C75B00',
  red: '#D70015',
  purple: '#6B3FC9',
};

export const SERIES_COLORS = [
  '#3D9BFF',
  '#2FC4A5',
  '#FFB340',
  '#A98BFF',
  '#FF7EA8',
  '#8CC63F',
  '#FF7A45',
  '#4DD0E1',
  '#D96BE0',
  '#C9A227',
  '#6674E8',
  '#B9826A',
] as const;
export const OTHER_SERIES_COLOR = '#8E8E93';
