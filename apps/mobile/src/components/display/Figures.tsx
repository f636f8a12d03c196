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

/** Two figures across, or one where large text needs the room. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={12} align="stretch" wrap>
      {figures.map(({ label, value, hint, icon, tone }) => (
        <Card key={label} style={{ flexGrow: 1, flexBasis: '40%', minWidth: 120 * fontScale }}>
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
