import { useEffect, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColours } from '@/theme';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Layout';

function Bone({ width, height = 12 }: { width: DimensionValue; height?: number }): ReactElement {
  return (
    <View style={{ width, height, borderRadius: 12, backgroundColor: useColours().outline }} />
  );
}

function CardShape(): ReactElement {
  return (
    <Card>
      <Row gap={12}>
        <Bone width={56} height={56} />
        <Column gap={8} grow>
          <Bone width="55%" height={14} />
          <Bone width="90%" />
          <Bone width="35%" />
        </Column>
      </Row>
    </Card>
  );
}

/** Keeps the place of content that is waiting out an outage. */
export function StillSkeleton(): ReactElement {
  return (
    <View accessible role="img" aria-label="Not loaded" style={{ opacity: 0.5 }}>
      <CardShape />
    </View>
  );
}

/** Pulsing grey cards that stand where the content will be. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap: 12 }, pulse]}>
      {Array.from({ length: cards }, (_, index) => (
        <CardShape key={index} />
      ))}
    </Animated.View>
  );
}
