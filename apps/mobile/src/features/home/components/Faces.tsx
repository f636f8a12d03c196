import { firstNameOf, type CaregiverSummaryReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar, Card, Text } from '@/components';
import { CaregiverRating } from '@/features/browse';
import { GUTTER } from '@/theme';

interface Props<Caregiver> {
  caregivers: Caregiver[];
  /** The last line of a tile. */
  captionOf: (caregiver: Caregiver) => string;
  onPress: (caregiver: Caregiver) => void;
}

export function Faces<Caregiver extends CaregiverSummaryReply>({
  caregivers,
  captionOf,
  onPress,
}: Props<Caregiver>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {caregivers.map((caregiver) => (
        <Card key={caregiver.id} style={styles.tile} onPress={() => onPress(caregiver)}>
          <Avatar person={caregiver} size={64} />
          <Text variant="strong">{firstNameOf(caregiver)}</Text>
          <CaregiverRating caregiver={caregiver} />
          <Text variant="label" colour="action">
            {captionOf(caregiver)}
          </Text>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  tiles: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: 4 },
  tile: { minWidth: 116, alignItems: 'center', gap: 2, padding: 12 },
});
