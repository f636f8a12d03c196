import { nearDayText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components';
import { useNow } from '@/services';

export function DayLine({ day }: { day: string }): ReactElement {
  return (
    <Text variant="label" colour="caption" align="center" style={styles.day}>
      {nearDayText(day, undefined, useNow())}
    </Text>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: 16, paddingBottom: 8 } });
