import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

const IsDarkContext = createContext(false);

interface ThemeScopeProps {
  children: ReactNode;
}

export function SystemThemeScope({ children }: ThemeScopeProps): ReactElement {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}

/** Gives `children` the dark colors in both themes, as on the terminal. */
export function DarkThemeScope({ children }: ThemeScopeProps): ReactElement {
  return <IsDarkContext value>{children}</IsDarkContext>;
}

export function useIsDarkTheme(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that selects the light or dark variant of a style sheet. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
