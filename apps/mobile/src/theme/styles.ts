import { StyleSheet, type ViewStyle } from 'react-native';
import { type Palette, PALETTES, useScheme } from './palette';
import { size } from './scale';

/** Builds a style sheet once for each scheme, and gives the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** Paper lying on the canvas: cards, pills and sheets. */
export function raised(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    boxShadow: `0 3px 10px ${palette.shadow}`,
  };
}

/** Keeps a tablet or a browser window to a readable width. */
export const column: ViewStyle = { width: '100%', maxWidth: size.content, alignSelf: 'center' };
