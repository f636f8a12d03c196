import { Controller, type OnModuleInit } from '@nestjs/common';
import { chatRoutes, markMessagesReadRequest, sendMessageRequest } from '@tendnest/shared';
import { Handles, Input, RealtimeService, type Call, type Reply } from '#platform';
import { MessagesService } from './messages.service';
import { ThreadViews } from './thread.views';

type Routes = typeof chatRoutes;

@Controller()
export class ChatController implements OnModuleInit {
  constructor(
    private readonly realtime: RealtimeService,
    private readonly messages: MessagesService,
    private readonly views: ThreadViews
  ) {}

  onModuleInit(): void {
    this.realtime.answer(sendMessageRequest, (caller, draft) => this.messages.send(caller, draft));
    this.realtime.answer(markMessagesReadRequest, async (caller, { senderId, upTo }) => {
      await this.messages.markRead(caller.id, senderId, upTo);
      return {};
    });
  }

  @Handles(chatRoutes.threads)
  threads(@Input() { caller, query }: Call<Routes['threads']>): Reply<Routes['threads']> {
    return this.views.page(caller, query);
  }

  @Handles(chatRoutes.unread)
  unread(@Input() { caller }: Call<Routes['unread']>): Reply<Routes['unread']> {
    return this.views.unread(caller);
  }

  @Handles(chatRoutes.thread)
  thread(@Input() { caller, params }: Call<Routes['thread']>): Reply<Routes['thread']> {
    return this.views.with(caller, params.personId);
  }

  @Handles(chatRoutes.history)
  history(@Input() { caller, params, query }: Call<Routes['history']>): Reply<Routes['history']> {
    return this.views.history(caller, params.personId, query);
  }
}
