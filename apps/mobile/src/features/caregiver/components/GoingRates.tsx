import { careTypeNames, snapPosition, type CareType, type Position } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Column, Text, ValueRow } from '@/components';
import { useMoney } from '@/services';
import { useGoingRates } from '@/services/api/endpoints/matching';

interface Props {
  careTypes: CareType[];
  /** A home that is not saved yet. */
  near?: Position;
}

export function GoingRates({ careTypes, near }: Props): ReactElement | null {
  const { rate } = useMoney();
  const { items = [] } = useGoingRates({ query: near ? snapPosition(near) : {} }).data ?? {};
  const known = items.filter(({ careType }) => careTypes.includes(careType));
  if (known.length === 0) return null;
  return (
    <Card>
      <Column gap={0}>
        <Text variant="strong">The going rate near you</Text>
        <Text variant="caption">Half of the caregivers nearest to you ask this much.</Text>
      </Column>
      {known.map(({ careType, low, high }) => (
        <ValueRow
          key={careType}
          label={careTypeNames[careType]}
          value={low === high ? rate(low) : `${rate(low)} to ${rate(high)}`}
        />
      ))}
    </Card>
  );
}
