import {
  hoursText,
  MINUTE_MS,
  PROPOSAL_LASTS_MS,
  sessionChangeInput,
  type SessionChangeRequest,
  type SessionDetail,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  FormProblem,
  LengthField,
  MoneyField,
  Notice,
  NotLoaded,
  PriceBar,
  ReadFailure,
  Sheet,
  Skeleton,
  StartField,
  SubmitButton,
  Text,
  toast,
  useSchemaForm,
  useSettled,
  type SchemaForm,
} from '@/components';
import { AddressField } from '@/features/places';
import { useMe, useMoney } from '@/services';
import { useChangeQuote, usePropose } from '@/services/api/endpoints/proposals';
import { isSameAddress } from '../changeWords';
import { ChangeSummary } from './ChangeSummary';
import { HomeButton } from './HomeButton';

const SCOPES = [
  { value: 'session', label: 'Only this session' },
  { value: 'rest', label: 'This and all later ones' },
];

interface Props {
  session: SessionDetail;
  onClose: () => void;
}

function termsOf(session: SessionDetail, isClient: boolean): SessionChangeRequest {
  const { start, end, rate, household } = session;
  const durationMin = (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  const address = isClient ? household?.address : undefined;
  return { scope: 'session', start, durationMin, rate, address };
}

/** Later sessions keep their own terms wherever the draft leaves this one's alone. */
function changeOf(draft: SessionChangeRequest, booked: SessionChangeRequest): SessionChangeRequest {
  const { scope, start, durationMin, rate, address } = draft;
  return {
    scope,
    ...(start !== booked.start && { start }),
    ...(durationMin !== booked.durationMin && { durationMin }),
    ...(rate !== booked.rate && { rate }),
    ...(address && booked.address && !isSameAddress(address, booked.address) && { address }),
  };
}

const hasTerms = (change: SessionChangeRequest): boolean => Object.keys(change).length > 1;

function TermFields({
  form,
  session,
}: Pick<Props, 'session'> & { form: SchemaForm<SessionChangeRequest> }): ReactElement {
  const isClient = useMe().role === 'client';
  return (
    <>
      {session.hasLater && <ChoiceField form={form} name="scope" label="For" options={SCOPES} />}
      <StartField
        form={form}
        name="start"
        label="Start"
        around={new Date(session.start)}
        timeZone={session.timeZone}
      />
      <LengthField form={form} name="durationMin" label="Length" />
      <MoneyField form={form} name="rate" label="Rate" suffix="an hour" />
      {isClient && <AddressField form={form} name="address" label="Address" />}
      {isClient && <HomeButton form={form} />}
    </>
  );
}

/** Either side drafts a change, looks at what it does, and sends it. */
export function ProposeSheet({ session, onClose }: Props): ReactElement {
  const isClient = useMe().role === 'client';
  const { money } = useMoney();
  const propose = usePropose();
  const [booked] = useState(() => termsOf(session, isClient));
  const [isReviewing, setReviewing] = useState(false);
  const params = { id: session.id };
  const { displayName } = session.person;

  const form = useSchemaForm(sessionChangeInput, { defaultValues: booked, onSubmit: send });
  const drafted = useWatch({
    control: form.control,
    compute: (draft: SessionChangeRequest) => JSON.stringify(changeOf(draft, booked)),
  });
  const settled = useSettled(drafted);
  const change: SessionChangeRequest = JSON.parse(isReviewing ? drafted : settled);
  const enabled = hasTerms(change) && sessionChangeInput.safeParse(change).success;
  const quoting = useChangeQuote({ params, body: change }, { enabled });
  const quote = quoting.error ? undefined : quoting.data;

  async function send(): Promise<void> {
    const expectedCost = isClient ? quote?.after.amount : undefined;
    await propose.mutateAsync({ params, body: { ...change, expectedCost } });
    toast.success(`Sent to ${displayName}`);
    onClose();
  }

  const sheet = { visible: true, title: 'Propose a change', form, onClose };
  if (isReviewing) {
    return (
      <Sheet
        {...sheet}
        step="review"
        footer={
          <>
            <SubmitButton form={form} label="Send proposal" disabled={!quote} />
            <Button variant="quiet" label="Edit" onPress={() => setReviewing(false)} />
          </>
        }
      >
        {quote && <ChangeSummary effect={quote} />}
        <ReadFailure error={quoting.error} />
        {!quote && !quoting.error && (
          <NotLoaded query={quoting} placeholder={<Skeleton cards={2} />} />
        )}
        {quote && quote.replaces > 0 && (
          <Notice>
            {`This replaces ${quote.replaces > 1 ? 'the proposals that are' : 'the proposal that is'} still open.`}
          </Notice>
        )}
        <Text variant="small">
          {`Nothing changes unless ${displayName} accepts within ${hoursText(PROPOSAL_LASTS_MS)}, and before the start.`}
        </Text>
      </Sheet>
    );
  }
  const priced = quote?.after ?? session;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <FormProblem form={form} />
          <ReadFailure error={quoting.error} />
          <PriceBar
            price={
              enabled && !quote ? '…' : money(isClient ? priced.amount : priced.caregiverAmount)
            }
            caption={isClient ? 'You pay' : 'You earn'}
          >
            <Button
              grow
              label="Review change"
              disabled={!hasTerms(JSON.parse(drafted))}
              onPress={async () => setReviewing(await form.trigger())}
            />
          </PriceBar>
        </>
      }
    >
      <TermFields form={form} session={session} />
    </Sheet>
  );
}
