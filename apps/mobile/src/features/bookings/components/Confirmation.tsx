import { countText, timeText, type BookingToConfirm } from '@tendnest/shared';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Button, confirm, Notice, PriceBar, Screen, Section, toast } from '@/components';
import {
  CardChooser,
  DebtBanner,
  FirstCardButton,
  PaymentOutcomePanel,
  useChosenCard,
} from '@/features/payments';
import { useMoney } from '@/services';
import { useAbandonBooking } from '@/services/api/endpoints/bookings';
import { useBackToSource } from '../hooks/useBackToSource';
import { usePaying } from '../hooks/usePaying';
import { BookedSessions, Clashes } from './BookedSessions';
import { BookingPrice, CancellationTerms } from './PriceAndTerms';

function AbandonButton({ booking }: { booking: BookingToConfirm }): ReactElement {
  const backToSource = useBackToSource(booking);
  const abandon = useAbandonBooking();
  const giveUp = async (): Promise<void> => {
    const isSure = await confirm({
      title: 'Give up this booking?',
      message: `${booking.caregiver.displayName} will no longer be reserved, and ${booking.direct ? 'your request ends' : 'your job reopens with its applicants'}.`,
      confirmLabel: 'Give it up',
      destructive: true,
    });
    if (!isSure) return;
    await abandon
      .mutateAsync({ params: { id: booking.id } })
      .then(() => backToSource(), toast.error);
  };
  return (
    <Button variant="quiet" label="Choose someone else" busy={abandon.isPending} onPress={giveUp} />
  );
}

/** A booking that awaits payment. */
export function Confirmation({ booking }: { booking: BookingToConfirm }): ReactElement {
  const { money, shortMoney } = useMoney();
  const card = useChosenCard();
  const { outcome, busy, problem, pay, checkAgain } = usePaying(booking);
  const page = useRef<ScrollView>(null);
  const isWithBank = outcome.status === 'unknown' || outcome.status === 'challenge';

  const hold = async (): Promise<void> => {
    await pay(card.cardId);
    page.current?.scrollTo({ y: 0, animated: false });
  };
  const confirming = { label: `Hold ${money(booking.heldNow)} and confirm`, onPress: hold };
  const count = booking.sessions.length;
  const whole = count > 1 ? `for ${countText(count, 'session')}` : 'Total';

  return (
    <Screen
      title="Confirm & Pay"
      subtitle={
        booking.reservedUntil ? `Reserved until ${timeText(booking.reservedUntil)}` : undefined
      }
      scrollRef={page}
      footer={
        !isWithBank && (
          <PriceBar
            price={booking.perWeek ? shortMoney(booking.perWeek) : money(booking.total)}
            caption={booking.perWeek ? 'a week' : whole}
          >
            {card.isMissing ? <FirstCardButton /> : <Button grow busy={busy} {...confirming} />}
          </PriceBar>
        )
      }
    >
      {problem && <Notice tone="error">{problem}</Notice>}
      <DebtBanner />
      <PaymentOutcomePanel
        outcome={outcome}
        busy={busy}
        card={card}
        pay={confirming}
        onCheckAgain={checkAgain}
      />
      <Clashes booking={booking} />
      <BookedSessions booking={booking} />
      <BookingPrice booking={booking} />
      {!isWithBank && (
        <Section title="Pay with">
          <CardChooser card={card} />
        </Section>
      )}
      <CancellationTerms booking={booking} />
      {outcome.status !== 'unknown' && <AbandonButton booking={booking} />}
    </Screen>
  );
}
