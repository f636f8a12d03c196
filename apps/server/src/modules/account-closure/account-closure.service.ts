import { Injectable } from '@nestjs/common';
import type { ClosurePreview, MemberSide } from '@tendnest/shared';
import { BlocksService, AccountStandingService } from '#modules/accounts';
import { CancellationsService, lockMemberWithBookings } from '#modules/bookings';
import { BalancesService } from '#modules/payments';
import { ReviewErasureService } from '#modules/reviews';
import { CurrencyService, DatabaseService, Refusal, type Caller, type Tx } from '#platform';
import { BlockViews } from './block.views';
import { PurgesService } from './purges.service';

/** Leaving one person, or everyone, at no more than the cost that was shown. */
@Injectable()
export class AccountClosureService {
  constructor(
    private readonly database: DatabaseService,
    private readonly currency: CurrencyService,
    private readonly blocks: BlocksService,
    private readonly blockViews: BlockViews,
    private readonly standing: AccountStandingService,
    private readonly cancellations: CancellationsService,
    private readonly balances: BalancesService,
    private readonly reviewErasure: ReviewErasureService,
    private readonly purges: PurgesService
  ) {}

  block(blocker: Caller<MemberSide>, personId: string, agreedCost: number): Promise<void> {
    return this.database.transaction(async (tx) => {
      if ((await this.blockViews.read(tx, blocker, personId)).blocked) return;
      await this.holdToCost(tx, agreedCost, blocker.id, personId);
      await this.blocks.add(tx, blocker, personId);
    });
  }

  async previewDeletion(userId: string): Promise<ClosurePreview> {
    const [quote, balance] = await Promise.all([
      this.cancellations.quoteFor(this.database, userId),
      this.balances.of(this.database, userId),
    ]);
    return {
      ...quote,
      ...balance,
      needsPayoutAccount: balance.owedToMember > 0 && balance.payoutStatus !== 'active',
    };
  }

  deleteAccount(userId: string, agreedCost: number, dropReviewWords: boolean): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.holdToCost(tx, agreedCost, userId);
      await this.standing.close(tx, userId);
      if (dropReviewWords) await this.reviewErasure.dropAllWords(tx, userId);
      // Checked last, with the member's bookings locked, so that no check-in can slip between.
      if ((await this.cancellations.quoteFor(tx, userId)).inProgress) {
        throw Refusal.conflict(
          'session_in_progress',
          'A session is under way. You can delete your account once it has ended.'
        );
      }
      await this.purges.begin(tx, userId);
    });
  }

  /** The locks keep a booking from being made or confirmed once the cost is worked out. */
  private async holdToCost(
    tx: Tx,
    agreedCost: number,
    userId: string,
    otherId?: string
  ): Promise<void> {
    await lockMemberWithBookings(tx, userId);
    const { cost } = await this.cancellations.quoteFor(tx, userId, otherId);
    if (cost <= agreedCost) return;
    const amount = this.currency.text(cost);
    throw Refusal.conflict(
      'cost_changed',
      `Cancelling your sessions now costs ${amount}. Nothing has changed yet.`
    );
  }
}
