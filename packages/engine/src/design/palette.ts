import type { Metric } from '../schemas/vocabulary';

/** The color tokens that the app and the admin page share. */
export interface Palette {
  page: string;
  card: string;
  input: string;
  tabBar: string;
  text: string;
  secondaryText: string;
  brand: string;
  /** A translucent warm tint, for selected and secondary backgrounds. */
  brandTint: string;
  onBrand: string;
  buttonGradient: readonly [string, string];
  headerGradient: readonly [string, string];
  onHeader: string;
  /** Decoration only: it fails WCAG AA as text on the light page. */
  accent: string;
  border: string;
  /** The outline of a control, at 3:1 or more against the page. */
  outline: string;
  success: string;
  successTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  scrim: string;
  metrics: Record<Metric, string>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#F7F3EC',
  card: '#FFFFFF',
  input: '#EFE9DF',
  tabBar: '#FBF8F2',
  text: '#2B2722',
  secondaryText: 'rgba(43, 39, 34, 0.69)',
  brand: '#74634D',
  brandTint: 'rgba(183, 155, 110, 0.14)',
  onBrand: '#FFFFFF',
  buttonGradient: ['#806E56', '#665845'],
  headerGradient: ['#5A4D3D', '#75644C'],
  onHeader: '#FFFFFF',
  accent: '#B79B6E',
  border: 'rgba(43, 39, 34, 0.08)',
  outline: '#94856F',
  success: '#256B47',
  successTint: '#E4F1E9',
  warning: '#84540F',
  warningTint: '#F8ECD6',
  danger: '#A13D2D',
  dangerTint: '#F9E7E2',
  scrim: 'rgba(26, 23, 20, 0.55)',
  metrics: { hydration: '#4F7F9E', texture: '#8E789E', pores: '#5E8D70', aging: '#B5705F' },
};

export const DARK_PALETTE: Palette = {
  page: '#1A1714',
  card: '#241F1A',
  input: '#2E2823',
  tabBar: '#1F1B17',
  text: '#F2EDE3',
  secondaryText: 'rgba(242, 237, 227, 0.66)',
  brand: '#B7A083',
  brandTint: 'rgba(183, 160, 131, 0.12)',
  onBrand: '#1A1714',
  buttonGradient: ['#D0BE9F', '#B7A083'],
  headerGradient: ['#2E2720', '#4A3E30'],
  onHeader: '#F2EDE3',
  accent: '#CBAE80',
  border: 'rgba(242, 237, 227, 0.1)',
  outline: '#857763',
  success: '#8FD0A8',
  successTint: '#22322A',
  warning: '#E5BD78',
  warningTint: '#372C1A',
  danger: '#F0A08E',
  dangerTint: '#3A221D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  metrics: { hydration: '#7FA8C2', texture: '#B6A2C2', pores: '#88B59A', aging: '#CE8B79' },
};
