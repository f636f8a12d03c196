import type { UnderWay } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components';
import { GUTTER, themed } from '@/theme';
import { UnderWayRow } from './UnderWayRow';

interface Props {
  underWay?: UnderWay | null;
}

export function PlansStrip({ underWay }: Props): ReactElement | null {
  const styles = useStyles();
  if (!underWay) return null;
  return (
    <Row gap={12} style={styles.strip}>
      <Column gap={0} grow>
        <UnderWayRow {...underWay} />
      </Column>
    </Row>
  );
}

const useStyles = themed((colours) => ({
  strip: {
    minHeight: 60,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colours.outline,
    backgroundColor: colours.card,
  },
}));
