import { Controller } from '@nestjs/common';
import { familyRoutes, jobRoutes, quoteRoute } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { JobEditsService } from './job-edits.service';
import { JobCleanupService } from './lifecycle/job-cleanup.service';
import { ClientJobViews } from './views/client-job.views';
import { JobsService } from './jobs.service';
import { quoteFor } from './timetable/quote.rules';
import { readTimetable } from './timetable/timetable.rules';

const { post, mine, detail, edit, close } = jobRoutes;
const { removeDependant } = familyRoutes;

@Controller()
export class JobsController {
  constructor(
    private readonly jobs: JobsService,
    private readonly edits: JobEditsService,
    private readonly cleanup: JobCleanupService,
    private readonly views: ClientJobViews
  ) {}

  @Handles(quoteRoute)
  async quote(@Input() { body }: Call<typeof quoteRoute>): Reply<typeof quoteRoute> {
    const timetable = readTimetable(body, body.timeZone);
    return quoteFor({ ...timetable, rate: body.rate }, timetable.startsAt);
  }

  @Handles(post)
  async post(@Input() { caller, body }: Call<typeof post>): Reply<typeof post> {
    const { id } = await this.jobs.post(caller.id, body);
    return this.views.detail(caller.id, id);
  }

  @Handles(mine)
  mine(@Input() { caller, query }: Call<typeof mine>): Reply<typeof mine> {
    return this.views.list(caller.id, query);
  }

  @Handles(detail)
  detail(@Input() { caller, params }: Call<typeof detail>): Reply<typeof detail> {
    return this.views.detail(caller.id, params.id);
  }

  @Handles(edit)
  async edit(@Input() { caller, params, body }: Call<typeof edit>): Reply<typeof edit> {
    await this.edits.edit(caller.id, params.id, body);
    return this.views.detail(caller.id, params.id);
  }

  @Handles(close)
  close(@Input() { caller, params }: Call<typeof close>): Reply<typeof close> {
    return this.jobs.closeOwn(caller.id, params.id);
  }

  @Handles(removeDependant)
  removeDependant(
    @Input() { caller, params }: Call<typeof removeDependant>
  ): Reply<typeof removeDependant> {
    return this.cleanup.removeDependant(caller.id, params.id);
  }
}
