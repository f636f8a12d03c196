import { Injectable, type OnModuleInit } from '@nestjs/common';
import { accountPurged } from '#modules/accounts';
import { DomainEvents, type Tx } from '#platform';
import { CardSetup } from './cards/card-setup.entity';
import { StoredCard } from './cards/card.entity';
import { lockPayer } from './charges/charge-files';
import { PayoutAccount } from './payouts/payout-account.entity';
import { Payout } from './payouts/payout.entity';
import { ProviderErasures } from './provider/provider-erasures';

/** Erases a former member's cards and bank details, here and at the provider. The ledger stays. */
@Injectable()
export class PaymentDetailsErasure implements OnModuleInit {
  constructor(
    private readonly events: DomainEvents,
    private readonly erasures: ProviderErasures
  ) {}

  onModuleInit(): void {
    this.events.on(accountPurged, (tx, { userId }) => this.erase(tx, userId));
  }

  private async erase(tx: Tx, memberId: string): Promise<void> {
    await lockPayer(tx, memberId);
    await tx.manager.delete(StoredCard, { ownerId: memberId });
    await tx.manager.update(Payout, { payeeId: memberId }, { methodId: null, last4: null });
    const setups = await tx.manager.delete(CardSetup, { ownerId: memberId });
    const account = await tx.manager.delete(PayoutAccount, memberId);
    if (setups.affected || account.affected) await this.erasures.schedule(tx, 'customer', memberId);
  }
}
