import type { ColourName } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useColours } from '@/theme';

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
  const color = useColours()[colour];
  return (
    <NativeText
      style={[
        typeScale[variant],
        { color, textAlign: align, flexShrink: 1 },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
