import { Injectable } from '@nestjs/common';
import { shifted } from '@tendnest/shared';
import { z } from 'zod';
import { Settings } from '#platform';
import { accepted, HyperswitchClientService } from './hyperswitch-client.service';
import { OutcomeUnknown } from './payment-provider';
import { persistently } from './persistently';
import type { ProviderActivity, ProviderHistory } from './provider-history';
import { fromProviderId, type ProviderIdKind } from './provider-id';

const PAGE_SIZE = 100;

const text = z.string().nullable().default(null);
const made = { customer_id: text, profile_id: text, created: z.coerce.date() };
const listOf = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z.object({ data: z.array(item) }).transform(({ data }) => data);

const paymentList = listOf(
  z.object({ payment_id: z.string(), merchant_order_reference_id: text, ...made })
);
const payoutList = listOf(z.object({ payout_id: z.string(), ...made }));
const refundList = listOf(z.object({ refund_id: z.string(), payment_id: z.string() }));
const customerList = listOf(z.object({ customer_id: z.string() }));
const disputeList = z.array(z.object({ dispute_id: z.string(), payment_id: z.string() }));

/** Pages can overlap, or be short before the last, so it reads until one has nothing new. */
async function allPages<Item>(
  key: keyof Item,
  pageAfter: (soFar: Item[]) => Promise<Item[]>
): Promise<Item[]> {
  const items: Item[] = [];
  const keys = new Set<unknown>();
  for (;;) {
    const page = await persistently(() => pageAfter(items));
    const news = page.filter((item) => !keys.has(item[key]));
    if (news.length === 0 && page.length < PAGE_SIZE) return items;
    if (news.length === 0) throw new OutcomeUnknown("The provider's list does not move on.");
    for (const item of news) keys.add(item[key]);
    items.push(...news);
  }
}

/** Times are stored more finely than they are shown, so the bound is rounded up. */
function upTo(name: string, soFar: { created: Date }[]): string {
  const oldest = soFar.at(-1);
  return oldest ? `&${name}=${shifted(oldest.created, 1).toISOString()}` : '';
}

function ownId(kind: ProviderIdKind, providerId: string): string[] {
  const own = fromProviderId(providerId);
  return own?.kind === kind ? [own.rowId] : [];
}

/** Lists, in version 1 of the Hyperswitch REST API. Each covers all of a merchant's profiles. */
@Injectable()
export class HyperswitchHistoryService implements ProviderHistory {
  constructor(
    private readonly client: HyperswitchClientService,
    private readonly settings: Settings
  ) {}

  async since(time: Date): Promise<ProviderActivity> {
    const start = time.toISOString();
    const query = `limit=${PAGE_SIZE}&start_time=${start}`;
    const payments = await allPages<z.output<typeof paymentList>[number]>('payment_id', (soFar) =>
      this.get(
        `/payments/list?limit=${PAGE_SIZE}&created.gte=${start}${upTo('created.lte', soFar)}`,
        paymentList
      )
    );
    const payouts = await allPages<z.output<typeof payoutList>[number]>('payout_id', (soFar) =>
      this.get(`/payouts/list?${query}${upTo('end_time', soFar)}`, payoutList)
    );
    const refunds = await allPages('refund_id', async ({ length: offset }: unknown[]) => {
      const body = { limit: PAGE_SIZE, start_time: start, offset };
      return accepted(await this.client.send('POST /refunds/list', refundList, body));
    });
    const disputes = await allPages('dispute_id', ({ length }: unknown[]) =>
      this.get(`/disputes/list?${query}&offset=${length}`, disputeList)
    );
    const customers = await allPages('customer_id', ({ length }: unknown[]) =>
      this.get(`/customers/list_with_count?${query}&offset=${length}`, customerList)
    );
    return {
      holds: this.ofOurProfile(payments).flatMap((payment) =>
        ownId('hold', payment.payment_id).map((id) => ({
          id,
          customerId: payment.customer_id,
          reference: payment.merchant_order_reference_id,
        }))
      ),
      returnedHoldIds: [...refunds, ...disputes].flatMap((each) => ownId('hold', each.payment_id)),
      payouts: this.ofOurProfile(payouts).flatMap((payout) =>
        ownId('pout', payout.payout_id).map((id) => ({ id, customerId: payout.customer_id }))
      ),
      customerIds: customers.map((customer) => customer.customer_id),
    };
  }

  private async get<Reply>(path: `/${string}`, shape: z.ZodType<Reply>): Promise<Reply> {
    return accepted(await this.client.send(`GET ${path}`, shape));
  }

  /** Oldest first. */
  private ofOurProfile<Item extends { profile_id: string | null }>(items: Item[]): Item[] {
    const ours = this.settings.values.PAYMENTS_PROFILE_ID;
    return items.filter((item) => !ours || (item.profile_id ?? ours) === ours).reverse();
  }
}
