import { Injectable } from '@nestjs/common';
import {
  idField,
  type disputeOperatorRoutes,
  type RouteInput,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { empty, raw } from 'sql-template-tag';
import { personJson } from '#modules/accounts';
import {
  OperatorBookingViews,
  BookingNoticesService,
  BookingLifecycleService,
} from '#modules/bookings';
import { AuditLogService } from '#modules/operators';
import { SessionChargesService } from '#modules/payments';
import {
  CurrencyService,
  Cursor,
  DatabaseService,
  Refusal,
  type Caller,
  type Queryable,
  type Tx,
} from '#platform';
import { Dispute } from './dispute.entity';
import { assertUndecided, disputeKey } from './disputes.service';
import { amountAtStake, type Stake } from './at-stake.rules';
import { STAKE } from './at-stake.sql';

type Routes = typeof disputeOperatorRoutes;
type Queue = RouteOutput<Routes['queue']>;
type Decision = RouteInput<Routes['decide']>['body'];
type Case = Dispute &
  Pick<RouteOutput<Routes['read']>, 'atStake' | 'otherDisputes'> & { bookingId: string };

const cursor = new Cursor(idField);

/** Disputes as an operator weighs and decides them. */
@Injectable()
export class DisputeDecisionsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly lifecycle: BookingLifecycleService,
    private readonly bookings: OperatorBookingViews,
    private readonly charges: SessionChargesService,
    private readonly notices: BookingNoticesService,
    private readonly currency: CurrencyService,
    private readonly auditLog: AuditLogService
  ) {}

  async queue(query: RouteInput<Routes['queue']>['query']): Promise<Queue> {
    const after = cursor.read(query.cursor);
    const [inState, beyond, direction] =
      query.state === 'open'
        ? [sql`d.decided_at IS NULL`, sql`>`, sql`ASC`]
        : [sql`d.decided_at IS NOT NULL`, sql`<`, sql`DESC`];
    const rows = await this.database.rows<Omit<Queue['items'][number], 'amount'> & Stake>(
      sql`
        SELECT d.id, d.reason, d.opened_at, d.answered_at, d.outcome, ${STAKE},
          ${personJson('client')} AS client, ${personJson('caregiver')} AS caregiver
        FROM disputes d
        JOIN sessions s ON s.id = d.session_id
        JOIN users client ON client.id = d.client_id
        JOIN users caregiver ON caregiver.id = d.caregiver_id
        WHERE ${inState} ${after ? sql`AND d.id ${beyond} ${after}` : empty}
        ORDER BY d.id ${direction} LIMIT ${raw(String(query.limit + 1))}`,
      { prepared: true }
    );
    const items = rows.map((row) => ({ ...row, amount: amountAtStake(row) }));
    return cursor.page(items, query.limit, ({ id }) => id);
  }

  async read(id: string): Promise<RouteOutput<Routes['read']>> {
    const dispute = await this.find(this.database, id);
    const [booking, { items }] = await Promise.all([
      this.bookings.read(dispute.bookingId),
      this.bookings.sessionsOf(dispute.bookingId, { sessionId: dispute.sessionId, limit: 1 }),
    ]);
    const [session] = items;
    if (!session) throw Refusal.notFound('session');
    return { ...dispute, booking, session };
  }

  async decide(
    tx: Tx,
    operator: Caller<'operator'>,
    id: string,
    decision: Decision
  ): Promise<void> {
    const { sessionId } = await this.find(tx, id);
    const session = await this.lifecycle.lockSession(tx, operator, sessionId);
    const dispute = await this.find(tx, id);
    assertUndecided(dispute);
    const returned = this.amountReturned(decision, dispute.atStake);
    await tx.manager.update(Dispute, id, {
      outcome: decision.outcome,
      returned,
      decisionNote: decision.note,
      decidedAt: tx.now,
    });
    await this.charges.resolve(tx, sessionId, returned);
    this.lifecycle.announceSession(tx, session);

    const { account } = await this.charges.state(tx, sessionId);
    const share = `${this.currency.text(account.total)} of ${this.currency.text(account.total + returned)}`;
    await this.auditLog.record(tx, operator.id, {
      action: 'dispute.decide',
      summary: `Decided a dispute: the family pays ${share}`,
      subjectId: id,
    });
    const notice = {
      kind: 'dispute_decided',
      title: 'Your dispute has been decided',
      subject: { type: 'dispute', id: sessionId },
      alertIfUnseen: true,
      ends: disputeKey(sessionId),
    } as const;
    const earned = this.currency.text(account.caregiverAmount);
    await this.notices.tell(tx, session, ({ when }) => ({
      toClient: { ...notice, body: `For the session on ${when}, you pay ${share}.` },
      toCaregiver: { ...notice, body: `For the session on ${when}, you earn ${earned}.` },
    }));
  }

  private amountReturned({ outcome, returned = 0 }: Decision, atStake: number): number {
    if (outcome !== 'split') return outcome === 'client' ? atStake : 0;
    if (returned > 0 && returned < atStake) return returned;
    throw Refusal.invalid({
      returned: `Enter an amount above zero and below ${this.currency.text(atStake)}`,
    });
  }

  private async find(source: Queryable, id: string): Promise<Case> {
    const dispute = await source.row<Omit<Case, 'atStake'> & Stake>(
      sql`
        SELECT d.*, s.booking_id, ${STAKE}, json_build_object(
          'client', (SELECT count(*) - 1 FROM disputes WHERE client_id = d.client_id),
          'caregiver', (SELECT count(*) - 1 FROM disputes WHERE caregiver_id = d.caregiver_id)
        ) AS other_disputes
        FROM disputes d
        JOIN sessions s ON s.id = d.session_id
        WHERE d.id = ${id}`,
      { prepared: true }
    );
    if (!dispute) throw Refusal.notFound('dispute');
    return { ...dispute, atStake: amountAtStake(dispute) };
  }
}
