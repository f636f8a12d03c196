import { Controller } from '@nestjs/common';
import { caregiverRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { ClaimsService } from './claims/claims.service';
import { ProfileEditorService } from './profile-editor.service';
import { ProfileViews } from './profile.views';

const { profile, mine, change, submitClaim, editClaim, removeClaim } = caregiverRoutes;

@Controller()
export class CaregiversController {
  constructor(
    private readonly reader: ProfileViews,
    private readonly editor: ProfileEditorService,
    private readonly claims: ClaimsService
  ) {}

  @Handles(profile)
  profile(@Input() { caller, params }: Call<typeof profile>): Reply<typeof profile> {
    return this.reader.asFamiliesSeeIt(params.id, caller);
  }

  @Handles(mine)
  mine(@Input() { caller }: Call<typeof mine>): Reply<typeof mine> {
    return this.reader.own(caller.id);
  }

  @Handles(change)
  async change(@Input() { caller, body }: Call<typeof change>): Reply<typeof change> {
    await this.editor.change(caller.id, body);
    return this.reader.own(caller.id);
  }

  @Handles(submitClaim)
  submitClaim(@Input() { caller, body }: Call<typeof submitClaim>): Reply<typeof submitClaim> {
    return this.claims.add(caller.id, body);
  }

  @Handles(editClaim)
  editClaim(@Input() { caller, params, body }: Call<typeof editClaim>): Reply<typeof editClaim> {
    return this.claims.edit(caller.id, params.id, body);
  }

  @Handles(removeClaim)
  removeClaim(@Input() { caller, params }: Call<typeof removeClaim>): Reply<typeof removeClaim> {
    return this.claims.remove(caller.id, params.id);
  }
}
