import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Picture, Row, Tappable } from '@/components';
import { PhotoViewer } from '@/features/media';
import { corners } from '@/theme';

interface Props {
  photos: { id: string; url: string; cardUrl: string; placeholder?: string }[];
  onRemove?: (id: string) => void;
}

export function VisitPhotos({ photos, onRemove }: Props): ReactElement | null {
  const [opened, setOpened] = useState<number>();
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map(({ id, cardUrl, placeholder }, index) => (
        <View key={id}>
          <Tappable aria-label={`View photo ${index + 1}`} onPress={() => setOpened(index)}>
            <Picture url={cardUrl} thumbhash={placeholder} isPrivate style={styles.photo} />
          </Tappable>
          {onRemove && (
            <View style={styles.corner}>
              <IconButton
                icon="close"
                colour="onHero"
                fill="scrim"
                label={`Remove photo ${index + 1}`}
                onPress={() => onRemove(id)}
              />
            </View>
          )}
        </View>
      ))}
      {opened !== undefined && (
        <PhotoViewer
          photos={photos}
          startAt={opened}
          isPrivate
          onClose={() => setOpened(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 100, height: 100, borderRadius: corners.control },
  corner: { position: 'absolute', top: 0, right: 0 },
});
