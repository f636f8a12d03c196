import { Controller } from '@nestjs/common';
import { familyRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { FamiliesService } from './families.service';

const { mine, saveProfile, addDependant, editDependant } = familyRoutes;

@Controller()
export class FamiliesController {
  constructor(private readonly families: FamiliesService) {}

  @Handles(mine)
  mine(@Input() { caller }: Call<typeof mine>): Reply<typeof mine> {
    return this.families.read(caller.id);
  }

  @Handles(saveProfile)
  async save(@Input() { caller, body }: Call<typeof saveProfile>): Reply<typeof saveProfile> {
    await this.families.saveProfile(caller.id, body);
    return this.families.read(caller.id);
  }

  @Handles(addDependant)
  add(@Input() { caller, body }: Call<typeof addDependant>): Reply<typeof addDependant> {
    return this.families.addDependant(caller.id, body);
  }

  @Handles(editDependant)
  edit(@Input() { caller, params, body }: Call<typeof editDependant>): Reply<typeof editDependant> {
    return this.families.editDependant(caller.id, params.id, body);
  }
}
