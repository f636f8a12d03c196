import { Controller } from '@nestjs/common';
import { dateRangeRoutes as routes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { RangeCancellationsService } from './range-cancellations.service';

@Controller()
export class RangeCancellationsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly ranges: RangeCancellationsService
  ) {}

  @Handles(routes.quote)
  quote(@Input() { caller, query }: Call<typeof routes.quote>): Reply<typeof routes.quote> {
    return this.ranges.quote(this.database, caller, query);
  }

  @Handles(routes.cancel)
  cancel(@Input() { caller, body }: Call<typeof routes.cancel>): Reply<typeof routes.cancel> {
    return this.database.transaction((tx) => this.ranges.cancel(tx, caller, body));
  }
}
