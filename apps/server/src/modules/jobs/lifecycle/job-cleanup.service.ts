import { Injectable, type OnModuleInit } from '@nestjs/common';
import { careTypeNames } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import {
  accountAnonymising,
  accountClosing,
  accountErased,
  memberSuspended,
  personBlocked,
} from '#modules/accounts';
import { FamiliesService } from '#modules/families';
import { DatabaseService, EventsService, Refusal, type Tx } from '#platform';
import { Application } from '../applications/application.entity';
import { Job } from '../job.entity';
import { isCurrent } from '../views/job.sql';
import { JobsService } from '../jobs.service';
import { LOOKING } from './transitions.rules';

const NO_HOUSEHOLD = {
  dependantIds: [],
  street: '',
  town: '',
  lat: 0,
  lng: 0,
  areaLat: 0,
  areaLng: 0,
};

/** What happens to jobs and applications when the people in them leave or part ways. */
@Injectable()
export class JobCleanupService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly families: FamiliesService,
    private readonly jobs: JobsService
  ) {}

  onModuleInit(): void {
    this.events.on(memberSuspended, (tx, { userId }) => this.stopLooking(tx, userId));
    this.events.on(accountAnonymising, (tx, { userId }) => this.eraseWords(tx, userId));
    this.events.on(accountClosing, (tx, { userId }) => this.stopLooking(tx, userId));
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.update(Job, { clientId: userId }, NO_HOUSEHOLD)
    );
    this.events.on(personBlocked, (tx, { clientId, caregiverId }) =>
      tx.rows(sql`
        UPDATE applications a SET status = 'withdrawn' FROM jobs j
        WHERE j.id = a.job_id AND j.client_id = ${clientId} AND a.caregiver_id = ${caregiverId}
          AND a.status IN ('invited', 'applied')`)
    );
  }

  /** Refuses while a job still needs them. */
  removeDependant(clientId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const dependant = await this.families.removeDependant(tx, clientId, id);
      const job = await tx.row<{ title: string }>(sql`
        SELECT title FROM jobs j
        WHERE client_id = ${dependant.clientId} AND ${dependant.id} = ANY(dependant_ids)
          AND ${isCurrent(tx.now)}
        LIMIT 1`);
      if (!job) return;
      throw Refusal.conflict(
        'dependant_on_job',
        `${dependant.name} is part of “${job.title}”. Close that job or cancel its booking first.`
      );
    });
  }

  private async stopLooking(tx: Tx, userId: string): Promise<void> {
    const looking = await tx.manager.findBy(Job, {
      clientId: userId,
      status: In(LOOKING),
    });
    for (const job of looking) await this.jobs.close(tx, job);
    await tx.manager.update(
      Application,
      { caregiverId: userId, status: In(['invited', 'applied']) },
      { status: 'withdrawn' }
    );
  }

  // The rows stay, since the other side's sessions and receipts hang on them.
  private async eraseWords(tx: Tx, userId: string): Promise<void> {
    await tx.rows(sql`
      WITH erased AS (
        UPDATE jobs SET title = ${JSON.stringify(careTypeNames)}::json ->> care_type,
          description = ''
        WHERE client_id = ${userId} RETURNING id)
      UPDATE applications SET invitation_note = '' WHERE job_id IN (SELECT id FROM erased)`);
    await tx.manager.update(Application, { caregiverId: userId }, { note: '' });
  }
}
