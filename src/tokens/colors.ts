import type { City } from '@/types/api';

/** Each name is also a class suffix in kebab case: `bg-primary-background`, `text-secondary`. */
export const LIGHT_PALETTE = {
  background: '#f5f8f9',
  card: '#ffffff',
  control: '#ebf0f2',
  border: '#e0e7ea',
  inputBorder: '#838f99',
  content: '#111b20',
  secondary: '#5b6570',
  primary: '#07736a',
  primaryBackground: '#e2f4f1',
  onPrimary: '#ffffff',
  info: '#1d4ed8',
  infoBackground: '#e6edfc',
  warning: '#9a5b06',
  warningBackground: '#fdf1dc',
  danger: '#c42525',
  dangerBackground: '#fdeaea',
  success: '#15733a',
  successBackground: '#e3f5e9',
  /** Text and icons on a gradient or the camera preview. */
  onDark: '#ffffff',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0a1013',
  card: '#151d21',
  control: '#1e282d',
  border: '#263238',
  inputBorder: '#62717a',
  content: '#e9eef0',
  secondary: '#9ba7b0',
  primary: '#3ccfc0',
  primaryBackground: '#10302e',
  onPrimary: '#04211e',
  info: '#8fb2ff',
  infoBackground: '#18264a',
  warning: '#f5c15c',
  warningBackground: '#382b10',
  danger: '#ff8f8f',
  dangerBackground: '#3d1a1c',
  success: '#6bdc95',
  successBackground: '#12301f',
  onDark: '#ffffff',
};

/** A foreground colour that has a matching tinted background. */
export type Tone = 'primary' | 'info' | 'warning' | 'danger' | 'success' | 'secondary';

export const TONE_BACKGROUND_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-background',
  info: 'bg-info-background',
  warning: 'bg-warning-background',
  danger: 'bg-danger-background',
  success: 'bg-success-background',
  secondary: 'bg-control',
};

export type Gradient = readonly [startColor: string, endColor: string];

export const BRAND_GRADIENT: Gradient = ['#07736a', '#063f45'];

export const CITY_GRADIENTS: Record<City, Gradient> = {
  Sydney: BRAND_GRADIENT,
  Melbourne: ['#2b4fc0', '#1b2463'],
  Brisbane: ['#b4500f', '#6e2412'],
};
