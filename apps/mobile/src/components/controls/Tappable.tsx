import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TOUCH_TARGET } from '@/theme';
import { useDeliberatePress } from './useDeliberatePress';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Quick taps on it all count. They do on a choice or a tab unless told otherwise. */
  repeats?: boolean;
}

const Shrinkable = Animated.createAnimatedComponent(Pressable);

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
  const depth = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 0.03;
  const pressed = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.15,
    transform: [{ scale: 1 - depth.get() * shrink }],
  }));
  return (
    <Shrinkable
      role={role}
      // Android enables a view again only for `false`, and not for a missing value.
      disabled={Boolean(disabled)}
      onPress={press}
      onPressIn={() => depth.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => depth.set(withTiming(0, { duration: 140 }))}
      style={[{ minHeight: TOUCH_TARGET }, style, pressed]}
      {...rest}
    />
  );
}
