import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { disputeRoutes, MemberSide, RouteInput, RouteOutput } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { accountPurged } from '#modules/accounts';
import { BookingNoticesService, BookingLifecycleService } from '#modules/bookings';
import { SessionChargesService } from '#modules/payments';
import {
  Clock,
  EventsService,
  newId,
  Refusal,
  type Caller,
  type Queryable,
  type Tx,
} from '#platform';
import { Dispute } from './dispute.entity';
import { amountAtStake, type Stake } from './at-stake.rules';
import { STAKE } from './at-stake.sql';

type DisputeStatus = RouteOutput<typeof disputeRoutes.read>;
type DisputeStatusRow = (Dispute | { id: null }) &
  Stake &
  Record<'payoutDueAt' | 'careDueAt', Date | null>;

export const disputeKey = (sessionId: string): string => `dispute:${sessionId}`;

/** Disputes as the two sides of a session take part in them. */
@Injectable()
export class DisputesService implements OnModuleInit {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly charges: SessionChargesService,
    private readonly notices: BookingNoticesService,
    private readonly events: EventsService,
    private readonly clock: Clock
  ) {}

  onModuleInit(): void {
    this.events.on(accountPurged, async (tx, { userId }) => {
      await tx.manager.update(Dispute, { clientId: userId }, { clientAccount: '' });
      await tx.manager.update(Dispute, { caregiverId: userId }, { caregiverAccount: null });
    });
  }

  async ofSession(
    source: Queryable,
    caller: Caller<MemberSide>,
    sessionId: string
  ): Promise<DisputeStatus> {
    const row = await source.row<DisputeStatusRow>(
      sql`
        SELECT d.*, ${STAKE},
          (SELECT payout_due_at FROM charges WHERE reference = s.id AND position = 0) AS care_due_at,
          (SELECT payout_due_at FROM charges
           WHERE reference = s.id AND (due_amount IS DISTINCT FROM 0 OR captured_amount > 0)
           ORDER BY payout_due_at DESC NULLS FIRST LIMIT 1)
        FROM sessions s
        LEFT JOIN disputes d ON d.session_id = s.id
        WHERE s.id = ${sessionId} AND s.status <> 'proposed'
          AND ${caller.id} IN (s.client_id, s.caregiver_id)`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('session');
    const isAhead = (dueAt: Date | null): boolean => !dueAt || this.clock.now() < dueAt;
    const isInTime = isAhead(row.payoutDueAt);
    return {
      dispute: row.id === null ? null : row,
      canOpen: caller.role === 'client' && row.id === null && amountAtStake(row) > 0 && isInTime,
      openUntil: row.payoutDueAt,
      extrasOnly: isInTime && !isAhead(row.careDueAt),
    };
  }

  async open(
    tx: Tx,
    client: Caller<'client'>,
    sessionId: string,
    { reason, account }: RouteInput<typeof disputeRoutes.open>['body']
  ): Promise<void> {
    const session = await this.lifecycle.lockSession(tx, client, sessionId);
    const { dispute, canOpen, openUntil } = await this.ofSession(tx, client, sessionId);
    if (dispute?.clientAccount === account) return;
    if (dispute) {
      throw Refusal.conflict(
        'already_disputed',
        "You've already reported a problem with this session."
      );
    }
    if (!canOpen) {
      throw openUntil && openUntil <= this.clock.now()
        ? Refusal.conflict(
            'too_late_to_dispute',
            'The time to dispute this payment has passed. Contact support.'
          )
        : Refusal.conflict(
            'nothing_to_dispute',
            "You haven't been charged for this session, so there's no payment to dispute."
          );
    }
    await tx.manager.insert(Dispute, {
      id: newId(),
      sessionId,
      clientId: session.clientId,
      caregiverId: session.caregiverId,
      reason,
      clientAccount: account,
      openedAt: tx.now,
    });
    await this.charges.freeze(tx, sessionId);
    this.lifecycle.announceSession(tx, session);
    await this.notices.tell(tx, session, (wording) => ({
      toCaregiver: {
        kind: 'dispute_opened',
        title: 'A problem was reported',
        body: `${wording.client} reported a problem with the session on ${wording.when}. Its pay is paused. Tell us your side.`,
        subject: { type: 'dispute', id: sessionId },
        urgent: true,
        key: disputeKey(sessionId),
      },
    }));
  }

  /** The answer can be rewritten until the decision. */
  async answer(
    tx: Tx,
    caregiver: Caller<'caregiver'>,
    sessionId: string,
    account: string
  ): Promise<void> {
    const session = await this.lifecycle.lockSession(tx, caregiver, sessionId);
    const dispute = await tx.manager.findOneBy(Dispute, { sessionId });
    if (!dispute) throw Refusal.notFound('dispute');
    assertUndecided(dispute);
    await tx.manager.update(Dispute, dispute.id, { caregiverAccount: account, answeredAt: tx.now });
    this.lifecycle.announceSession(tx, session);
    if (dispute.answeredAt) return;
    await this.notices.tell(tx, session, (wording) => ({
      toClient: {
        kind: 'dispute_answered',
        title: 'Your caregiver has answered',
        body: `${wording.caregiver} gave their side of the session on ${wording.when}.`,
        subject: { type: 'dispute', id: sessionId },
        ends: disputeKey(sessionId),
      },
    }));
  }

  hasOpenMatters(source: Queryable, memberId: string): Promise<boolean> {
    return source.manager.existsBy(Dispute, [
      { clientId: memberId, decidedAt: IsNull() },
      { caregiverId: memberId, decidedAt: IsNull() },
    ]);
  }
}

export function assertUndecided({ decidedAt }: Dispute): void {
  if (decidedAt)
    throw Refusal.conflict('already_decided', 'This dispute has already been decided.');
}
