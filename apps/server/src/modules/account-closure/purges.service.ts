import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import {
  accountAnonymising,
  accountErased,
  accountPurged,
  MembersService,
} from '#modules/accounts';
import { DisputesService } from '#modules/disputes';
import { ReportsService } from '#modules/moderation';
import { BalancesService } from '#modules/payments';
import { DeadlinesService, EventsService, SavedAnswersService, type Tx } from '#platform';
import { PendingPurge } from './pending-purge.entity';

/** Erases a closed account's data: most at once, and the rest when nothing about it is open. */
@Injectable()
export class PurgesService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly events: EventsService,
    private readonly savedAnswers: SavedAnswersService,
    private readonly members: MembersService,
    private readonly balances: BalancesService,
    private readonly disputes: DisputesService,
    private readonly reports: ReportsService
  ) {}

  onModuleInit(): void {
    this.events.on(accountAnonymising, (tx, { former }) =>
      this.savedAnswers.eraseNaming(tx, former.displayName)
    );
    this.events.on(accountErased, (tx, { userId }) => this.savedAnswers.eraseOwn(tx, userId));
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
    const { role } = await this.members.get(tx, userId);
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
