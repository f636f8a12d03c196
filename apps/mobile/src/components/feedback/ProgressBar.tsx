import type { ColourName } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, themed, useColours } from '@/theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  colour?: ColourName;
}

export function ProgressBar({ value, label, colour = 'action' }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.done, { width: `${percent}%`, backgroundColor: useColours()[colour] }]}
      />
    </View>
  );
}

const useStyles = themed((colours) => ({
  track: { borderRadius: corners.round, overflow: 'hidden', backgroundColor: colours.outline },
  done: { height: 8, borderRadius: corners.round },
}));
