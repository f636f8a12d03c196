import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import { accountPurged, People } from '#modules/accounts';
import { Disputes } from '#modules/disputes';
import { Reports } from '#modules/moderation';
import { Balances } from '#modules/payments';
import { Deadlines, DomainEvents, type Tx } from '#platform';
import { PendingPurge } from './pending-purge.entity';

/** The last step of a deletion, which waits until nothing about the member is open. */
@Injectable()
export class Purges implements OnModuleInit {
  constructor(
    private readonly deadlines: Deadlines,
    private readonly events: DomainEvents,
    private readonly people: People,
    private readonly balances: Balances,
    private readonly disputes: Disputes,
    private readonly reports: Reports
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'purge deleted accounts',
      entity: PendingPurge,
      column: 'checkAt',
      handle: (tx, { id }) => this.attempt(tx, id, DAY_MS),
    });
  }

  async attempt(tx: Tx, userId: string, retryAfterMs = HOUR_MS): Promise<void> {
    if (await this.hasOpenMatters(tx, userId)) {
      await tx.manager.upsert(
        PendingPurge,
        { id: userId, checkAt: shifted(tx.now, retryAfterMs) },
        ['id']
      );
      return;
    }
    await tx.manager.delete(PendingPurge, userId);
    const { role } = await this.people.get(tx, userId);
    await this.events.emit(tx, accountPurged, { userId, role });
  }

  private async hasOpenMatters(tx: Tx, userId: string): Promise<boolean> {
    return (
      (await this.balances.of(tx, userId)).hasOpenMoney ||
      (await this.disputes.hasOpenMatters(tx, userId)) ||
      this.reports.hasOpenMatters(tx, userId)
    );
  }
}
