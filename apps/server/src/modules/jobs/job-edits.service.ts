import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { jobInput } from '@tendnest/shared';
import type { z } from 'zod';
import { DatabaseService, EventsService, Refusal } from '#platform';
import { ApplicationsService } from './applications/applications.service';
import { Job } from './job.entity';
import { jobEdited } from './jobs.events';
import { assertStartsAhead, JobsService, type JobTerms } from './jobs.service';
import { assertOpen, JobLifecycleService } from './lifecycle/job-lifecycle.service';
import { firstTwelveWeeks, lastSession } from './timetable/recurrence.rules';

// Each can send a mail to every applicant.
const CHANGES_OF_TERMS = 20;

/** What an applicant says yes to. */
function essentialsOf(terms: JobTerms, now: Date): unknown {
  const { careType, dependantIds, rate, lat, lng } = terms;
  const times = [firstTwelveWeeks(terms, now), lastSession(terms)];
  return [careType, dependantIds.toSorted(), rate, lat, lng, times];
}

@Injectable()
export class JobEditsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly jobs: JobsService,
    private readonly lifecycle: JobLifecycleService,
    private readonly applications: ApplicationsService
  ) {}

  async edit(clientId: string, id: string, input: z.output<typeof jobInput>): Promise<void> {
    const terms = await this.jobs.termsOf(input);
    await this.database.transaction(async (tx) => {
      const job = await this.lifecycle.lock(tx, { id, clientId, urgent: false, direct: false });
      assertOpen(job, tx.now);
      // A weekly job stays open after its first day has passed.
      const [next] = firstTwelveWeeks(terms, tx.now).sessions;
      assertStartsAhead({ ...terms, startsAt: next?.start ?? terms.startsAt }, tx.now);
      const asksAgain = !isDeepStrictEqual(essentialsOf(job, tx.now), essentialsOf(terms, tx.now));
      if (asksAgain && job.termsVersion > CHANGES_OF_TERMS) {
        throw Refusal.conflict(
          'too_many_changes',
          `A job's terms can change ${CHANGES_OF_TERMS} times. Close it and post another.`
        );
      }
      const last = lastSession(terms);
      const change = {
        ...terms,
        endsAt: last?.end ?? null,
        expiresAt: last?.start ?? null,
        termsVersion: job.termsVersion + Number(asksAgain),
      };
      await this.jobs.assertAllowed(tx, Object.assign(job, change));
      await tx.manager.update(Job, id, change);
      if (asksAgain) await this.applications.askAgain(tx, job);
      await this.events.emit(tx, jobEdited, { job });
      await this.lifecycle.announce(tx, job);
    });
  }
}
