import type { Position } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { corners, themed, useColours, useScheme } from '@/theme';

const DEGREES_SHOWN = { street: 0.004, town: 0.05 };

interface Props {
  position: Position;
  /** What the map shows, for screen readers. */
  label: string;
  scale?: keyof typeof DEGREES_SHOWN;
  /** Where the pin stands, if not at `position`; null for none. */
  pin?: Position | null;
  /** Makes the map movable, and the pin follow a tap or a drag. */
  onPin?: (pin: Position) => void;
}

/** Google's map ends the app when it is built without a key. Apple's needs none. */
export function canShowMap(): boolean {
  return Platform.OS !== 'android' || Boolean(process.env.EXPO_PUBLIC_MAPS_KEY);
}

const coordinateOf = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

/** Shows nothing where there is no map, so always write the address beside it. */
export function PlaceMap({
  position,
  label,
  scale = 'street',
  pin = position,
  onPin,
}: Props): ReactElement | null {
  const styles = useStyles();
  const colours = useColours();
  const scheme = useScheme();
  if (!canShowMap()) return null;

  const degrees = DEGREES_SHOWN[scale];
  const movePin = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPin?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  return (
    <View
      accessible={!onPin}
      role={onPin ? 'group' : 'img'}
      aria-label={`Map of ${label}`}
      style={[styles.frame, onPin ? styles.movable : styles.still]}
    >
      <MapView
        key={`${position.lat} ${position.lng}`}
        style={StyleSheet.absoluteFill}
        initialRegion={{
          ...coordinateOf(position),
          latitudeDelta: degrees,
          longitudeDelta: degrees,
        }}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={onPin && movePin}
        onPoiClick={onPin && movePin}
      >
        {pin && (
          <Marker
            coordinate={coordinateOf(pin)}
            pinColor={colours.action}
            draggable={Boolean(onPin)}
            onDragEnd={movePin}
          />
        )}
      </MapView>
    </View>
  );
}

const useStyles = themed((colours) => ({
  frame: {
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.neutralTint,
    overflow: 'hidden',
  },
  movable: { height: 220 },
  still: { height: 160, pointerEvents: 'none' },
}));
