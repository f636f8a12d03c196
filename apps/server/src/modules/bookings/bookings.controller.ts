import { Controller } from '@nestjs/common';
import { bookingDeskRoutes as desk, bookingRoutes as routes } from '@tendnest/shared';
import { Database, Handles, Input, type Call, type Reply } from '#platform';
import { BookingFiles } from './booking-files';
import { Bookings } from './bookings';
import { Checkouts } from './checkouts';

@Controller()
export class BookingsController {
  constructor(
    private readonly database: Database,
    private readonly bookings: Bookings,
    private readonly checkouts: Checkouts,
    private readonly files: BookingFiles
  ) {}

  @Handles(routes.accept)
  async accept(
    @Input() { caller, params }: Call<typeof routes.accept>
  ): Reply<typeof routes.accept> {
    const id = await this.database.transaction((tx) =>
      this.bookings.accept(tx, caller.id, params.id)
    );
    return this.checkouts.read(caller.id, id);
  }

  @Handles(routes.read)
  read(@Input() { caller, params }: Call<typeof routes.read>): Reply<typeof routes.read> {
    return this.checkouts.read(caller.id, params.id);
  }

  @Handles(routes.authorise)
  async authorise(
    @Input() { caller, params, body }: Call<typeof routes.authorise>
  ): Reply<typeof routes.authorise> {
    await this.database.transaction((tx) =>
      this.bookings.attemptPayment(tx, caller.id, params.id, body.cardId)
    );
    return this.checkouts.awaitPayment(caller.id, params.id);
  }

  @Handles(routes.recheck)
  recheck(@Input() { caller, params }: Call<typeof routes.recheck>): Reply<typeof routes.recheck> {
    return this.checkouts.awaitPayment(caller.id, params.id);
  }

  @Handles(routes.abandon)
  abandon(@Input() { caller, params }: Call<typeof routes.abandon>): Reply<typeof routes.abandon> {
    return this.database.transaction((tx) => this.bookings.abandon(tx, caller.id, params.id));
  }

  @Handles(desk.find)
  find(@Input() { query }: Call<typeof desk.find>): Reply<typeof desk.find> {
    return this.files.find(query);
  }

  @Handles(desk.read)
  async file(@Input() { params }: Call<typeof desk.read>): Reply<typeof desk.read> {
    const [booking, sessions] = await Promise.all([
      this.files.read(params.id),
      this.files.sessionsOf(params.id),
    ]);
    return { ...booking, sessions };
  }
}
