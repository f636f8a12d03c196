import { Controller } from '@nestjs/common';
import { regularRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { RegularViews } from './regular.views';

const { list, read, freeDays } = regularRoutes;

@Controller()
export class RegularsController {
  constructor(private readonly views: RegularViews) {}

  @Handles(list)
  list(@Input() { caller }: Call<typeof list>): Reply<typeof list> {
    return this.views.list(caller.id);
  }

  @Handles(read)
  read(@Input() { caller, params }: Call<typeof read>): Reply<typeof read> {
    return this.views.read(caller.id, params.id);
  }

  @Handles(freeDays)
  freeDays(@Input() { caller, params, query }: Call<typeof freeDays>): Reply<typeof freeDays> {
    return this.views.freeDays(caller.id, params.id, query);
  }
}
