import type { ReactElement, Ref } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useColours } from '@/theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap = 12, align, justify, grow, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={8}
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColours().outline }} />;
}
