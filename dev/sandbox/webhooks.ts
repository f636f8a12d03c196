import { createHmac, randomUUID } from 'node:crypto';
import { paymentPageRoutes } from '@tendnest/shared';
import type { MovableClock } from '../clock';

export class Webhooks {
  readonly key = randomUUID();
  /** Takes each webhook in place of delivery, to lose, repeat or reorder it. */
  intercept?: (send: () => Promise<void>) => void;
  private readonly underWay = new Set<Promise<void>>();

  constructor(
    private readonly serverUrl: string,
    private readonly clock: MovableClock
  ) {}

  announce(eventType: string, contentType: string, object: object): void {
    const body = JSON.stringify({
      merchant_id: 'sandbox',
      event_id: randomUUID(),
      event_type: eventType,
      timestamp: this.clock.now(),
      content: { type: contentType, object },
    });
    if (this.intercept) this.intercept(() => this.deliver(body));
    else void this.deliver(body);
  }

  async delivered(): Promise<void> {
    await Promise.all(this.underWay);
  }

  /** A server that is down misses it, as it does when Hyperswitch runs without its scheduler. */
  private deliver(body: string): Promise<void> {
    const forget = (): void => void this.underWay.delete(delivery);
    const delivery: Promise<void> = fetch(`${this.serverUrl}${paymentPageRoutes.webhook.path}`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-webhook-signature-512': createHmac('sha512', this.key).update(body).digest('hex'),
      },
      body,
    }).then(forget, forget);
    this.underWay.add(delivery);
    return delivery;
  }
}
