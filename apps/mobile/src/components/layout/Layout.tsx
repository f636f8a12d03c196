import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { themed } from '@/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: number;
  /** Each takes the place of `gap` in one direction. */
  rowGap?: number;
  columnGap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

function laidOut(props: Props): ReactElement {
  const { gap, rowGap = gap, columnGap = gap, align, justify, grow, style, ...rest } = props;
  return (
    <View
      style={[
        { rowGap, columnGap, alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export function Column({ gap = 12, ...rest }: Props): ReactElement {
  return laidOut({ gap, ...rest });
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return laidOut({ gap, align, style: [styles.row, wrap && styles.wrap, style], ...rest });
}

export function Divider(): ReactElement {
  return <View style={useLine().line} />;
}

const useLine = themed((colours) => ({ line: { height: 1, backgroundColor: colours.outline } }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
