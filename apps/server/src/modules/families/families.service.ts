import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  centsToDecimal,
  DEPENDANTS_PER_FAMILY,
  type DependantDetails,
  type dependantInput,
  type familyProfileInput,
  type familyRoutes,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { accountErased, MembersService } from '#modules/accounts';
import { addressJson, PlacesService } from '#modules/places';
import {
  Clock,
  DatabaseService,
  EventsService,
  newId,
  Refusal,
  Settings,
  type Reply,
  type Tx,
} from '#platform';
import { changedAge, storedAge } from './age.rules';
import { careSheetChanged } from './care-sheet/care-sheet.events';
import { changedParts, fittedToKind } from './care-sheet/care-sheet.rules';
import { emergencyContactsJson } from './care-sheet/emergency-contact.sql';
import { ClientProfile } from './client-profile.entity';
import { Dependant } from './dependant.entity';
import { dependantListAt, suitedProofs } from './dependant.sql';

type DependantInput = z.output<typeof dependantInput>;

@Injectable()
export class FamiliesService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: DatabaseService,
    private readonly settings: Settings,
    private readonly events: EventsService,
    private readonly members: MembersService,
    private readonly places: PlacesService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, async (tx, { userId }) => {
      await tx.manager.delete(Dependant, { clientId: userId });
      await tx.manager.delete(ClientProfile, { userId });
    });
  }

  read(clientId: string): Reply<typeof familyRoutes.mine> {
    return this.database.one(
      sql`SELECT
        (SELECT json_build_object(
          'careTypes', care_types, 'address', ${addressJson('p')}, 'timeZone', time_zone,
          'languages', languages, 'wantsNonSmoker', wants_non_smoker, 'wantsCar', wants_car,
          'budgetPerHour', budget_per_hour)
        FROM client_profiles p WHERE user_id = ${clientId}) AS profile,
        ${emergencyContactsJson(clientId)} AS emergency_contacts,
        ${dependantListAt(this.clock.now(), sql`d.client_id = ${clientId}`)} AS dependants,
        ARRAY(SELECT DISTINCT unnest(${suitedProofs(clientId, this.clock.now())}) ORDER BY 1)
          AS suited_proofs`,
      { prepared: true }
    );
  }

  async saveProfile(userId: string, input: z.output<typeof familyProfileInput>): Promise<void> {
    const { address, careTypes, languages, ...wishes } = input;
    const { MINIMUM_RATE } = this.settings.values;
    if ((wishes.budgetPerHour ?? MINIMUM_RATE) < MINIMUM_RATE) {
      throw Refusal.invalid({
        budgetPerHour: `Care costs at least ${centsToDecimal(MINIMUM_RATE)} an hour`,
      });
    }
    const profile: ClientProfile = {
      userId,
      careTypes: [...new Set(careTypes)],
      languages: [...new Set(languages)],
      ...wishes,
      ...(await this.places.locateDoor(address)),
    };
    await this.database.transaction(async (tx) => {
      await tx.manager.upsert(ClientProfile, profile, ['userId']);
      await this.members.finishSetup(tx, userId);
    });
  }

  addDependant(clientId: string, input: DependantInput): Promise<DependantDetails> {
    const { ageYears, ageMonths, ...stated } = fittedToKind(input);
    return this.database.transaction(async (tx) => {
      await tx.lock(`dependants ${clientId}`);
      if ((await tx.manager.countBy(Dependant, { clientId })) >= DEPENDANTS_PER_FAMILY) {
        throw Refusal.conflict(
          'too_many_dependants',
          `A family can list ${DEPENDANTS_PER_FAMILY} people and pets at most.`
        );
      }
      const id = newId();
      const age = storedAge({ ageYears, ageMonths }, tx.now);
      await tx.manager.insert(Dependant, { id, clientId, ...stated, ...age });
      return this.dependant(tx, clientId, id);
    });
  }

  editDependant(clientId: string, id: string, input: DependantInput): Promise<DependantDetails> {
    const { ageYears, ageMonths, ...stated } = fittedToKind(input);
    return this.database.transaction(async (tx) => {
      const shown = await this.dependant(tx, clientId, id);
      const age = changedAge(shown, { ageYears, ageMonths }, tx.now);
      await tx.manager.update(Dependant, id, { ...stated, ...age });
      const saved = await this.dependant(tx, clientId, id);
      const parts = changedParts(shown, saved);
      await this.events.emit(tx, careSheetChanged, { clientId, dependantId: id, parts });
      return saved;
    });
  }

  async removeDependant(tx: Tx, clientId: string, id: string): Promise<Dependant> {
    const dependant = await tx.manager.findOneBy(Dependant, { id, clientId });
    if (!dependant) throw Refusal.notFound('family member');
    await tx.manager.delete(Dependant, id);
    return dependant;
  }

  private async dependant(tx: Tx, clientId: string, id: string): Promise<DependantDetails> {
    const { found } = await tx.one<{ found: DependantDetails[] }>(sql`
      SELECT ${dependantListAt(tx.now, sql`d.id = ${id} AND d.client_id = ${clientId}`)} AS found`);
    if (!found[0]) throw Refusal.notFound('family member');
    return found[0];
  }
}
