import { MOST_FREE_COUNTED } from '@tendnest/shared';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { MoneyField, Notice, RowGroup, SwitchField } from '@/components';
import { messageOf, useMoney } from '@/services';
import { useDraftOutlook, type RequestForm } from '../hooks/useDraftOutlook';

const figure = (count: number): string => `${count}${count >= MOST_FREE_COUNTED ? '+' : ''}`;

function FreeCount({ form }: { form: RequestForm }): ReactElement | null {
  const { data, error } = useDraftOutlook(form);
  const verifiedOnly = useWatch({ control: form.control, name: 'verifiedOnly' });
  if (error) return <Notice tone="warning">{messageOf(error)}</Notice>;
  if (!data) return null;
  const count = verifiedOnly ? data.freeVerified : data.free;
  const who = verifiedOnly ? 'verified caregiver' : 'caregiver';
  if (count > 0) {
    return (
      <Notice
        tone="success"
        icon="people"
        title={`${figure(count)} ${who}${count === 1 ? ' is' : 's are'} free`}
      />
    );
  }
  return (
    <Notice tone="warning" title={`No ${who} is free then`}>
      {data.free > 0
        ? `Turn off “Verified caregivers only” to reach ${figure(data.free)}.`
        : 'Try a shorter or later time. You can still ask, in case someone frees up.'}
    </Notice>
  );
}

/** Who is alerted and what they are offered. With no budget, the rate starts at the median nearby. */
export function ReachFields({ form }: { form: RequestForm }): ReactElement {
  const { rate } = useMoney();
  const medianRate = useDraftOutlook(form).data?.medianRate;
  const { getValues, resetField } = form;
  useEffect(() => {
    if (medianRate && getValues('rate') === '') resetField('rate', { defaultValue: medianRate });
  }, [medianRate, getValues, resetField]);
  return (
    <>
      <FreeCount form={form} />
      <RowGroup>
        <SwitchField
          form={form}
          name="verifiedOnly"
          icon="shield-checkmark-outline"
          label="Verified caregivers only"
          hint="Whoever accepts first is given your address."
        />
      </RowGroup>
      <MoneyField
        form={form}
        name="rate"
        label="Rate"
        suffix="an hour"
        hint={medianRate ? `Caregivers near you usually ask ${rate(medianRate)}.` : undefined}
      />
    </>
  );
}
