import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import type { LatLng, MapViewProps, Region } from 'react-native-maps';
import { StreetPlan } from './street-plan';

const METRES_PER_DEGREE = 111_320;
/** The height, in points, that a region's latitude span is fitted to. */
const FITTED_HEIGHT = 240;

type CoordinateListener = (event: { nativeEvent: { coordinate: LatLng } }) => void;

interface Projection {
  /** In points from the middle of the map. */
  offsetOf(coordinate: LatLng): { x: number; y: number };
  coordinateAt(event: MouseEvent): LatLng;
}
const ProjectionContext = createContext<Projection | null>(null);

interface MapProps extends Omit<MapViewProps, 'onPress'> {
  ref?: Ref<{ animateToRegion(region: Region): void }>;
  onPress?: CoordinateListener;
}

export default function MapView({ ref, children, onPress, ...props }: MapProps): ReactElement {
  const [movedTo, animateToRegion] = useState(props.initialRegion);
  const middle = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => animateToRegion(region) }));

  const { latitude = 0, longitude = 0, latitudeDelta = 0.01 } = props.region ?? movedTo ?? {};
  const perLatitude = FITTED_HEIGHT / latitudeDelta;
  const perLongitude = perLatitude * Math.cos((Math.round(latitude) * Math.PI) / 180);
  const projection: Projection = {
    offsetOf: (coordinate) => ({
      x: (coordinate.longitude - longitude) * perLongitude,
      y: (latitude - coordinate.latitude) * perLatitude,
    }),
    coordinateAt: ({ clientX, clientY }) => {
      const { x = 0, y = 0 } = middle.current?.getBoundingClientRect() ?? {};
      return {
        latitude: latitude - (clientY - y) / perLatitude,
        longitude: longitude + (clientX - x) / perLongitude,
      };
    },
  };

  return (
    <View
      role="img"
      aria-label={props['aria-label'] ?? props.accessibilityLabel ?? 'Map'}
      testID="map"
      style={props.style}
    >
      <div
        style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}
        onClick={(event) =>
          onPress?.({ nativeEvent: { coordinate: projection.coordinateAt(event) } })
        }
      >
        <StreetPlan
          x={longitude * perLongitude}
          y={-latitude * perLatitude}
          pointsPerMetre={perLatitude / METRES_PER_DEGREE}
        />
        <div ref={middle} style={{ position: 'absolute', left: '50%', top: '50%' }}>
          <ProjectionContext value={projection}>{children}</ProjectionContext>
        </div>
      </div>
    </View>
  );
}

interface MarkerProps {
  coordinate: LatLng;
  pinColor?: string;
  draggable?: boolean;
  onDragEnd?: CoordinateListener;
}

export function Marker({
  coordinate,
  pinColor = '#EA4335',
  draggable,
  onDragEnd,
}: MarkerProps): ReactElement | null {
  const projection = use(ProjectionContext);
  const [draggedTo, setDraggedTo] = useState<LatLng>();
  if (!projection) return null;
  const { x, y } = projection.offsetOf(draggedTo ?? coordinate);
  return (
    <svg
      width={28}
      height={40}
      style={{ position: 'absolute', left: x - 14, top: y - 40, touchAction: 'none' }}
      onClick={(event) => event.stopPropagation()}
      onPointerDown={(event) => draggable && event.currentTarget.setPointerCapture(event.pointerId)}
      onPointerMove={(event) => {
        if (event.currentTarget.hasPointerCapture(event.pointerId)) {
          setDraggedTo(projection.coordinateAt(event));
        }
      }}
      onPointerUp={() => {
        if (draggedTo) onDragEnd?.({ nativeEvent: { coordinate: draggedTo } });
        setDraggedTo(undefined);
      }}
    >
      <path
        d="M14 39C10 28 1 23 1 14a13 13 0 0 1 26 0c0 9-9 14-13 25Z"
        fill={pinColor}
        stroke="#fff"
      />
      <circle cx={14} cy={14} r={4.5} fill="#fff" />
    </svg>
  );
}
