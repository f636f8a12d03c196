import { Controller } from '@nestjs/common';
import { cardRoutes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { CardSetupsService } from './card-setups.service';
import { CardsService } from './cards.service';

type Routes = typeof cardRoutes;

@Controller()
export class CardsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly cards: CardsService,
    private readonly setups: CardSetupsService
  ) {}

  @Handles(cardRoutes.list)
  async list(@Input() { caller }: Call<Routes['list']>): Reply<Routes['list']> {
    return { items: await this.cards.list(this.database, caller.id), nextCursor: null };
  }

  @Handles(cardRoutes.startSetup)
  startSetup(@Input() { caller }: Call<Routes['startSetup']>): Reply<Routes['startSetup']> {
    return this.setups.start(caller.id);
  }

  @Handles(cardRoutes.checkSetup)
  checkSetup(@Input() { caller, params }: Call<Routes['checkSetup']>): Reply<Routes['checkSetup']> {
    return this.setups.check(caller.id, params.id);
  }

  @Handles(cardRoutes.makeDefault)
  makeDefault(@Input() { caller, params }: Call<Routes['makeDefault']>): Promise<void> {
    return this.database.transaction((tx) => this.cards.makeDefault(tx, caller.id, params.id));
  }

  @Handles(cardRoutes.remove)
  remove(@Input() { caller, params }: Call<Routes['remove']>): Promise<void> {
    return this.database.transaction((tx) => this.cards.remove(tx, caller.id, params.id));
  }
}
