import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { corners, themed } from '@/theme';
import { Icon } from '../display/Icon';
import { useEntrance } from '../overlays/useEntrance';

const SIZE = 88;

/** Pops in to mark something that the server has confirmed. */
export function Tick(): ReactElement {
  const styles = useStyles();
  const entrance = useEntrance(500);
  const pop = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(entrance.get(), [0, 0.8, 1], [0, 1.15, 1]) }],
  }));
  return (
    <View style={styles.halo}>
      <Animated.View style={[styles.disc, pop]}>
        <Icon name="checkmark" size={SIZE * 0.45} colour="onAction" />
      </Animated.View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  halo: {
    alignSelf: 'center',
    width: SIZE,
    height: SIZE,
    padding: SIZE / 8,
    borderRadius: corners.round,
    backgroundColor: colours.successTint,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colours.success,
  },
}));
