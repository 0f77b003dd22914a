import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { radius, size, space } from './metrics';
import { palettes, type Palette } from './palette';
import { fonts, typeScale } from './type-scale';

const scales = { space, radius, size, fonts, typeScale };

export type Theme = typeof scales & { scheme: 'dark' | 'light'; colors: Palette };

const themes: Record<Theme['scheme'], Theme> = {
  dark: { ...scales, scheme: 'dark', colors: palettes.dark },
  light: { ...scales, scheme: 'light', colors: palettes.light },
};

const systemScheme = (): Theme['scheme'] =>
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

// One listener for the app: on the web, `useColorScheme` subscribes anew after every render.
const useScheme = create(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme()));

export function useTheme(): Theme {
  return themes[useScheme()];
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
