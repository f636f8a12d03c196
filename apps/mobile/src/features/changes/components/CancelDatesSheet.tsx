import {
  countText,
  dateRangeInput,
  dayText,
  FREE_CANCELLATION_MS,
  hoursText,
  type DateRangeRequest,
  type RangeQuote,
} from '@tendnest/shared';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  DateField,
  ItemRow,
  Notice,
  NotLoaded,
  ReadFailure,
  RowGroup,
  Sheet,
  Skeleton,
  SubmitButton,
  SwitchField,
  toast,
  useSchemaForm,
} from '@/components';
import { useMe, useMoney } from '@/services';
import { useCancelRange, useRangeQuote } from '@/services/api/endpoints/proposals';

const draftSchema = dateRangeInput.extend({ everyBooking: z.boolean() });

function RangeCost({ quote }: { quote: RangeQuote }): ReactElement {
  const { money } = useMoney();
  const isClient = useMe().role === 'client';
  const late = `${countText(quote.lateSessions, 'session starts', 'sessions start')} within ${hoursText(FREE_CANCELLATION_MS)}`;
  const told = 'Each family is told at once and pays nothing.';
  if (quote.lateSessions === 0) {
    return isClient ? (
      <Notice tone="success" title="Cancelling is free">
        Anything held on your card for these is released.
      </Notice>
    ) : (
      <Notice title="Your record isn't affected">{told}</Notice>
    );
  }
  return isClient ? (
    <Notice tone="warning" title={`Cancelling costs ${money(quote.cost)}`}>
      {`You pay half of ${countText(quote.lateSessions, 'session')} cancelled or moved with under ${hoursText(FREE_CANCELLATION_MS)}' notice. Any others are free.`}
    </Notice>
  ) : (
    <Notice tone="warning" title="This includes a late cancellation">
      {`${late}, which stays on your record for 12 months. ${told}`}
    </Notice>
  );
}

function RangeEffect({ quote }: { quote: RangeQuote }): ReactElement {
  if (quote.sessions === 0)
    return <Notice tone="neutral">Nothing is booked on these dates.</Notice>;
  return (
    <>
      <RowGroup>
        {quote.bookings.map(({ id, person, sessions, firstStart, lastStart, timeZone }) => (
          <ItemRow
            key={id}
            face={person}
            title={`${countText(sessions, 'session')} with ${person.displayName}`}
            subtitle={[...new Set([firstStart, lastStart].map((at) => dayText(at, timeZone)))].join(
              ' to '
            )}
          />
        ))}
      </RowGroup>
      <RangeCost quote={quote} />
    </>
  );
}

interface Props {
  range: DateRangeRequest;
  /** Lets the member choose other days. */
  editable?: boolean;
  onClose: () => void;
}

/** Cancels every session in a range of dates, under one quote. */
export function CancelDatesSheet({ range, editable, onClose }: Props): ReactElement {
  const { money } = useMoney();
  const cancelling = useCancelRange();
  const form = useSchemaForm(draftSchema, {
    defaultValues: { ...range, everyBooking: false },
    askBeforeLeaving: false,
    onSubmit: cancel,
  });
  const [from, to, everyBooking] = useWatch({
    control: form.control,
    name: ['from', 'to', 'everyBooking'],
  });
  const { getValues, setValue } = form;
  useEffect(() => {
    if (getValues('to') < from) setValue('to', from);
  }, [from, getValues, setValue]);
  const query = { from, to, bookingId: everyBooking ? undefined : range.bookingId };
  const quoting = useRangeQuote({ query });
  const quote = quoting.error ? undefined : quoting.data;

  async function cancel(): Promise<void> {
    const seen = { expectedCost: quote?.cost, expectedSessions: quote?.sessions };
    const { sessions } = await cancelling.mutateAsync({ body: { ...query, ...seen } });
    toast.success(`${countText(sessions, 'session')} cancelled`);
    onClose();
  }

  const what = quote?.sessions ? countText(quote.sessions, 'session') : 'sessions';
  const label =
    quote && Number(quote.cost) > 0
      ? `Pay ${money(quote.cost)} and cancel ${what}`
      : `Cancel ${what}`;
  return (
    <Sheet
      visible
      title={editable ? 'Cancel dates' : 'Cancel the sessions in this time off?'}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} variant="danger" label={label} disabled={!quote?.sessions} />
          {!editable && <Button variant="quiet" label="Keep them booked" onPress={onClose} />}
        </>
      }
    >
      {editable && (
        <>
          <DateField form={form} name="from" label="First day" />
          <DateField form={form} name="to" label="Last day" />
          <SwitchField form={form} name="everyBooking" label="Include my other bookings" />
        </>
      )}
      {quote && <RangeEffect quote={quote} />}
      <ReadFailure error={quoting.error} />
      {!quote && !quoting.error && (
        <NotLoaded query={quoting} placeholder={<Skeleton cards={1} />} />
      )}
    </Sheet>
  );
}
