import { Controller } from '@nestjs/common';
import { bookingOperatorRoutes as operatorRoutes, bookingRoutes as routes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { OperatorBookingViews } from './operator-booking.views';
import { BookingsService } from './bookings.service';
import { ConfirmationViews } from './confirmation.views';

@Controller()
export class BookingsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly bookings: BookingsService,
    private readonly confirmations: ConfirmationViews,
    private readonly operatorViews: OperatorBookingViews
  ) {}

  @Handles(routes.accept)
  async accept(
    @Input() { caller, params }: Call<typeof routes.accept>
  ): Reply<typeof routes.accept> {
    const id = await this.database.transaction((tx) =>
      this.bookings.accept(tx, caller.id, params.id)
    );
    return this.confirmations.read(caller.id, id);
  }

  @Handles(routes.read)
  read(@Input() { caller, params }: Call<typeof routes.read>): Reply<typeof routes.read> {
    return this.confirmations.read(caller.id, params.id);
  }

  @Handles(routes.authorise)
  async authorise(
    @Input() { caller, params, body }: Call<typeof routes.authorise>
  ): Reply<typeof routes.authorise> {
    await this.database.transaction((tx) =>
      this.bookings.attemptPayment(tx, caller.id, params.id, body)
    );
    return this.confirmations.awaitPayment(caller.id, params.id);
  }

  @Handles(routes.recheck)
  recheck(@Input() { caller, params }: Call<typeof routes.recheck>): Reply<typeof routes.recheck> {
    return this.confirmations.awaitPayment(caller.id, params.id);
  }

  @Handles(routes.changeCard)
  changeCard(@Input() { caller, params, body }: Call<typeof routes.changeCard>): Promise<void> {
    return this.database.transaction((tx) =>
      this.bookings.changeCard(tx, caller.id, params.id, body.cardId)
    );
  }

  @Handles(routes.abandon)
  abandon(@Input() { caller, params }: Call<typeof routes.abandon>): Reply<typeof routes.abandon> {
    return this.database.transaction((tx) => this.bookings.abandon(tx, caller.id, params.id));
  }

  @Handles(operatorRoutes.find)
  find(@Input() { query }: Call<typeof operatorRoutes.find>): Reply<typeof operatorRoutes.find> {
    return this.operatorViews.find(query);
  }

  @Handles(operatorRoutes.read)
  async readAsOperator(
    @Input() { params, query }: Call<typeof operatorRoutes.read>
  ): Reply<typeof operatorRoutes.read> {
    const [booking, { items, nextCursor }] = await Promise.all([
      this.operatorViews.read(params.id),
      this.operatorViews.sessionsOf(params.id, query),
    ]);
    return { ...booking, sessions: items, nextCursor };
  }
}
