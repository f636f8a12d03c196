import type { Photo } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Picture, Pill, Tappable } from '@/components';
import { corners, themed } from '@/theme';

/** Column, row and span on a grid of three by three. */
const PLACES = [
  [0, 0, 2],
  [2, 0, 1],
  [2, 1, 1],
  [0, 2, 1],
  [1, 2, 1],
  [2, 2, 1],
] as const;

const thirds = (count: number): `${number}%` => `${(count * 100) / 3}%`;

interface Props {
  photos: Photo[];
  onChoose: (photo: Photo) => void;
  onAdd: () => void;
}

function Slot({ index, photos, onChoose, onAdd }: Props & { index: number }): ReactElement {
  const styles = useStyles();
  const photo = photos[index];
  const isCover = index === 0;
  if (index > photos.length) return <View style={[styles.slot, styles.vacant]} />;
  if (!photo) {
    return (
      <Tappable aria-label="Add a photo" onPress={onAdd} style={[styles.slot, styles.next]}>
        <Icon name="add" size={32} colour="action" />
      </Tappable>
    );
  }
  return (
    <Tappable
      aria-label={isCover ? 'Cover photo' : `Photo ${index + 1}`}
      onPress={() => onChoose(photo)}
      style={styles.slot}
    >
      <Picture
        url={isCover ? photo.url : photo.cardUrl}
        thumbhash={photo.placeholder}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.mark}>
        <Pill label={isCover ? 'Cover' : String(index + 1)} tone={isCover ? 'action' : 'neutral'} />
      </View>
    </Tappable>
  );
}

export function PhotoGrid(props: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bleed}>
      <View style={styles.grid}>
        {PLACES.map(([column, row, span], index) => (
          <View
            key={index}
            style={[
              styles.place,
              { left: thirds(column), top: thirds(row), width: thirds(span), height: thirds(span) },
            ]}
          >
            <Slot {...props} index={index} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  bleed: { margin: -4 },
  grid: { width: '100%', aspectRatio: 1 },
  place: { position: 'absolute', padding: 4 },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.card,
  },
  vacant: { borderWidth: 1, borderColor: colours.outline, backgroundColor: colours.card },
  next: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.action,
    backgroundColor: colours.actionTint,
  },
  mark: { position: 'absolute', left: 8, bottom: 8 },
}));
