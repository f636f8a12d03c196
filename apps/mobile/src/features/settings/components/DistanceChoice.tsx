import type { ReactElement } from 'react';
import { Column, Segments, Text, toast } from '@/components';
import { useDistanceUnit } from '@/services';
import { useChangeAccount } from '@/services/api/endpoints/accounts';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

export function DistanceChoice(): ReactElement {
  const change = useChangeAccount();
  return (
    <Column gap={8}>
      <Text variant="overline" role="heading">
        Distances
      </Text>
      <Segments
        label="Distances"
        options={UNITS}
        value={useDistanceUnit()}
        onChange={(distanceUnit) =>
          change.mutateAsync({ body: { distanceUnit } }).catch(toast.error)
        }
      />
    </Column>
  );
}
