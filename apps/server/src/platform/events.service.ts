import { Injectable } from '@nestjs/common';
import type { Tx } from './database/database.service';

type Listener<Facts> = (tx: Tx, facts: Facts) => unknown;

/** Something that a lower module announces and higher ones react to. */
export class DomainEvent<Facts> {
  declare readonly facts: Facts;
}

/**
 * Listeners run inside the announcing transaction: all commit, or none. They must work in any
 * order, and never refuse. What has to come first gets an event of its own.
 */
@Injectable()
export class EventsService {
  private readonly listeners = new Map<DomainEvent<unknown>, Listener<never>[]>();

  on<Facts>(event: DomainEvent<Facts>, listener: Listener<Facts>): void {
    this.listeners.set(event, [...(this.listeners.get(event) ?? []), listener]);
  }

  async emit<Facts>(tx: Tx, event: DomainEvent<Facts>, facts: NoInfer<Facts>): Promise<void> {
    const listeners = (this.listeners.get(event) ?? []) as Listener<Facts>[];
    for (const listener of listeners) await listener(tx, facts);
  }
}
