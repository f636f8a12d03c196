import { Injectable } from '@nestjs/common';
import type { CardOnFile } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { Clock, newId, Refusal, type Queryable, type Tx } from '#platform';
import { lockPayer } from '../charges/charge-records';
import { PaymentRetriesService } from '../charges/payment-retries.service';
import { PaymentNoticesService } from '../payment-notices.service';
import type { ProviderCard } from '../provider/payment-provider';
import { ProviderErasuresService } from '../provider/provider-erasures.service';
import { StoredCard } from './card.entity';
import { chooseCard } from './choose-card';

const twoDigits = (number: number): string => String(number % 100).padStart(2, '0');

@Injectable()
export class CardsService {
  constructor(
    private readonly clock: Clock,
    private readonly retries: PaymentRetriesService,
    private readonly erasures: ProviderErasuresService,
    private readonly notices: PaymentNoticesService
  ) {}

  async list(db: Queryable, ownerId: string): Promise<CardOnFile[]> {
    const cards = await db.rows<StoredCard>(
      sql`
        SELECT id, label, expiry_month, expiry_year, is_default, failure FROM cards
        WHERE owner_id = ${ownerId} AND removed_at IS NULL ORDER BY is_default DESC, id DESC`,
      { prepared: true }
    );
    return cards.map(({ expiryMonth: month, expiryYear: year, ...card }) =>
      month && year
        ? {
            ...card,
            expiry: `${twoDigits(month)}/${twoDigits(year)}`,
            expired: Date.UTC(year, month) <= this.clock.now().getTime(),
          }
        : { ...card, expiry: null, expired: false }
    );
  }

  /** A new card becomes the default. Returns its id. */
  async add(tx: Tx, ownerId: string, card: ProviderCard): Promise<string> {
    const label = card.last4 ? `${card.brand ?? 'Card'} ending ${card.last4}` : 'Saved card';
    const { id, isDefault } = await tx.one<Pick<StoredCard, 'id' | 'isDefault'>>(sql`
      INSERT INTO cards (id, owner_id, method_id, label, expiry_month, expiry_year)
      VALUES (${newId()}, ${ownerId}, ${card.methodId}, ${label}, ${card.expiryMonth}, ${card.expiryYear})
      ON CONFLICT (owner_id, method_id) WHERE removed_at IS NULL
      DO UPDATE SET expiry_month = excluded.expiry_month, expiry_year = excluded.expiry_year,
        failure = NULL
      RETURNING id, is_default`);
    await this.erasures.cancel(tx, card.methodId);
    if (isDefault) await this.retries.retryDeclinedHolds(tx, { payerId: ownerId }, id);
    else await this.makeDefault(tx, ownerId, id);
    return id;
  }

  async makeDefault(tx: Tx, ownerId: string, id: string): Promise<void> {
    await lockPayer(tx, ownerId);
    if ((await chooseCard(tx, ownerId, id)).isDefault) return;
    await tx.manager.update(StoredCard, { ownerId, isDefault: true }, { isDefault: false });
    await tx.manager.update(StoredCard, id, { isDefault: true });
    await this.retries.retryDeclinedHolds(tx, { payerId: ownerId }, id);
    this.notices.refresh(tx, [ownerId]);
  }

  async remove(tx: Tx, ownerId: string, id: string): Promise<void> {
    await lockPayer(tx, ownerId);
    const card = await chooseCard(tx, ownerId, id);
    await tx.manager.update(StoredCard, id, { isDefault: false, removedAt: tx.now });
    await this.erasures.schedule(tx, 'method', card.methodId);
    const next = await tx.manager.findOne(StoredCard, {
      where: { ownerId, removedAt: IsNull() },
      order: { isDefault: 'DESC', id: 'DESC' },
    });
    if (next) return this.makeDefault(tx, ownerId, next.id);
    const needed = await tx.row(sql`
      SELECT charges.id FROM charges JOIN payment_orders agreed ON agreed.id = order_id
      WHERE charges.payer_id = ${ownerId} AND agreed.state IN ('attempting', 'authorised')
        AND (due_amount IS NULL OR due_amount > captured_amount)
      LIMIT 1`);
    if (needed) {
      throw Refusal.conflict(
        'card_in_use',
        'This is your only card, and you have care still to pay for. Add another card first.'
      );
    }
  }
}
