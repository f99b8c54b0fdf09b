import {
  createTheme,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  type VariantColorResolverResult,
} from '@mantine/core';
import { mixColors } from '@tonelle/engine/color/color';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@tonelle/engine/design/palette';
import classes from './controls.module.css';

/** Replaces one of Mantine's cool gray scales, which its components use for hover and disabled states. */
function createScale(lightHex: string, darkHex: string, ratios: number[]): MantineColorsTuple {
  const getShade = (index: number): string => mixColors(lightHex, darkHex, ratios[index] ?? 1);
  return [
    getShade(0),
    getShade(1),
    getShade(2),
    getShade(3),
    getShade(4),
    getShade(5),
    getShade(6),
    getShade(7),
    getShade(8),
    getShade(9),
  ];
}

const NO_BORDER = '1px solid transparent';

const FILLED_COLORS = {
  background: 'var(--button-gradient)',
  hover: 'var(--brand)',
  color: 'var(--on-brand)',
  border: 'none',
};

const VARIANT_COLORS: Partial<Record<string, VariantColorResolverResult>> = {
  light: {
    background: 'var(--brand-tint)',
    hover: 'var(--input)',
    color: 'var(--brand)',
    border: '1px solid color-mix(in srgb, var(--brand) 30%, transparent)',
  },
  default: {
    background: 'var(--card)',
    hover: 'var(--input)',
    color: 'var(--text)',
    border: '1px solid var(--border)',
  },
  subtle: { background: 'transparent', hover: 'var(--brand-tint)', color: 'var(--brand)', border: NO_BORDER },
  danger: {
    background: 'var(--danger-tint)',
    hover: 'color-mix(in srgb, var(--danger) 6%, var(--danger-tint))',
    color: 'var(--danger)',
    border: NO_BORDER,
  },
};

export const THEME = createTheme({
  fontFamily: 'Inter, system-ui, sans-serif',
  fontSizes: { xs: '0.75rem', sm: '0.8125rem', md: '0.9375rem', lg: '1rem', xl: '1.25rem' },
  headings: {
    fontFamily: '"Cormorant Garamond", Georgia, serif',
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '3rem', lineHeight: '1.05' },
      h2: { fontSize: '1.6875rem', lineHeight: '1.15' },
      h3: { fontSize: '1.375rem', lineHeight: '1.2' },
    },
  },
  black: LIGHT_PALETTE.text,
  colors: {
    gray: createScale(
      LIGHT_PALETTE.page,
      LIGHT_PALETTE.text,
      [0, 0.04, 0.08, 0.14, 0.22, 0.45, 0.69, 0.8, 0.9],
    ),
    dark: createScale(
      DARK_PALETTE.text,
      DARK_PALETTE.page,
      [0, 0.15, 0.34, 0.55, 0.8, 0.86, 0.9, 0.95, 0.98],
    ),
  },
  primaryColor: 'gray',
  radius: { xs: '6px', sm: '10px', md: '14px', lg: '18px', xl: '28px' },
  defaultRadius: 'md',
  spacing: { xs: '8px', sm: '12px', md: '16px', lg: '24px', xl: '32px' },
  cursorType: 'pointer',
  respectReducedMotion: true,
  variantColorResolver: ({ variant }) => VARIANT_COLORS[variant] ?? FILLED_COLORS,
  components: {
    ActionIcon: { defaultProps: { size: 44, radius: 'xl', variant: 'subtle' } },
    Button: { defaultProps: { radius: 'lg', variant: 'filled' }, classNames: { root: classes.button } },
    Checkbox: {
      defaultProps: { radius: 'xs', color: 'var(--brand)', iconColor: 'var(--on-brand)' },
      classNames: { input: classes.checkbox },
    },
    Chip: { classNames: { label: classes.chip, checkIcon: classes.chipIcon } },
    Combobox: { classNames: { option: classes.option } },
    Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.label, description: classes.hint, error: classes.hint },
    },
    Menu: { classNames: { item: classes.menuItem } },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'xl',
        padding: 'lg',
        closeButtonProps: { 'aria-label': 'Close', size: 44, iconSize: 22, radius: 'xl' },
      },
      classNames: { title: classes.modalTitle, overlay: classes.overlay },
    },
    Notification: {
      defaultProps: { closeButtonProps: { 'aria-label': 'Dismiss' } },
      classNames: { root: classes.floating, description: classes.notificationText },
    },
    Notifications: { classNames: { root: classes.notifications } },
    Pagination: { defaultProps: { radius: 'xl', size: 44 }, classNames: { control: classes.pageControl } },
    Paper: { defaultProps: { radius: 'lg' }, classNames: { root: classes.card } },
    Pill: { classNames: { root: classes.pill } },
    Popover: { classNames: { dropdown: classes.floating } },
    Progress: { defaultProps: { color: 'var(--brand)', radius: 'xl' } },
    Skeleton: { defaultProps: { radius: 'lg' }, classNames: { root: classes.skeleton } },
    Switch: {
      defaultProps: { size: 'md', color: 'var(--brand)', withThumbIndicator: false },
      classNames: { track: classes.switchTrack, description: classes.hint },
    },
    Textarea: { defaultProps: { autosize: true, minRows: 2 } },
  },
});

function createPaletteVariables(palette: Palette): Record<string, string> {
  return {
    '--page': palette.page,
    '--card': palette.card,
    '--input': palette.input,
    '--navigation': palette.tabBar,
    '--text': palette.text,
    '--secondary-text': palette.secondaryText,
    '--brand': palette.brand,
    '--brand-tint': palette.brandTint,
    '--on-brand': palette.onBrand,
    '--button-gradient': `linear-gradient(135deg, ${palette.buttonGradient.join(', ')})`,
    '--header-gradient': `linear-gradient(135deg, ${palette.headerGradient.join(', ')})`,
    '--on-header': palette.onHeader,
    '--accent': palette.accent,
    '--border': palette.border,
    '--outline': palette.outline,
    '--success': palette.success,
    '--success-tint': palette.successTint,
    '--warning': palette.warning,
    '--warning-tint': palette.warningTint,
    '--danger': palette.danger,
    '--danger-tint': palette.dangerTint,
    '--scrim': palette.scrim,
    '--mantine-color-body': palette.card,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.secondaryText,
    '--mantine-color-placeholder': palette.secondaryText,
    '--mantine-color-anchor': palette.brand,
    '--mantine-color-error': palette.danger,
    '--mantine-primary-color-filled': palette.brand,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--card-shadow': '0 4px 14px rgb(43 39 34 / 6%)',
    '--floating-shadow': '0 12px 36px rgb(26 23 20 / 20%)',
    '--dark-page': DARK_PALETTE.page,
    '--dark-text': DARK_PALETTE.text,
    '--dark-accent': DARK_PALETTE.accent,
  },
  light: createPaletteVariables(LIGHT_PALETTE),
  dark: createPaletteVariables(DARK_PALETTE),
});
