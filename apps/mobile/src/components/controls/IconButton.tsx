import type { ColourName } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, TOUCH_TARGET, useColours } from '@/theme';
import { Icon, type Glyph } from '../display/Icon';
import { CountBadge } from '../display/Pill';
import { Tappable } from './Tappable';

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => unknown;
  colour?: ColourName;
  fill?: ColourName;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'text',
  fill,
  count = 0,
  disabled,
}: Props): ReactElement {
  const colours = useColours();
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      repeats
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colours[disabled ? 'neutralTint' : fill] }]}
    >
      <Icon name={icon} size={22} colour={disabled ? 'caption' : colour} />
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
  count: { position: 'absolute', top: 1, right: 0 },
});
