import { StyleSheet } from 'react-native';
import { radius, size, space } from './metrics';
import { palettes, type Palette } from './palette';
import { fonts, typeScale } from './type-scale';
import { useScheme, type Scheme } from './useScheme';

const scales = { space, radius, size, fonts, typeScale };

export type Theme = typeof scales & { scheme: Scheme; colors: Palette };

const themes: Record<Scheme, Theme> = {
  dark: { ...scales, scheme: 'dark', colors: palettes.dark },
  light: { ...scales, scheme: 'light', colors: palettes.light },
};

export function useTheme(): Theme {
  return themes[useScheme()];
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
