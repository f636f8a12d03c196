import { numberText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row } from '../layout/Layout';

/** They are read as text is, so they grow with it, as far as five fit across a card. */
const MOST_SCALE = 1.5;

function glyphFor(fullness: number): Glyph {
  if (fullness >= 0.75) return 'star';
  return fullness >= 0.25 ? 'star-half' : 'star-outline';
}

export function Stars({ value, size = 14 }: { value: number; size?: number }): ReactElement {
  const scaled = size * Math.min(useWindowDimensions().fontScale, MOST_SCALE);
  const spoken = numberText(value, Number.isInteger(value) ? 0 : 1);
  return (
    <Row gap={2} accessible role="img" aria-label={`${spoken} out of 5 stars`}>
      {[0, 1, 2, 3, 4].map((before) => (
        <Icon key={before} name={glyphFor(value - before)} size={scaled} colour="star" />
      ))}
    </Row>
  );
}
