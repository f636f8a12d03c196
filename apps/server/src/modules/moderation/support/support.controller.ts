import { Controller } from '@nestjs/common';
import { supportRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { LettersService } from './letters.service';
import { SupportService } from './support.service';
import { SupportViews } from './support.views';

type Routes = typeof supportRoutes;

@Controller()
export class SupportController {
  constructor(
    private readonly support: SupportService,
    private readonly letters: LettersService,
    private readonly views: SupportViews
  ) {}

  @Handles(supportRoutes.write)
  write(@Input() { caller, body }: Call<Routes['write']>): Reply<Routes['write']> {
    return this.support.write({ memberId: caller.id }, body.text, caller.id, body.replyTo);
  }

  @Handles(supportRoutes.mine)
  mine(@Input() { caller, query }: Call<Routes['mine']>): Reply<Routes['mine']> {
    return this.views.of(caller.id, query);
  }

  @Handles(supportRoutes.queue)
  queue(@Input() { query }: Call<Routes['queue']>): Reply<Routes['queue']> {
    return this.views.queue(query);
  }

  @Handles(supportRoutes.ofMember)
  ofMember(@Input() { params, query }: Call<Routes['ofMember']>): Reply<Routes['ofMember']> {
    return this.views.of(params.id, query);
  }

  @Handles(supportRoutes.sendLetter)
  sendLetter(
    @Input() { caller, params, body }: Call<Routes['sendLetter']>
  ): Reply<Routes['sendLetter']> {
    return this.letters.send(caller.id, params.id, body.text);
  }

  @Handles(supportRoutes.close)
  close(@Input() { caller, params, body }: Call<Routes['close']>): Reply<Routes['close']> {
    return this.support.close(caller.id, params.id, body.answer);
  }
}
