import { careTypeNames, rateFor, type CaregiverSummaryReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeTile, ItemRow, Ornament, RowGroup, Section, Text } from '@/components';
import { useMoney } from '@/services';

/** Shown only where they differ; one rate is in the bar below. */
export function Rates({ caregiver }: { caregiver: CaregiverSummaryReply }): ReactElement | null {
  const { rate } = useMoney();
  if (new Set(caregiver.careTypes.map((type) => rateFor(caregiver, type))).size < 2) return null;
  return (
    <Section title="Rates">
      <RowGroup>
        {caregiver.careTypes.map((careType) => (
          <ItemRow
            key={careType}
            leading={
              <Ornament>
                <CareTypeTile careType={careType} size={36} />
              </Ornament>
            }
            title={careTypeNames[careType]}
            aside={<Text variant="strong">{rate(rateFor(caregiver, careType))}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
