import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CareTypeTile, Logo } from '@/components';
import { corners, themed } from '@/theme';

const AROUND = [
  ['nanny', { left: 14, top: 22 }],
  ['babysitter', { right: 22, top: 8 }],
  ['pet', { left: 26, bottom: 8 }],
  ['elder', { right: 12, bottom: 24 }],
] as const;

/** The logo, ringed by the four kinds of care. */
export function CareCircle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <View style={[styles.ring, styles.outer]} />
      <View style={[styles.ring, styles.inner]} />
      <Logo size={80} />
      {AROUND.map(([careType, place]) => (
        <View key={careType} style={[styles.satellite, place]}>
          <CareTypeTile careType={careType} size={40} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colours) => ({
  stage: { width: 240, height: 196, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: colours.outline,
  },
  outer: { width: 196, height: 196 },
  inner: { width: 136, height: 136, backgroundColor: colours.actionTint },
  satellite: {
    position: 'absolute',
    padding: 3,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
    boxShadow: `0 4px 10px ${colours.shadow}`,
  },
}));
