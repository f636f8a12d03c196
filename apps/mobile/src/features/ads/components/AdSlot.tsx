import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconButton, Picture, Pill, Row, Text, toast } from '@/components';
import { useStack } from '@/navigation';
import { useBrowser } from '@/services';
import { useRunningAds } from '@/services/api/endpoints/ads';

/** Each launch starts at a different ad, so that all of them get the first place in turn. */
const FIRST_TURN = Math.floor(Math.random() * 1000);

/** Draws nothing without an ad. Slots with successive `place`s show different ads. */
export function AdSlot({ place = 0 }: { place?: number }): ReactElement | null {
  const ads = useRunningAds().data?.items ?? [];
  const navigation = useStack();
  const open = useBrowser();
  const ad = ads[(FIRST_TURN + place) % ads.length];
  if (!ad) return null;
  return (
    <View>
      <Card
        spokenLabel={`Ad: ${ad.title}. Opens in your browser`}
        onPress={() => open(ad.link).catch(toast.error)}
        style={styles.card}
      >
        <Picture url={ad.image} style={styles.picture} />
        <Row style={styles.caption}>
          <Pill label="Ad" />
          <Text variant="label" grow>
            {ad.title}
          </Text>
          <Icon name="open-outline" size={16} colour="caption" />
        </Row>
      </Card>
      <View style={styles.report}>
        <IconButton
          icon="flag-outline"
          label="Report this ad"
          colour="onHero"
          fill="scrim"
          onPress={() => navigation.navigate('Report', { kind: 'ad', subjectId: ad.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 3 },
  caption: { paddingVertical: 10, paddingHorizontal: 12 },
  report: { position: 'absolute', top: 6, right: 6 },
});
