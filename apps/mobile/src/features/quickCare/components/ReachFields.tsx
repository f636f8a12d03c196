import { MOST_FREE_COUNTED } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice, ReadFailure, RowGroup, SwitchField } from '@/components';
import { RateField } from '@/features/jobs';
import { useDraftOutlook, type RequestForm } from '../hooks/useDraftOutlook';

const figure = (count: number): string => `${count}${count >= MOST_FREE_COUNTED ? '+' : ''}`;

function FreeCount({ form }: { form: RequestForm }): ReactElement | null {
  const { data, error } = useDraftOutlook(form);
  const verifiedOnly = useWatch({ control: form.control, name: 'verifiedOnly' });
  if (error) return <ReadFailure error={error} tone="warning" />;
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
  const widen = {
    label: 'Include unverified caregivers',
    onPress: (): void => form.setValue('verifiedOnly', false),
  };
  return (
    <Notice tone="warning" title={`No ${who} is free`} action={data.free > 0 ? widen : undefined}>
      {data.free > 0
        ? `You can reach ${figure(data.free)} without that check. Whoever accepts first is given your address.`
        : 'Try a shorter or later time. You can still ask, in case someone frees up.'}
    </Notice>
  );
}

/** Who is alerted and what they are offered. */
export function ReachFields({ form }: { form: RequestForm }): ReactElement {
  const medianRate = useDraftOutlook(form).data?.medianRate;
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
      <RateField form={form} asked={medianRate} />
    </>
  );
}
