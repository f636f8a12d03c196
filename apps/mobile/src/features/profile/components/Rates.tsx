import { careTypeNames, rateFor, type CaregiverSummaryReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeTile, ItemRow, RowGroup, Section, Text } from '@/components';
import { useMoney } from '@/services';
import { useIsCramped } from '@/theme';

/** Shown only where they differ; one rate is in the bar below. */
export function Rates({ caregiver }: { caregiver: CaregiverSummaryReply }): ReactElement | null {
  const { rate } = useMoney();
  const isCramped = useIsCramped();
  if (new Set(caregiver.careTypes.map((type) => rateFor(caregiver, type))).size < 2) return null;
  return (
    <Section title="Rates">
      <RowGroup>
        {caregiver.careTypes.map((careType) => {
          const [title, price] = [careTypeNames[careType], rate(rateFor(caregiver, careType))];
          return isCramped ? (
            <ItemRow key={careType} title={title} subtitle={price} />
          ) : (
            <ItemRow
              key={careType}
              leading={<CareTypeTile careType={careType} size={36} />}
              title={title}
              trailing={<Text variant="strong">{price}</Text>}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
