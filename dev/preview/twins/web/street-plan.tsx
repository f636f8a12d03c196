import { useId, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

const TILE_METRES = 1200;
const INKS = {
  light: {
    land: '#EEF0EA',
    street: '#FFFFFF',
    avenue: '#FCE8B2',
    park: '#C9E7C4',
    pond: '#AAD3F2',
  },
  dark: { land: '#242F3E', street: '#38465A', avenue: '#66604F', park: '#24423A', pond: '#17263C' },
};

const STREETS = [
  ...[70, 190, 330, 450, 590, 730, 850, 990, 1110].map((x) => `M${x} 0V${TILE_METRES}`),
  ...Array.from({ length: 15 }, (_, row) => `M0 ${40 + row * 80}H${TILE_METRES}`),
].join('');

interface StreetPlanProps {
  /** How far the view has moved across the world, in points. */
  x: number;
  y: number;
  pointsPerMetre: number;
}

/** An invented neighbourhood, drawn to scale and repeated, since the preview fetches no tiles. */
export function StreetPlan({ x, y, pointsPerMetre }: StreetPlanProps): ReactElement {
  const id = useId();
  const ink = INKS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const tile = TILE_METRES * pointsPerMetre;
  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id={id}
        width={TILE_METRES}
        height={TILE_METRES}
        patternUnits="userSpaceOnUse"
        patternTransform={`rotate(-14) translate(${-x % tile} ${-y % tile}) scale(${pointsPerMetre})`}
      >
        <rect width={TILE_METRES} height={TILE_METRES} fill={ink.land} />
        <path d={STREETS} stroke={ink.street} strokeWidth={12} />
        <path d="M196 206h248v148H196ZM856 686h248v228H856ZM336 926h108v148H336Z" fill={ink.park} />
        <path d="M900 790q30-70 100-50t60 80-90 50-70-80Z" fill={ink.pond} />
        <path d="M590 0V1200M0 520H1200M0 1200 1200 0" stroke={ink.avenue} strokeWidth={22} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </svg>
  );
}
