import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type Metrics,
} from 'react-native-safe-area-context';

export * from 'react-native-safe-area-context';

const hasNotch = window.innerHeight > 700;

export const initialWindowMetrics: Metrics = {
  frame: { x: 0, y: 0, width: window.innerWidth, height: window.innerHeight },
  insets: { top: hasNotch ? 47 : 20, bottom: hasNotch ? 34 : 0, left: 0, right: 0 },
};

export function SafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaFrameContext value={initialWindowMetrics.frame}>
      <SafeAreaInsetsContext value={initialWindowMetrics.insets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
