import type { ColourName } from '@tendnest/shared';
import { use, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { themed, typeScale } from '@/theme';
import { TextScaleLimitContext } from '../layout/Pinned';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  colour?: ColourName;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  grow?: boolean;
}

const QUIET: Partial<Record<Variant, ColourName>> = {
  small: 'secondary',
  caption: 'caption',
  overline: 'caption',
};

export function Text({
  variant = 'body',
  colour = QUIET[variant] ?? 'text',
  align,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const ink = useInks()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimitContext)}
      style={[
        styles.text,
        styles[variant],
        ink,
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const useInks = themed((colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }]))
);

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
