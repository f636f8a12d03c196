import { Controller } from '@nestjs/common';
import { meRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { OwnAccount } from './own-account';

type Routes = typeof meRoutes;

@Controller()
export class MeController {
  constructor(private readonly account: OwnAccount) {}

  @Handles(meRoutes.read)
  read(@Input() { caller }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.account.read(caller.id);
  }

  @Handles(meRoutes.chooseRole)
  chooseRole(@Input() { caller, body }: Call<Routes['chooseRole']>): Reply<Routes['chooseRole']> {
    return this.account.chooseRole(caller.id, body.role);
  }
}
