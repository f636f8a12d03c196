import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  DEPENDANTS_PER_FAMILY,
  type dependantInput,
  type familyProfileInput,
  type familyRoutes,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Repository } from 'typeorm';
import type { z } from 'zod';
import { accountErased, MembersService } from '#modules/accounts';
import { addressJson, PlacesService } from '#modules/places';
import { DatabaseService, EventsService, newId, Refusal, type Reply, type Tx } from '#platform';
import { ClientProfile } from './client-profile.entity';
import { Dependant } from './dependant.entity';

type DependantInput = z.output<typeof dependantInput>;

/** SQL for a list of dependants in full, over the `dependants` rows called `d`. */
export const dependantListJson = sql`coalesce(json_agg(json_build_object(
  'id', d.id, 'name', d.name, 'kind', d.kind, 'ageYears', d.age_years, 'notes', d.notes
) ORDER BY d.id), '[]')`;

@Injectable()
export class FamiliesService implements OnModuleInit {
  constructor(
    @InjectRepository(Dependant) private readonly dependantRepository: Repository<Dependant>,
    private readonly database: DatabaseService,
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
        (SELECT ${dependantListJson} FROM dependants d WHERE client_id = ${clientId}) AS dependants`,
      { prepared: true }
    );
  }

  async saveProfile(userId: string, input: z.output<typeof familyProfileInput>): Promise<void> {
    const { address, careTypes, languages, ...wishes } = input;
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

  addDependant(clientId: string, input: DependantInput): Promise<Dependant> {
    return this.database.transaction(async (tx) => {
      await tx.lock(`dependants ${clientId}`);
      if ((await tx.manager.countBy(Dependant, { clientId })) >= DEPENDANTS_PER_FAMILY) {
        throw Refusal.conflict(
          'too_many_dependants',
          `A family can list ${DEPENDANTS_PER_FAMILY} people and pets at most.`
        );
      }
      const dependant = { id: newId(), clientId, ...input };
      await tx.manager.insert(Dependant, dependant);
      return dependant;
    });
  }

  async editDependant(clientId: string, id: string, input: DependantInput): Promise<Dependant> {
    const { affected } = await this.dependantRepository.update({ id, clientId }, input);
    if (!affected) throw Refusal.notFound('family member');
    return { id, clientId, ...input };
  }

  async removeDependant(tx: Tx, clientId: string, id: string): Promise<Dependant> {
    const dependant = await tx.manager.findOneBy(Dependant, { id, clientId });
    if (!dependant) throw Refusal.notFound('family member');
    await tx.manager.delete(Dependant, id);
    return dependant;
  }
}
