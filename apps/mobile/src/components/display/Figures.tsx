import type { Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../layout/Card';
import { IconTile, type Glyph } from './Icon';
import { Column, Row } from '../layout/Layout';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
  hint?: string;
  icon?: Glyph;
  tone?: Tone;
}

const LEAST_WIDTH = 120;
const DIGIT_WIDTH = 13;
const CARD_EDGES = 34;

/** Two figures across, or one where large text or a long amount needs the room. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const longest = Math.max(...figures.map(({ value }) => value.length));
  const needed = Math.max(LEAST_WIDTH * fontScale, CARD_EDGES + longest * DIGIT_WIDTH * fontScale);
  const tile = { flexGrow: 1, flexShrink: 1, flexBasis: needed, minWidth: '40%' } as const;
  return (
    <Row gap={12} align="stretch" wrap>
      {figures.map(({ label, value, hint, icon, tone }) => (
        <Card key={label} style={tile}>
          {icon && <IconTile icon={icon} tone={tone} size={36} />}
          <Column gap={2} accessible>
            <Text variant="heading">{value}</Text>
            <Text variant="small">{label}</Text>
            {hint ? <Text variant="caption">{hint}</Text> : null}
          </Column>
        </Card>
      ))}
    </Row>
  );
}
