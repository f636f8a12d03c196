import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColours } from '@/theme';
import shapes from './logoShapes.json';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { heroTo, onHero } = useColours();
  return (
    <View accessible role="img" aria-label="Tendnest">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={heroTo} />
        <Path d={shapes.heart} fill={onHero} />
        <Path
          d={shapes.nest}
          fill="none"
          stroke={onHero}
          strokeWidth={shapes.nestWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
