import { Controller } from '@nestjs/common';
import { sessionRoutes as routes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { AttendanceService } from '../attendance/attendance.service';
import { CancellationsService } from '../cancellations/cancellations.service';
import { SessionViews } from './session.views';
import { SessionPaymentsService } from './session-payments.service';

@Controller()
export class SessionsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly schedules: SessionViews,
    private readonly attendance: AttendanceService,
    private readonly cancellations: CancellationsService,
    private readonly money: SessionPaymentsService
  ) {}

  @Handles(routes.list)
  list(@Input() { caller, query }: Call<typeof routes.list>): Reply<typeof routes.list> {
    return this.schedules.list(caller, query);
  }

  @Handles(routes.calendar)
  calendar(
    @Input() { caller, query }: Call<typeof routes.calendar>
  ): Reply<typeof routes.calendar> {
    return this.schedules.calendar(caller, query.from);
  }

  @Handles(routes.read)
  read(@Input() { caller, params }: Call<typeof routes.read>): Reply<typeof routes.read> {
    return this.schedules.read(caller, params.id);
  }

  @Handles(routes.checkIn)
  async checkIn(
    @Input() { caller, params, body }: Call<typeof routes.checkIn>
  ): Reply<typeof routes.checkIn> {
    await this.database.transaction((tx) =>
      this.attendance.checkIn(tx, caller, params.id, body.position)
    );
    return this.schedules.read(caller, params.id);
  }

  @Handles(routes.confirmArrival)
  async confirmArrival(
    @Input() { caller, params, body }: Call<typeof routes.confirmArrival>
  ): Reply<typeof routes.confirmArrival> {
    await this.database.transaction((tx) =>
      this.attendance.confirmArrival(tx, caller, params.id, body)
    );
    return this.schedules.read(caller, params.id);
  }

  @Handles(routes.checkOut)
  async checkOut(
    @Input() { caller, params, body }: Call<typeof routes.checkOut>
  ): Reply<typeof routes.checkOut> {
    await this.database.transaction((tx) =>
      this.attendance.checkOut(tx, caller, params.id, body.position)
    );
    return this.schedules.read(caller, params.id);
  }

  @Handles(routes.cancellationQuote)
  cancellationQuote(
    @Input() { caller, params }: Call<typeof routes.cancellationQuote>
  ): Reply<typeof routes.cancellationQuote> {
    return this.cancellations.quote(this.database, caller, params.id);
  }

  @Handles(routes.cancel)
  async cancel(
    @Input() { caller, params, body }: Call<typeof routes.cancel>
  ): Reply<typeof routes.cancel> {
    await this.database.transaction((tx) => this.cancellations.cancel(tx, caller, params.id, body));
    return this.schedules.read(caller, params.id);
  }

  @Handles(routes.costOfLeaving)
  costOfLeaving(
    @Input() { caller, query }: Call<typeof routes.costOfLeaving>
  ): Reply<typeof routes.costOfLeaving> {
    return this.cancellations.quoteFor(this.database, caller.id, query.personId);
  }

  @Handles(routes.capture)
  capture(@Input() { caller, params }: Call<typeof routes.capture>): Reply<typeof routes.capture> {
    return this.money.capture(caller, params.id);
  }

  @Handles(routes.refund)
  refund(
    @Input() { caller, params, body }: Call<typeof routes.refund>
  ): Reply<typeof routes.refund> {
    return this.money.refund(caller, params.id, body);
  }
}
