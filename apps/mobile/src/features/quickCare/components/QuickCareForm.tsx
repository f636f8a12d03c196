import {
  amountForMinutes,
  centsToDecimal,
  durationText,
  HOUR_MS,
  hourlyRateField,
  QUICK_CARE_HOURS_AHEAD,
  QUICK_CARE_WAIT_MINUTES,
  quickCareInput,
  savedByEarlierTry,
  shifted,
  type QuickCareRequest,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  confirm,
  DateTimeField,
  FormProblem,
  Labelled,
  LengthField,
  Notice,
  PriceBar,
  Screen,
  Section,
  Segments,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '@/components';
import { NeedFields } from '@/features/family';
import { firstNeed, type Prefill } from '@/features/jobs';
import { CardChooser, DebtBanner, FirstCardButton, useChosenCard } from '@/features/payments';
import { AddressField, FarPlaceButton, useTimeZoneAt } from '@/features/places';
import { useStack } from '@/navigation';
import { useMoney } from '@/services';
import { useAskForQuickCare } from '@/services/api/endpoints/quickCare';
import type { RequestForm } from '../hooks/useDraftOutlook';
import { ReachFields } from './ReachFields';

const STARTS = [
  { value: false, label: 'Now' },
  { value: true, label: `Within ${QUICK_CARE_HOURS_AHEAD} hours` },
];

/** The first whole hour that "now" would not cover. */
function aLittleLater(): string {
  return new Date((Math.ceil(Date.now() / HOUR_MS) + 1) * HOUR_MS).toISOString();
}

function StartFields({ form }: { form: RequestForm }): ReactElement {
  const [start, address] = useWatch({ control: form.control, name: ['start', 'address'] });
  const timeZone = useTimeZoneAt(address);
  return (
    <>
      <Labelled
        label="When?"
        hint={start === null ? 'The caregiver arrives within an hour of accepting.' : undefined}
      >
        <Segments
          label="When?"
          options={STARTS}
          value={start !== null}
          onChange={(isLater) => form.setValue('start', isLater ? (start ?? aLittleLater()) : null)}
        />
      </Labelled>
      {start !== null && (
        <DateTimeField
          form={form}
          name="start"
          label="Starts"
          timeZone={timeZone}
          minimumDate={new Date()}
          maximumDate={shifted(new Date(), QUICK_CARE_HOURS_AHEAD * HOUR_MS)}
        />
      )}
    </>
  );
}

function costOf(typedRate: unknown, minutes: number): string {
  return centsToDecimal(amountForMinutes(hourlyRateField.safeParse(typedRate).data ?? 0, minutes));
}

function HoldBar({ form, needsCard }: { form: RequestForm; needsCard: boolean }): ReactElement {
  const { money } = useMoney();
  const [typedRate, minutes] = useWatch({ control: form.control, name: ['rate', 'durationMin'] });
  const cost = costOf(typedRate, minutes);
  return (
    <>
      <FormProblem form={form} />
      <PriceBar
        price={Number(cost) > 0 ? money(cost) : '–'}
        caption={`for ${durationText(minutes)}`}
      >
        {needsCard ? (
          <FirstCardButton />
        ) : (
          <SubmitButton
            form={form}
            variant="urgent"
            icon="flash"
            label="Hold and alert"
            alone
            grow
          />
        )}
      </PriceBar>
    </>
  );
}

export function QuickCareForm(prefill: Prefill): ReactElement {
  const stack = useStack();
  const ask = useAskForQuickCare();
  const card = useChosenCard();
  // At short notice, even a family with a nanny looks for a babysitter.
  const wanted = prefill.family.profile?.careTypes.map((type) =>
    type === 'nanny' ? 'babysitter' : type
  );
  const { money } = useMoney();

  function announceEarlierTry(error: unknown): QuickCareRequest {
    const first = savedByEarlierTry<QuickCareRequest>(error);
    void confirm({
      title: 'Your first try went through',
      message: `This request, for ${money(first.quote.total)}, was made before your changes. To use them, cancel it and ask again.`,
      confirmLabel: 'See the request',
      cancelLabel: null,
    });
    return first;
  }

  const form = useSchemaForm(quickCareInput, {
    defaultValues: { ...firstNeed(prefill, wanted ?? []), start: null, verifiedOnly: true },
    onSubmit: async (body) => {
      const expectedCost = costOf(body.rate, body.durationMin);
      const { id } = await ask
        .mutateAsync({
          body: { ...body, cardId: card.cardId, expectedCost },
        })
        .catch(announceEarlierTry);
      stack.replace('QuickCareWaiting', { jobId: id });
    },
  });
  return (
    <Screen title="Quick care" footer={<HoldBar form={form} needsCard={card.isMissing} />}>
      <Notice tone="urgent" icon="medkit">
        In a medical emergency, call the emergency services first.
      </Notice>
      <DebtBanner />
      <NeedFields form={form} dependants={prefill.family.dependants} />
      <StartFields form={form} />
      <LengthField form={form} name="durationMin" label="How long?" />
      <ReachFields form={form} />
      <Section title="Details">
        <AddressField form={form} name="address" label="Address" />
        <FarPlaceButton form={form} name="address" />
        <TextField
          form={form}
          name="description"
          label="Note (optional)"
          hint="Every caregiver nearby can read this, so leave out names."
          multiline
        />
      </Section>
      <Section
        title="Payment"
        hint={`We hold the cost now and charge it after the care. If nobody accepts in ${QUICK_CARE_WAIT_MINUTES} minutes, you pay nothing. Cancelling once someone has accepted costs half.`}
      >
        <CardChooser card={card} />
      </Section>
    </Screen>
  );
}
