import { Controller } from '@nestjs/common';
import { memberFileRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { MemberFileViews } from './member-file.views';
import { MemberNotesService } from './member-notes.service';

type Routes = typeof memberFileRoutes;

@Controller()
export class MemberFileController {
  constructor(
    private readonly views: MemberFileViews,
    private readonly memberNotes: MemberNotesService
  ) {}

  @Handles(memberFileRoutes.profile)
  profile(@Input() { params }: Call<Routes['profile']>): Reply<Routes['profile']> {
    return this.views.profile(params.id);
  }

  @Handles(memberFileRoutes.notes)
  notes(@Input() { params, query }: Call<Routes['notes']>): Reply<Routes['notes']> {
    return this.views.notes(params.id, query);
  }

  @Handles(memberFileRoutes.addNote)
  addNote(@Input() { caller, params, body }: Call<Routes['addNote']>): Reply<Routes['addNote']> {
    return this.memberNotes.add(caller.id, params.id, body.text);
  }

  @Handles(memberFileRoutes.removeNote)
  removeNote(@Input() { caller, params }: Call<Routes['removeNote']>): Reply<Routes['removeNote']> {
    return this.memberNotes.remove(caller.id, params.id);
  }
}
