import { timeText, type BookingCheckout } from '@tendnest/shared';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Button, confirm, Notice, PriceBar, Screen, Section, Sheet, toast } from '@/components';
import { CardChooser, DebtBanner, PaymentOutcomePanel, useChosenCard } from '@/features/payments';
import { useStack } from '@/navigation';
import { useMoney } from '@/services';
import { useAbandonBooking } from '@/services/api/endpoints/bookings';
import { useCards } from '@/services/api/endpoints/cards';
import { usePaying } from '../hooks/usePaying';
import { BookedSessions, Clashes } from './BookedSessions';
import { BookingPrice, CancellationTerms } from './PriceAndTerms';

function AbandonButton({ booking }: { booking: BookingCheckout }): ReactElement {
  const stack = useStack();
  const abandon = useAbandonBooking();
  const giveUp = async (): Promise<void> => {
    const isSure = await confirm({
      title: 'Give up this booking?',
      message: `${booking.caregiver.displayName} will no longer be reserved, and your job reopens with its applicants.`,
      confirmLabel: 'Give it up',
      destructive: true,
    });
    if (!isSure) return;
    await abandon
      .mutateAsync({ params: { id: booking.id } })
      .then(() => stack.popTo('JobDetail', { jobId: booking.jobId }), toast.error);
  };
  return (
    <Button variant="quiet" label="Choose someone else" busy={abandon.isPending} onPress={giveUp} />
  );
}

/** A booking that awaits payment. */
export function Checkout({ booking }: { booking: BookingCheckout }): ReactElement {
  const { money } = useMoney();
  const { cardId, choose } = useChosenCard();
  const hasNoCard = useCards().data?.items.length === 0;
  const { outcome, busy, problem, pay, checkAgain } = usePaying(booking);
  const [isChangingCard, setIsChangingCard] = useState(false);
  const page = useRef<ScrollView>(null);
  const isWithBank = outcome.status === 'unknown' || outcome.status === 'challenge';

  const hold = async (): Promise<void> => {
    setIsChangingCard(false);
    await pay(cardId);
    page.current?.scrollTo({ y: 0, animated: false });
  };
  const holdLabel = `Hold ${money(booking.heldNow)} and confirm`;

  return (
    <Screen
      title="Confirm & Pay"
      subtitle={
        booking.reservedUntil ? `Reserved until ${timeText(booking.reservedUntil)}` : undefined
      }
      scrollRef={page}
      footer={
        !isWithBank && (
          <PriceBar price={money(booking.total)} caption="Total">
            {hasNoCard ? (
              <Button grow label="Add a card to confirm" onPress={() => setIsChangingCard(true)} />
            ) : (
              <Button grow label={holdLabel} busy={busy} onPress={hold} />
            )}
          </PriceBar>
        )
      }
    >
      {problem && <Notice tone="error">{problem}</Notice>}
      <DebtBanner />
      <PaymentOutcomePanel
        outcome={outcome}
        busy={busy}
        onRetry={hold}
        onUseAnotherCard={() => setIsChangingCard(true)}
        onCheckAgain={checkAgain}
      />
      <Clashes booking={booking} />
      <BookedSessions booking={booking} />
      <BookingPrice booking={booking} />
      {!isWithBank && (
        <Section title="Pay with">
          <CardChooser cardId={cardId} onChoose={choose} />
        </Section>
      )}
      <CancellationTerms booking={booking} />
      {outcome.status !== 'unknown' && <AbandonButton booking={booking} />}
      <Sheet
        visible={isChangingCard}
        title="Pay with"
        onClose={() => setIsChangingCard(false)}
        footer={<Button label={holdLabel} disabled={hasNoCard} onPress={hold} />}
      >
        <CardChooser cardId={cardId} onChoose={choose} />
      </Sheet>
    </Screen>
  );
}
