import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@tonelle/engine/design/palette';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { configureFonts, DefaultTheme, ThemeProvider, useTheme, type MD3Theme } from 'react-native-paper';
import { FONTS } from '../../constants/typography';

/** Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing that would bundle the whole library. */
function createPaperTheme(palette: Palette): MD3Theme {
  const { card } = palette;
  return {
    ...DefaultTheme,
    dark: palette === DARK_PALETTE,
    fonts: configureFonts({ config: { fontFamily: FONTS.sans, fontWeight: '400', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: palette.brand,
      onPrimary: palette.onBrand,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.input,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.danger,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const LIGHT_THEME = createPaperTheme(LIGHT_PALETTE);
export const DARK_THEME = createPaperTheme(DARK_PALETTE);

/** Forces the dark theme on `children`, and on the sheets and dialogs that they open. */
export function AlwaysDark({ children }: { children: ReactNode }): ReactNode {
  return <ThemeProvider theme={DARK_THEME}>{children}</ThemeProvider>;
}

export function useIsDark(): boolean {
  return useTheme().dark;
}

export function usePalette(): Palette {
  return useIsDark() ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(createStyles(DARK_PALETTE));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
