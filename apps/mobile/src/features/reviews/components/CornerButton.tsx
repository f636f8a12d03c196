import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components';

/** Sits in a card's top corner, keeping its full target without making its row taller. */
export function CornerButton(button: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <View style={styles.corner}>
      <IconButton colour="caption" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { margin: -11, alignSelf: 'flex-start' } });
