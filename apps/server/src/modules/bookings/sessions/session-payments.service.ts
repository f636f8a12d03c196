import { Injectable } from '@nestjs/common';
import type { ChargeState, RouteInput, sessionRoutes } from '@tendnest/shared';
import { AuditLogService } from '#modules/operators';
import { ChargesService, SessionChargesService } from '#modules/payments';
import { CurrencyService, DatabaseService, Refusal, type Caller } from '#platform';
import { BookingLifecycleService } from '../lifecycle/booking-lifecycle.service';

type RefundRequest = RouteInput<typeof sessionRoutes.refund>['body'];

/** The captures and refunds that a person asks for. */
@Injectable()
export class SessionPaymentsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly lifecycle: BookingLifecycleService,
    private readonly charges: ChargesService,
    private readonly sessionCharges: SessionChargesService,
    private readonly currency: CurrencyService,
    private readonly auditLog: AuditLogService
  ) {}

  async capture(caller: Caller<'client' | 'operator'>, id: string): Promise<ChargeState> {
    await this.database.transaction(async (tx) => {
      const session = await this.lifecycle.lockSession(tx, caller, id);
      // Until the start, a check-in can still be undone.
      if (!session.checkInAt || tx.now < session.startsAt) {
        throw Refusal.conflict(
          'care_not_started',
          'A session is only charged once care has started.'
        );
      }
      if ((await this.sessionCharges.state(tx, id)).frozen) {
        throw Refusal.conflict('disputed', 'This payment is paused until its dispute is decided.');
      }
      await this.charges.capture(tx, id, { amount: session.amount, reason: 'late_arrival' });
      if (caller.role !== 'operator') return;
      await this.auditLog.record(tx, caller.id, {
        action: 'session.capture',
        summary: `Asked to capture ${this.currency.text(session.amount)} for a session`,
        subjectId: id,
      });
    });
    return this.settled(id);
  }

  async refund(
    operator: Caller<'operator'>,
    id: string,
    request: RefundRequest
  ): Promise<ChargeState> {
    await this.database.transaction(async (tx) => {
      const session = await this.lifecycle.lockSession(tx, operator, id);
      if (session.cancelReason === 'clash') {
        throw Refusal.conflict('not_captured', 'Nothing was charged for this session.');
      }
      const amount = await this.sessionCharges.refund(tx, id, request);
      if (amount === 0) return;
      await this.auditLog.record(tx, operator.id, {
        action: 'session.refund',
        summary: `Refunded ${this.currency.text(amount)}: ${request.reason}`,
        subjectId: id,
      });
    });
    const state = await this.settled(id);
    if (state.refundFailed) {
      throw Refusal.conflict(
        'refund_refused',
        `The payment provider refused the refund. The family is still owed ${this.currency.text(state.account.refundDue)}; send it again from Needs attention.`
      );
    }
    return state;
  }

  private async settled(id: string): Promise<ChargeState> {
    await this.charges.awaitCharge(id);
    return this.sessionCharges.state(this.database, id);
  }
}
