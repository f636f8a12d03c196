import { Controller, Res } from '@nestjs/common';
import { referenceFormSchema, referenceRoutes } from '@tendnest/shared';
import type { FastifyReply } from 'fastify';
import { Handles, Input, sendPage, type Call, type Reply, type WebPage } from '#platform';
import { LINK_SPENT, questionPage, THANKS } from './reference-page.views';
import { ReferencesService } from './references.service';

const { ask, page, answer } = referenceRoutes;

@Controller()
export class ReferencesController {
  constructor(private readonly references: ReferencesService) {}

  @Handles(ask)
  ask(@Input() { caller, params }: Call<typeof ask>): Reply<typeof ask> {
    return this.references.askAgain(caller.id, params.id);
  }

  @Handles(page)
  async page(@Input() { params }: Call<typeof page>, @Res() reply: FastifyReply): Promise<void> {
    const question = await this.references.question(params.token);
    sendPage(reply, question ? questionPage(question) : LINK_SPENT);
  }

  @Handles(answer)
  async answer(
    @Input() { params, body }: Call<typeof answer>,
    @Res() reply: FastifyReply
  ): Promise<void> {
    sendPage(reply, await this.take(params.token, body));
  }

  private async take(token: string, typed: Record<string, string>): Promise<WebPage> {
    const { data: form, error } = referenceFormSchema.safeParse(typed);
    if (form) return (await this.references.answer(token, form)) ? THANKS : LINK_SPENT;
    const question = await this.references.question(token);
    return question ? questionPage(question, typed, error.issues) : LINK_SPENT;
  }
}
