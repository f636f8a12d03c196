import { useEffect, type ReactElement } from 'react';
import { MoneyField, type SchemaForm } from '@/components';
import { useMoney } from '@/services';

interface Props<Values extends { rate: string }> {
  form: SchemaForm<Values>;
  /** What is asked for such care. An empty rate starts at it. */
  asked: string | null | undefined;
  /** Whose rate that is, if it is one person's. */
  by?: string;
}

export function RateField<Values extends { rate: string }>({
  asked,
  by,
  ...props
}: Props<Values>): ReactElement {
  // A form is invariant in its values, though only the rate is touched here.
  const form = props.form as unknown as SchemaForm<{ rate: string }>;
  const { money, rate, minimumRate } = useMoney();
  const { getValues, resetField } = form;
  useEffect(() => {
    if (asked && getValues('rate') === '') resetField('rate', { defaultValue: asked });
  }, [asked, getValues, resetField]);
  const who = by ? `${by} asks` : 'Caregivers near you usually ask';
  return (
    <MoneyField
      form={form}
      name="rate"
      label="Rate"
      suffix="an hour"
      hint={asked ? `${who} ${rate(asked)}.` : `At least ${money(minimumRate)}.`}
    />
  );
}
