import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TOUCH_TARGET } from '@/theme';
import { useDeliberatePress } from './useDeliberatePress';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Quick taps on it all count. They do on a choice or a tab unless told otherwise. */
  repeats?: boolean;
}

/** The base of everything that can be pressed. */
export function Tappable({
  style,
  role = 'button',
  repeats = role !== 'button',
  onPress,
  disabled,
  ...rest
}: Props): ReactElement {
  const meaning = `${rest['aria-label']} ${rest['aria-busy']}`;
  const press = useDeliberatePress(onPress, { meaning, repeats });
  const down = [styles.dimmed, !useReducedMotion() && styles.shrunk];
  return (
    <Pressable
      role={role}
      // Android enables a view again only for `false`, and not for a missing value.
      disabled={Boolean(disabled)}
      onPress={press}
      // Not animated: a screen would set up an animation for each of its controls as it opens.
      style={({ pressed }) => [styles.target, style, pressed && down]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET },
  dimmed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: 0.97 }] },
});
