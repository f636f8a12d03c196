import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import { accountErased, accountPurged, People } from '#modules/accounts';
import { Disputes } from '#modules/disputes';
import { Reports } from '#modules/moderation';
import { Balances } from '#modules/payments';
import { Deadlines, DomainEvents, type Tx } from '#platform';
import { PendingPurge } from './pending-purge.entity';

/** Erases a closed account's data: most at once, and the rest when nothing about it is open. */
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
      handle: async (tx, { id }) => {
        if (await this.sweep(tx, id)) await tx.manager.delete(PendingPurge, id);
        else await tx.manager.update(PendingPurge, id, { checkAt: shifted(tx.now, DAY_MS) });
      },
    });
  }

  /** Always comes back in an hour, for whatever a request that was under way has saved since. */
  async begin(tx: Tx, userId: string): Promise<void> {
    await tx.manager.insert(PendingPurge, { id: userId, checkAt: shifted(tx.now, HOUR_MS) });
    await this.sweep(tx, userId);
  }

  /** Resolves to whether everything is gone. */
  private async sweep(tx: Tx, userId: string): Promise<boolean> {
    const { role } = await this.people.get(tx, userId);
    await this.events.emit(tx, accountErased, { userId, role });
    if (await this.hasOpenMatters(tx, userId)) return false;
    await this.events.emit(tx, accountPurged, { userId, role });
    return true;
  }

  private async hasOpenMatters(tx: Tx, userId: string): Promise<boolean> {
    return (
      (await this.balances.of(tx, userId)).hasOpenMoney ||
      (await this.disputes.hasOpenMatters(tx, userId)) ||
      this.reports.hasOpenMatters(tx, userId)
    );
  }
}
