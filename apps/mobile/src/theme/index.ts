import { palettes, type Palette } from '@tendnest/shared';
import { createContext, use } from 'react';
import { useWindowDimensions, StyleSheet, type TextStyle } from 'react-native';

export const GUTTER = 20;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;

export const corners = { control: 12, card: 16, sheet: 20, hero: 24, round: 999 } as const;

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.1 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The system's setting is watched once, at the root, and not by every word and icon. */
export const SchemeContext = createContext<'light' | 'dark'>('light');

export function useScheme(): 'light' | 'dark' {
  return use(SchemeContext);
}

export function useColours(): Palette {
  return palettes[useScheme()];
}

/** A small phone or enlarged text, where a line has no room for its lesser parts. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** The text is so large for this screen that a long word needs most of a line. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 260;
}

/** Makes a hook that returns these styles in the colours of the system's light or dark setting. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colours: Palette) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(palettes.light)),
    dark: StyleSheet.create(describe(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
