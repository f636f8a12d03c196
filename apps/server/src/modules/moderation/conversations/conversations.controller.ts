import { Controller } from '@nestjs/common';
import { conversationRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { ConversationsService } from './conversations.service';

type Routes = typeof conversationRoutes;

@Controller()
export class ConversationsController {
  constructor(private readonly conversations: ConversationsService) {}

  @Handles(conversationRoutes.ofReport)
  ofReport(@Input() { caller, params }: Call<Routes['ofReport']>): Reply<Routes['ofReport']> {
    return this.conversations.read(caller.id, 'report', params.id);
  }

  @Handles(conversationRoutes.ofDispute)
  ofDispute(@Input() { caller, params }: Call<Routes['ofDispute']>): Reply<Routes['ofDispute']> {
    return this.conversations.read(caller.id, 'dispute', params.id);
  }
}
