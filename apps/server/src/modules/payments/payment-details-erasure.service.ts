import { Injectable, type OnModuleInit } from '@nestjs/common';
import { accountPurged } from '#modules/accounts';
import { EventsService, type Tx } from '#platform';
import { CardSetup } from './cards/card-setup.entity';
import { StoredCard } from './cards/card.entity';
import { lockPayer } from './charges/charge-records';
import { ProviderErasuresService } from './provider/provider-erasures.service';

/** Erases a former member's cards, here and at the provider. The ledger stays. */
@Injectable()
export class PaymentDetailsErasureService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly erasures: ProviderErasuresService
  ) {}

  onModuleInit(): void {
    this.events.on(accountPurged, (tx, { userId }) => this.erase(tx, userId));
  }

  private async erase(tx: Tx, memberId: string): Promise<void> {
    await lockPayer(tx, memberId);
    await tx.manager.delete(StoredCard, { ownerId: memberId });
    const setups = await tx.manager.delete(CardSetup, { ownerId: memberId });
    if (setups.affected) await this.erasures.schedule(tx, 'customer', memberId);
  }
}
