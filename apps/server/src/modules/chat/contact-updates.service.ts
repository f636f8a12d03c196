import { Injectable, type OnModuleInit } from '@nestjs/common';
import { contactUpdateEvent } from '@tendnest/shared';
import { In } from 'typeorm';
import {
  accountClosing,
  memberRestored,
  memberSuspended,
  nameChanged,
  personBlocked,
  personUnblocked,
} from '#modules/accounts';
import { EventsService, RealtimeService, type Tx } from '#platform';
import { Thread } from './thread.entity';

/** Tells a phone that one of its threads may have closed, reopened or changed its name, and no more. */
@Injectable()
export class ContactUpdatesService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly realtime: RealtimeService
  ) {}

  onModuleInit(): void {
    this.events.on(personBlocked, (tx, { clientId, caregiverId }) =>
      this.tellPair(tx, [clientId, caregiverId])
    );
    this.events.on(personUnblocked, (tx, { blockerId, blockedId }) =>
      this.tellPair(tx, [blockerId, blockedId])
    );
    for (const event of [nameChanged, memberSuspended, memberRestored, accountClosing]) {
      this.events.on(event, (tx, { userId }) => this.tellContacts(tx, userId));
    }
  }

  private async tellPair(tx: Tx, pair: string[]): Promise<void> {
    if (await tx.manager.existsBy(Thread, { clientId: In(pair), caregiverId: In(pair) })) {
      this.realtime.send(tx, pair, contactUpdateEvent, {});
    }
  }

  private async tellContacts(tx: Tx, id: string): Promise<void> {
    const threads = await tx.manager.findBy(Thread, [{ clientId: id }, { caregiverId: id }]);
    const contacts = threads.map(({ clientId, caregiverId }) =>
      clientId === id ? caregiverId : clientId
    );
    this.realtime.send(tx, contacts, contactUpdateEvent, {});
  }
}
