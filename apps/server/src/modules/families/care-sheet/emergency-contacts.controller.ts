import { Controller } from '@nestjs/common';
import { emergencyContactRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { EmergencyContactsService } from './emergency-contacts.service';

const { add, edit, remove } = emergencyContactRoutes;

@Controller()
export class EmergencyContactsController {
  constructor(private readonly contacts: EmergencyContactsService) {}

  @Handles(add)
  add(@Input() { caller, body }: Call<typeof add>): Reply<typeof add> {
    return this.contacts.add(caller.id, body);
  }

  @Handles(edit)
  edit(@Input() { caller, params, body }: Call<typeof edit>): Reply<typeof edit> {
    return this.contacts.edit(caller.id, params.id, body);
  }

  @Handles(remove)
  remove(@Input() { caller, params }: Call<typeof remove>): Reply<typeof remove> {
    return this.contacts.remove(caller.id, params.id);
  }
}
