import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { HOUR_MS, shifted } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { DeadlinesService, newId, type Tx } from '#platform';
import { OutcomeUnknown, PaymentProvider } from './payment-provider';
import { ProviderErasure } from './provider-erasure.entity';
import { ProviderCallsService } from './provider-calls.service';

@Injectable()
export class ProviderErasuresService implements OnModuleInit {
  constructor(
    @InjectRepository(ProviderErasure)
    private readonly providerErasureRepository: Repository<ProviderErasure>,
    private readonly deadlines: DeadlinesService,
    private readonly provider: PaymentProvider,
    private readonly calls: ProviderCallsService
  ) {}

  onModuleInit(): void {
    this.deadlines.lease({
      name: 'erase at the payment provider',
      entity: ProviderErasure,
      column: 'eraseAt',
      pausesAfterRestore: true,
      leaseMs: 6 * HOUR_MS,
      handle: (erasure) => this.erase(erasure),
    });
  }

  async schedule(
    tx: Tx,
    kind: ProviderErasure['kind'],
    providerId: string,
    afterMs = 0
  ): Promise<void> {
    const eraseAt = shifted(tx.now, afterMs);
    await tx.manager.insert(ProviderErasure, { id: newId(), kind, providerId, eraseAt });
  }

  /** The provider gives a card or account that it has seen before the same id again. */
  async cancel(tx: Tx, providerId: string): Promise<void> {
    await tx.manager.delete(ProviderErasure, { providerId });
  }

  private async erase({ id, kind, providerId }: ProviderErasure): Promise<void> {
    const answer = await this.calls.ask(() =>
      kind === 'method'
        ? this.provider.forgetMethod(providerId)
        : this.provider.eraseCustomer(providerId)
    );
    if (!(answer instanceof OutcomeUnknown)) await this.providerErasureRepository.delete(id);
  }
}
