import { Controller } from '@nestjs/common';
import { blockRoutes, closureRoutes } from '@tendnest/shared';
import { Passwords } from '#modules/accounts';
import { Handles, Input, type Call, type Reply } from '#platform';
import { Partings } from './partings';

type Routes = typeof closureRoutes & typeof blockRoutes;

@Controller()
export class PartingsController {
  constructor(
    private readonly partings: Partings,
    private readonly passwords: Passwords
  ) {}

  @Handles(closureRoutes.preview)
  preview(@Input() { caller }: Call<Routes['preview']>): Reply<Routes['preview']> {
    return this.partings.previewDeletion(caller.id);
  }

  @Handles(closureRoutes.deleteAccount)
  async deleteAccount(
    @Input() { caller, body }: Call<Routes['deleteAccount']>
  ): Reply<Routes['deleteAccount']> {
    await this.passwords.demand(caller.id, body.currentPassword);
    await this.partings.deleteAccount(caller.id, body.agreedCost);
  }

  @Handles(blockRoutes.block)
  block(@Input() { caller, params, body }: Call<Routes['block']>): Reply<Routes['block']> {
    return this.partings.block(caller, params.id, body.agreedCost);
  }
}
