export const colors = {
  background: '#F7F3E9',
  surface: '#FFFDF8',
  surfaceMuted: '#EFEBDF',
  border: '#E6E2D4',
  borderStrong: '#8A948D',
  text: '#1B2622',
  textSecondary: '#55635C',
  primary: '#2E6F59',
  primaryTint: '#E9F3EE',
  primaryTintStrong: '#DCEEE5',
  darkSurface: '#16302A',
  onDark: '#FFFFFF',
  onDarkSecondary: '#DCEEE5',
  onDarkOverlay: 'rgba(255, 255, 255, 0.16)',
  gold: '#D8BA61',
  goldTint: '#F7EFD2',
  goldBorder: '#EBDDA8',
  goldText: '#7A5F2A',
  goldOnDark: '#F5E6B0',
  error: '#B3392F',
  errorTint: '#FBEAE7',
  scrim: 'rgba(17, 28, 24, 0.55)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export type Gradient = readonly [start: string, end: string];

/** `gradient` fills covers; `dark` on `light` has a contrast above 4.5. */
export const tints = {
  green: {
    gradient: ['#3D8B6F', '#21463C'],
    light: '#E1EEE7',
    dark: '#2A6551',
  },
  gold: { gradient: ['#B3965A', '#674F32'], light: '#F3ECDC', dark: '#6F5626' },
  blue: { gradient: ['#3F6E8C', '#1D3447'], light: '#E2E9EB', dark: '#2F5872' },
  clay: { gradient: ['#B4694A', '#64331F'], light: '#F5E6DD', dark: '#8F4A2E' },
  plum: { gradient: ['#6F5A86', '#352A47'], light: '#EBE6EA', dark: '#5B4872' },
} as const;

export type TintName = keyof typeof tints;

/** Backgrounds that carry white text, named after the periods of the prayer card. */
export const heroGradients = {
  dawn: ['#5B4A7A', '#241F3D'],
  day: ['#2E6F59', '#16302A'],
  dusk: ['#8A4A32', '#3A2030'],
  night: ['#27405C', '#111C2E'],
} as const;

/** A cover's tint, darkened to carry white text: the full player and the top of a series. */
export const playerGradients = {
  green: ['#28624E', '#0F211C'],
  gold: ['#664F24', '#241B10'],
  blue: ['#2F5872', '#101D29'],
  clay: ['#84442B', '#2B160E'],
  plum: ['#5B4872', '#1D1728'],
} as const;
