import type { ColourName } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsWaitingToHear } from '@/services';
import { CONTROL_HEIGHT, corners, TOUCH_TARGET, useColours } from '@/theme';
import { Icon, type Glyph } from '../display/Icon';
import { Ornament } from '../layout/Cramped';
import { Tappable } from './Tappable';
import { Text } from '../display/Text';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'urgent' | 'onHero';

const LOOKS: Record<Variant, { ink: ColourName; fill?: ColourName; edge?: ColourName }> = {
  primary: { ink: 'onAction', fill: 'action' },
  secondary: { ink: 'action', fill: 'card', edge: 'action' },
  quiet: { ink: 'action' },
  danger: { ink: 'error', fill: 'errorTint' },
  urgent: { ink: 'onAction', fill: 'urgent' },
  onHero: { ink: 'heroFrom', fill: 'onHero' },
};

export interface Action {
  label: string;
  onPress: () => unknown;
  busy?: boolean;
}

interface Props extends Action {
  variant?: Variant;
  icon?: Glyph;
  disabled?: boolean;
  /** For use inside a card or a row. */
  compact?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  grow,
  spokenLabel = label,
}: Props): ReactElement {
  const colours = useColours();
  const status = useIsWaitingToHear(busy === true) ? 'Waiting to hear back' : undefined;
  const look = LOOKS[variant];
  const { ink, fill, edge }: typeof look = disabled
    ? { ink: 'caption', fill: look.fill && 'outline' }
    : look;
  return (
    <Tappable
      aria-label={status ?? spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        !fill && styles.bare,
        fill && { backgroundColor: colours[fill] },
        edge && { borderWidth: 1, borderColor: colours[edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colours[ink]} aria-hidden />
      ) : (
        icon && (
          <Ornament>
            <Icon name={icon} size={18} colour={ink} />
          </Ornament>
        )
      )}
      <Text variant="strong" colour={ink} align="center">
        {status ?? label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: corners.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 16 },
  bare: { paddingHorizontal: 4 },
  // Its row gives it room, and asking for less keeps a pair on one line on a small phone.
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
