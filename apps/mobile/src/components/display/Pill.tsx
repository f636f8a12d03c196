import type { Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, themed, useColours } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={13} colour={tone} />}
        <Text variant="caption" colour={tone} style={styles.bold}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Hidden from screen readers: the control that carries it says the count in its label. */
export function CountBadge({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.count} aria-hidden>
      <Text variant="caption" colour="onAction" style={styles.bold} allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themed((colours) => ({
  // Keeps the pill as wide as its words in a column, and centred in a row.
  hug: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: corners.control,
  },
  bold: { fontWeight: '600' },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: corners.round,
    backgroundColor: colours.action,
  },
}));
