import type { Tone } from '@tendnest/shared';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corners, themed, useColours } from '@/theme';
import { Divider } from './Layout';
import { Tappable } from '../controls/Tappable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => unknown;
  spokenLabel?: string;
  /** Colours the outline. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, spokenLabel, tone, style }: Props): ReactElement {
  const colours = useColours();
  const look = [useStyles().card, tone && { borderColor: colours[tone] }, style];
  return onPress ? (
    <Tappable style={look} aria-label={spokenLabel} onPress={() => onPress()}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** A card of rows with a line between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = themed((colours) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
    boxShadow: `0 1px 3px ${colours.shadow}`,
  },
  group: { gap: 0, paddingVertical: 4 },
}));
