import { Controller } from '@nestjs/common';
import { blockRoutes, closureRoutes } from '@tendnest/shared';
import { BlocksService, PasswordsService } from '#modules/accounts';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { BlockViews } from './block.views';
import { AccountClosureService } from './account-closure.service';

type Routes = typeof closureRoutes & typeof blockRoutes;

@Controller()
export class AccountClosureController {
  constructor(
    private readonly database: DatabaseService,
    private readonly blocks: BlocksService,
    private readonly blockViews: BlockViews,
    private readonly closure: AccountClosureService,
    private readonly passwords: PasswordsService
  ) {}

  @Handles(closureRoutes.preview)
  preview(@Input() { caller }: Call<Routes['preview']>): Reply<Routes['preview']> {
    return this.closure.previewDeletion(caller.id);
  }

  @Handles(closureRoutes.deleteAccount)
  async deleteAccount(
    @Input() { caller, body }: Call<Routes['deleteAccount']>
  ): Reply<Routes['deleteAccount']> {
    await this.passwords.demand(caller.id, body.currentPassword);
    await this.closure.deleteAccount(caller.id, body.agreedCost, body.dropReviewWords);
  }

  @Handles(blockRoutes.list)
  list(@Input() { caller, query }: Call<Routes['list']>): Reply<Routes['list']> {
    return this.blockViews.page(caller, query);
  }

  @Handles(blockRoutes.read)
  read(@Input() { caller, params }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.blockViews.read(this.database, caller, params.id);
  }

  @Handles(blockRoutes.unblock)
  unblock(@Input() { caller, params }: Call<Routes['unblock']>): Reply<Routes['unblock']> {
    return this.blocks.lift(caller.id, params.id);
  }

  @Handles(blockRoutes.block)
  block(@Input() { caller, params, body }: Call<Routes['block']>): Reply<Routes['block']> {
    return this.closure.block(caller, params.id, body.agreedCost);
  }
}
