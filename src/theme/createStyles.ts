import { StyleSheet } from 'react-native';

import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook for the current theme's styles. `buildStyles` runs once per theme, on demand. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = cache.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
