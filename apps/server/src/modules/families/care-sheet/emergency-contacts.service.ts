import { isDeepStrictEqual } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EMERGENCY_CONTACTS_PER_FAMILY, type EmergencyContactDetails } from '@tendnest/shared';
import { accountErased, lockUser } from '#modules/accounts';
import { DatabaseService, EventsService, newId, Refusal, type Tx } from '#platform';
import { careSheetChanged } from './care-sheet.events';
import { FamilyContact } from './family-contact.entity';

type Stated = Omit<EmergencyContactDetails, 'id'>;

@Injectable()
export class EmergencyContactsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.delete(FamilyContact, { clientId: userId })
    );
  }

  add(clientId: string, stated: Stated): Promise<EmergencyContactDetails> {
    return this.database.transaction(async (tx) => {
      await lockUser(tx, clientId);
      if (
        (await tx.manager.countBy(FamilyContact, { clientId })) >= EMERGENCY_CONTACTS_PER_FAMILY
      ) {
        throw Refusal.conflict(
          'too_many_contacts',
          `A family can list ${EMERGENCY_CONTACTS_PER_FAMILY} emergency contacts at most.`
        );
      }
      const contact = { id: newId(), ...stated };
      await tx.manager.insert(FamilyContact, { ...contact, clientId });
      await this.announce(tx, clientId);
      return contact;
    });
  }

  edit(clientId: string, id: string, stated: Stated): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { name, relationship, phone } = await this.find(tx, clientId, id);
      if (isDeepStrictEqual({ name, relationship, phone }, stated)) return;
      await tx.manager.update(FamilyContact, id, stated);
      await this.announce(tx, clientId);
    });
  }

  remove(clientId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.find(tx, clientId, id);
      await tx.manager.delete(FamilyContact, id);
      await this.announce(tx, clientId);
    });
  }

  private async find(tx: Tx, clientId: string, id: string): Promise<FamilyContact> {
    const contact = await tx.manager.findOneBy(FamilyContact, { id, clientId });
    if (!contact) throw Refusal.notFound('emergency contact');
    return contact;
  }

  private announce(tx: Tx, clientId: string): Promise<void> {
    return this.events.emit(tx, careSheetChanged, { clientId, parts: ['emergency contacts'] });
  }
}
