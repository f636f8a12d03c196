import { Controller } from '@nestjs/common';
import { blockRoutes } from '@tendnest/shared';
import { Database, Handles, Input, type Call, type Reply } from '#platform';
import { Blocks } from './blocks';

type Routes = typeof blockRoutes;

/** Making a block has a price that only higher modules know, so account-closure serves that route. */
@Controller()
export class BlocksController {
  constructor(
    private readonly blocks: Blocks,
    private readonly database: Database
  ) {}

  @Handles(blockRoutes.list)
  list(@Input() { caller, query }: Call<Routes['list']>): Reply<Routes['list']> {
    return this.blocks.page(caller.id, query);
  }

  @Handles(blockRoutes.read)
  read(@Input() { caller, params }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.blocks.read(this.database, caller, params.id);
  }

  @Handles(blockRoutes.unblock)
  unblock(@Input() { caller, params }: Call<Routes['unblock']>): Reply<Routes['unblock']> {
    return this.blocks.lift(caller.id, params.id);
  }
}
