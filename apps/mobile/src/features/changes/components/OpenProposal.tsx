import { dayAndTimeText, type SessionDetail, type SessionProposal } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  IconTile,
  Loaded,
  Notice,
  Ornament,
  Row,
  Skeleton,
  Text,
  toast,
} from '@/components';
import { PaymentOutcomePanel, useChosenCard } from '@/features/payments';
import { haptics, useMe, useMoney } from '@/services';
import { useChangeBookingCard } from '@/services/api/endpoints/cards';
import {
  useAcceptProposal,
  useDeclineProposal,
  useProposal,
  useRecheckProposal,
} from '@/services/api/endpoints/proposals';
import { reachText } from '../changeWords';
import { ChangeSummary } from './ChangeSummary';

interface Props {
  session: SessionDetail;
  proposal: SessionProposal;
}

function announce({ status, payment }: SessionProposal): void {
  if (payment.status === 'failed')
    toast.error("The change couldn't be paid for, so it isn't made.");
  if (status !== 'accepted') return;
  haptics.success();
  toast.success('The change is made');
}

/** The family's way past a new hold that was declined, or that their bank wants approved. */
function HoldRepair({ session, proposal }: Props): ReactElement {
  const card = useChosenCard(session.card?.id);
  const changeCard = useChangeBookingCard();
  const accept = useAcceptProposal();
  const recheck = useRecheckProposal();
  const { money } = useMoney();
  const params = { id: proposal.id };
  const { effect, payment } = proposal;
  const hold = effect && Number(effect.heldNow) > 0 ? money(effect.heldNow) : undefined;
  // The bank's reason speaks of "this card", which the family may have replaced since.
  const why = session.card?.failure ? payment.reason : null;

  async function tryCard(cardId?: string): Promise<void> {
    if (cardId)
      await changeCard.mutateAsync({ params: { id: session.bookingId }, body: { cardId } });
    const body = { expectedCost: effect?.after.amount };
    announce(await accept.mutateAsync({ params, body }));
  }

  return (
    <PaymentOutcomePanel
      outcome={payment}
      failure={{
        title: "The change isn't made yet",
        message: [
          `Our last try to hold ${hold ?? 'the new price'} for it failed.`,
          why,
          session.card && `The next try uses ${session.card.label}.`,
        ]
          .filter(Boolean)
          .join(' '),
        retryLabel: hold ? `Hold ${hold} and change` : 'Make the change',
      }}
      busy={changeCard.isPending || accept.isPending || recheck.isPending}
      card={card}
      pay={{ label: 'Use this card', onPress: () => tryCard(card.cardId).catch(toast.error) }}
      onRetry={() => tryCard().catch(toast.error)}
      onCheckAgain={() => recheck.mutateAsync({ params }).then(announce, toast.error)}
    />
  );
}

function ProposalCard({ session, proposal }: Props): ReactElement | null {
  const { role } = useMe();
  const accept = useAcceptProposal();
  const decline = useDeclineProposal();
  const { effect, payment, scope } = proposal;
  if (!effect) return null;
  const params = { id: proposal.id };
  const { displayName } = session.person;
  const isMine = proposal.proposedBy === role;
  const isAgreed = payment.status !== 'none' && !accept.isPending;
  const expectedCost = role === 'client' ? effect.after.amount : undefined;
  const lapse = dayAndTimeText(proposal.lapsesAt, effect.timeZone);
  return (
    <>
      {isAgreed && role === 'client' && <HoldRepair session={session} proposal={proposal} />}
      <Card tone={isMine ? undefined : 'warning'}>
        <Row gap={12}>
          <Ornament>
            <IconTile icon="swap-horizontal" tone={isMine ? 'neutral' : 'warning'} />
          </Ornament>
          <Column gap={0} grow>
            <Text variant="strong" role="heading">
              {isMine ? 'You proposed a change' : `${displayName} proposes a change`}
            </Text>
            <Text variant="small">{scope === 'rest' ? reachText(effect) : 'For this session'}</Text>
          </Column>
        </Row>
        <ChangeSummary effect={effect} />
        {isAgreed && role === 'caregiver' && (
          <Notice title="Waiting for the family's payment">
            You both agreed. Keep to the booking as it stands until we tell you that it has changed.
          </Notice>
        )}
        <Text variant="small">
          {`Nothing has changed yet. ${isMine || isAgreed ? 'This lapses on' : 'Answer by'} ${lapse}.`}
        </Text>
        <Row wrap>
          <Button
            variant="secondary"
            grow
            label={isMine ? 'Withdraw' : 'Decline'}
            busy={decline.isPending}
            disabled={accept.isPending}
            onPress={() =>
              decline
                .mutateAsync({ params })
                .then(() => toast.info('Everything stays as booked'), toast.error)
            }
          />
          {!isMine && !isAgreed && (
            <Button
              grow
              label="Accept change"
              busy={accept.isPending}
              disabled={decline.isPending}
              onPress={() =>
                accept.mutateAsync({ params, body: { expectedCost } }).then(announce, toast.error)
              }
            />
          )}
        </Row>
      </Card>
    </>
  );
}

/** The proposal that would change this session, with what the member can do about it. */
export function OpenProposal({ session }: Pick<Props, 'session'>): ReactElement | null {
  const id = session.proposal?.id;
  const reading = useProposal({ params: { id: id ?? '' } }, { enabled: Boolean(id) });
  if (!id) return null;
  return (
    <>
      {!reading.data && (reading.isPaused || reading.error) && (
        <Notice tone="warning" title="A change has been proposed">
          Until it is accepted, the session is as shown here.
        </Notice>
      )}
      <Loaded query={reading} placeholder={<Skeleton cards={1} />}>
        {(proposal) => <ProposalCard session={session} proposal={proposal} />}
      </Loaded>
    </>
  );
}
