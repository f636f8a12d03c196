import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColours } from '@/theme';

const HEART =
  'M32 34.5C25 29.8 22.5 26.4 22.5 22.7C22.5 19.6 24.8 17.3 27.6 17.3C29.5 17.3 31.1 18.3 32 19.9C32.9 18.3 34.5 17.3 36.4 17.3C39.2 17.3 41.5 19.6 41.5 22.7C41.5 26.4 39 29.8 32 34.5Z';
const NEST =
  'M13.5 29C16 36.8 23.3 41.2 32 41.2C40.7 41.2 48 36.8 50.5 29M19.5 44.6C23.1 46.9 27.4 48 32 48C36.6 48 40.9 46.9 44.5 44.6';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { heroTo, onHero } = useColours();
  return (
    <View accessible role="img" aria-label="Tendnest">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={heroTo} />
        <Path d={HEART} fill={onHero} />
        <Path d={NEST} fill="none" stroke={onHero} strokeWidth={3.4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
