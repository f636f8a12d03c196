import {
  careTypeNames,
  centsToDecimal,
  hourlyRateField,
  PLATFORM_FEE_PERCENT,
  splitFee,
  type caregiverOfferSchema,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Button, MoneyField, Row, type SchemaForm } from '@/components';
import { useMoney } from '@/services';
import { GoingRates } from './GoingRates';

interface Props {
  form: SchemaForm<z.input<typeof caregiverOfferSchema>>;
}

export function RateFields({ form }: Props): ReactElement {
  const { money, minimumRate } = useMoney();
  const [careTypes, usual, rates = {}] = useWatch({
    control: form.control,
    name: ['careTypes', 'hourlyRate', 'rates'],
  });
  const [isByType, setByType] = useState(() => Object.values(rates).some(Boolean));

  function keptText(typed: string | null | undefined): string | undefined {
    const cents = hourlyRateField.safeParse(typed).data;
    if (!cents) return undefined;
    const kept = money(centsToDecimal(splitFee(cents).caregiverAmount));
    return `You keep ${kept} an hour after the ${PLATFORM_FEE_PERCENT}% fee.`;
  }

  return (
    <>
      <MoneyField
        form={form}
        name="hourlyRate"
        label="Hourly rate"
        suffix="an hour"
        hint={
          keptText(usual) ??
          `At least ${money(minimumRate)}. Tendnest's fee is ${PLATFORM_FEE_PERCENT}%.`
        }
      />
      {isByType &&
        careTypes.map((careType) => (
          <MoneyField
            key={careType}
            form={form}
            name={`rates.${careType}`}
            label={`${careTypeNames[careType]} rate`}
            placeholder={usual}
            suffix="an hour"
            hint={keptText(rates[careType]) ?? 'Leave it empty to use your hourly rate.'}
            nullable
          />
        ))}
      {!isByType && careTypes.length > 1 && (
        <Row>
          <Button
            variant="quiet"
            compact
            icon="pricetags-outline"
            label="Set a rate for each type of care"
            onPress={() => setByType(true)}
          />
        </Row>
      )}
      <GoingRates careTypes={careTypes} />
    </>
  );
}
