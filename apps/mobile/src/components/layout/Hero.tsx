import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { corners, useColours } from '@/theme';

/** The deep teal panel. Text on it takes the colours `onHero` and `onHeroSoft`. */
export function Hero({ children }: { children: ReactNode }): ReactElement {
  const { heroFrom, heroTo } = useColours();
  return (
    <View style={[styles.hero, { backgroundColor: heroTo }]}>
      <LinearGradient
        colors={[heroFrom, heroTo]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 12, padding: 20, borderRadius: corners.hero, overflow: 'hidden' },
});
