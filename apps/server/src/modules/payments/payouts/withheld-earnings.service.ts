import { Injectable, type OnModuleInit } from '@nestjs/common';
import { memberRestored, MembersService, memberSuspended } from '#modules/accounts';
import { AuditLogService } from '#modules/operators';
import { CurrencyService, DatabaseService, EventsService, Refusal, type Tx } from '#platform';
import { MoneyConcern } from '../concerns/money-concern.entity';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { BalancesService } from '../ledger/balances.service';
import { PayoutAccount } from './payout-account.entity';
import { lockPayoutAccount } from './payout-records';
import { PayoutsService } from './payouts.service';

/**
 * A suspended caregiver's earnings wait for an operator. Reinstating does not release them, since
 * that is also how a suspended member is let in to delete their account.
 */
@Injectable()
export class WithheldEarningsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly currency: CurrencyService,
    private readonly auditLog: AuditLogService,
    private readonly members: MembersService,
    private readonly balances: BalancesService,
    private readonly concerns: MoneyConcernsService,
    private readonly payouts: PayoutsService
  ) {}

  onModuleInit(): void {
    this.events.on(memberSuspended, async (tx, { userId, role }) => {
      if (role === 'caregiver') await this.setWithheld(tx, userId, true);
    });
    this.events.on(memberRestored, async (tx, { userId, role }) => {
      if (role !== 'caregiver' || (await this.balances.of(tx, userId)).owedToMember > 0) return;
      await this.setWithheld(tx, userId, false);
    });
  }

  /** Releases the amount that the operator saw. For a reinstated member, it ends the withholding. */
  release(
    operatorId: string,
    concernId: string,
    { amount, reason }: { amount: number; reason: string }
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const where = { id: concernId, kind: 'withheld' } as const;
      const concern = await tx.manager.findOneBy(MoneyConcern, where);
      const account = concern && (await lockPayoutAccount(tx, concern.subjectId));
      if (!account) throw Refusal.notFound('item');
      if (!(await tx.manager.existsBy(MoneyConcern, { ...where, amount }))) {
        throw Refusal.conflict(
          'amount_changed',
          'The amount has changed, so nothing was released. Check it and try again.'
        );
      }
      const { active } = await this.members.get(tx, account.id);
      if (!active && account.status !== 'active') {
        throw Refusal.conflict(
          'no_bank_account',
          'Nothing was released. They have no bank account that can be paid, and can give one only once they are reinstated.'
        );
      }
      await this.setWithheld(tx, account.id, !active, account.releasedAmount + amount);
      await this.auditLog.record(tx, operatorId, {
        action: 'money.release',
        summary: `Released ${this.currency.text(amount)} of withheld earnings: ${reason}`,
        subjectId: account.id,
      });
    });
  }

  private async setWithheld(
    tx: Tx,
    id: string,
    withheld: boolean,
    releasedAmount = 0
  ): Promise<void> {
    await tx.manager.upsert(PayoutAccount, { id, withheld, releasedAmount }, ['id']);
    await this.concerns.clear(tx, 'withheld', id);
    await this.payouts.review(tx, id);
  }
}
