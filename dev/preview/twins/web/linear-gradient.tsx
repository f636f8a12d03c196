import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { LinearGradientProps } from 'react-native-linear-gradient';

export default function LinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...props
}: LinearGradientProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map(
    (colour, index) => `${colour} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`
  );
  const gradient = { backgroundImage: `linear-gradient(${angle}rad, ${stops.join()})` };
  return <View {...props} style={[style, gradient as ViewStyle]} />;
}
