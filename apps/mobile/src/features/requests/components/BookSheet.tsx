import {
  firstNameOf,
  FREE_CANCELLATION_MS,
  HOLD_AHEAD_MS,
  hoursText,
  savedByEarlierTry,
  type BookingRequestDetail,
  type Family,
  type Regular,
} from '@tendnest/shared';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Fact,
  Notice,
  NotLoaded,
  ReadFailure,
  Sheet,
  SubmitButton,
  Text,
  toast,
  useSchemaForm,
} from '@/components';
import { searchedFor } from '@/features/browse';
import { WithoutCare } from '@/features/jobs';
import { FirstCardButton, useChosenCard } from '@/features/payments';
import { useTimeZoneAt } from '@/features/places';
import { useStack } from '@/navigation';
import { useMoney } from '@/services';
import { useRegular, useRequestBooking } from '@/services/api/endpoints/bookingRequests';
import { useFamily } from '@/services/api/endpoints/family';
import { useDraftCost } from '../hooks/useDraftCost';
import { useFollowedDefault } from '../hooks/useFollowedDefault';
import {
  firstRequest,
  hasOwnTerms,
  jobOf,
  rateToOffer,
  requestDraftSchema,
  type RequestDraft,
} from '../requestDraft';
import { firstAddress } from '../requestPlaces';
import { DayField, RepeatFields } from './DayFields';
import { RequestTerms } from './RequestTerms';

function announceEarlierTry(error: unknown): BookingRequestDetail {
  const first = savedByEarlierTry<BookingRequestDetail>(error);
  toast.info('Your first try went through, without your changes. Withdraw it to ask again.');
  return first;
}

function RequestForm({
  caregiver,
  family,
  onClose,
}: {
  caregiver: Regular;
  family: Family;
  onClose: () => void;
}): ReactElement {
  const stack = useStack();
  const { money, shortMoney } = useMoney();
  const card = useChosenCard();
  const request = useRequestBooking();
  const near = searchedFor().near ?? undefined;
  const searchZone = useTimeZoneAt(near) ?? family.profile?.timeZone;
  const first = useMemo(
    () => firstRequest(family, caregiver, searchZone),
    [family, caregiver, searchZone]
  );
  const form = useSchemaForm(requestDraftSchema, {
    defaultValues: first,
    askBeforeLeaving: false,
    onSubmit: async (values) => {
      const body = {
        ...jobOf(values),
        caregiverId: caregiver.id,
        cardId: card.cardId,
        expectedCost: values.expectedCost,
      };
      const { id } = await request.mutateAsync({ body }).catch(announceEarlierTry);
      onClose();
      stack.navigate('BookingRequest', { requestId: id });
    },
  });
  const draft = useWatch({ control: form.control }) as RequestDraft;
  const timeZone = useTimeZoneAt(draft.address ?? near) ?? family.profile?.timeZone;
  const { held, quote, problem, error } = useDraftCost(draft, caregiver.id, timeZone);
  const { setValue } = form;
  useEffect(() => setValue('expectedCost', held), [held, setValue]);
  useFollowedDefault(form, 'rate', rateToOffer(caregiver, draft.careType));
  useFollowedDefault(form, 'address', firstAddress(family, caregiver));
  useFollowedDefault(form, 'startMin', first.startMin);
  useFollowedDefault(form, 'durationMin', first.durationMin);
  const name = firstNameOf(caregiver);

  return (
    <Sheet
      visible
      title={`Book ${name}`}
      form={hasOwnTerms(draft, first) ? form : undefined}
      onClose={onClose}
      footer={
        card.isMissing ? (
          <FirstCardButton />
        ) : (
          <>
            {problem ? <Notice tone="warning">{problem}</Notice> : null}
            <ReadFailure error={error} tone="warning" />
            <SubmitButton
              form={form}
              label={held ? `Request and hold ${money(held)}` : 'Request and hold'}
              disabled={!held || !draft.day}
            />
          </>
        )
      }
    >
      <DayField form={form} draft={draft} caregiver={caregiver} timeZone={timeZone} />
      <RequestTerms
        form={form}
        draft={draft}
        caregiver={caregiver}
        family={family}
        card={card}
        timeZone={timeZone}
      />
      <RepeatFields form={form} />
      {quote && <WithoutCare quote={quote} timeZone={timeZone} />}
      {quote?.week && (
        <Fact icon="repeat" colour="text">
          {`${shortMoney(quote.week.amount)} a week. Each later session is held ${hoursText(HOLD_AHEAD_MS)} before it starts.`}
        </Fact>
      )}
      <Text variant="caption">
        {`${name}'s yes confirms the booking; until then you can withdraw free. You pay after the care, or half if you cancel in the last ${hoursText(FREE_CANCELLATION_MS)}.`}
      </Text>
    </Sheet>
  );
}

interface Props {
  caregiverId: string;
  /** What the screen already knows of them, so that the sheet opens filled in. */
  known?: Regular;
  onClose: () => void;
}

/** Asks one caregiver for a day, privately. */
export function BookSheet({ caregiverId, known, onClose }: Props): ReactElement {
  const family = useFamily();
  const [atOpening] = useState(known);
  const reading = useRegular({ params: { id: caregiverId } });
  const caregiver = (reading.isFetchedAfterMount && reading.data) || (atOpening ?? reading.data);
  if (caregiver && family.data) {
    return <RequestForm caregiver={caregiver} family={family.data} onClose={onClose} />;
  }
  return (
    <Sheet visible title="Book" onClose={onClose}>
      <NotLoaded query={caregiver ? family : reading} />
    </Sheet>
  );
}
