import { createHmac, timingSafeEqual } from 'node:crypto';
import { Controller, Req, type RawBodyRequest } from '@nestjs/common';
import { paymentPageRoutes } from '@tendnest/shared';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Clock, DatabaseService, DeadlinesService, Handles, Refusal, Settings } from '#platform';
import { CardSetup } from '../cards/card-setup.entity';
import { Hold } from '../charges/hold.entity';
import { Refund } from '../charges/refund.entity';
import { WebhookProbe } from '../check/webhook-probe.entity';
import { Payout } from '../payouts/payout.entity';
import { fromProviderId, type ProviderIdKind } from './provider-id';
import type { ProviderOperation } from './provider-operation.entity';

const OPERATIONS: Record<ProviderIdKind, new () => ProviderOperation> = {
  card: CardSetup,
  hold: Hold,
  rfnd: Refund,
  pout: Payout,
};

const id = z.string().nullish();
const notice = z.object({
  content: z.object({ object: z.object({ refund_id: id, payout_id: id, payment_id: id }) }),
});

/** A webhook can be late, repeated or out of order, so all it does is bring a look-up forward. */
@Controller()
export class WebhookController {
  constructor(
    private readonly settings: Settings,
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly clock: Clock
  ) {}

  @Handles(paymentPageRoutes.webhook)
  async receive(@Req() request: RawBodyRequest<FastifyRequest>): Promise<void> {
    if (!this.isSigned(request)) {
      throw new Refusal(400, 'bad_signature', 'The signature does not match the body.');
    }
    const named = notice.safeParse(request.body).data?.content.object;
    const [subject] = [named?.refund_id, named?.payout_id, named?.payment_id].flatMap(
      (providerId) => fromProviderId(providerId ?? '') ?? []
    );
    if (!subject) return;
    const { manager } = this.database;
    const { affected } = await manager.update(OPERATIONS[subject.kind], subject.rowId, {
      checkAt: this.clock.now(),
      webhookCount: () => 'prompts + 1',
    });
    if (affected) this.deadlines.wake();
    else await manager.update(WebhookProbe, subject.rowId, { heard: true });
  }

  private isSigned({ headers, rawBody }: RawBodyRequest<FastifyRequest>): boolean {
    const key = this.settings.values.PAYMENTS_WEBHOOK_KEY;
    if (!key || !rawBody) return false;
    const expected = createHmac('sha512', key).update(rawBody).digest();
    const given = Buffer.from(String(headers['x-webhook-signature-512']), 'hex');
    return given.length === expected.length && timingSafeEqual(given, expected);
  }
}
