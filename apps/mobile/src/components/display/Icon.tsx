import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ColourName, Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColours } from '@/theme';

export type Glyph = IoniconsIconName;

interface IconLook {
  name: Glyph;
  size?: number;
  colour?: ColourName;
}

/** Decoration only: screen readers skip it, so the words beside it carry the meaning. */
export function Icon({ name, size = 20, colour = 'secondary' }: IconLook): ReactElement {
  return <Ionicons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}

interface TileLook {
  icon: Glyph;
  tone?: Tone;
  size?: number;
  /** Filled with the tone itself instead of its tint. */
  solid?: boolean;
}

export function IconTile({ icon, tone = 'action', size = 40, solid }: TileLook): ReactElement {
  const tint = tone === 'action' ? 'actionTile' : (`${tone}Tint` as const);
  const backgroundColor = useColours()[solid ? tone : tint];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} colour={solid ? 'onAction' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
