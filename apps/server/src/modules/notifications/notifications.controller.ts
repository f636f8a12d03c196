import { Controller } from '@nestjs/common';
import { notificationRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { InboxService } from './inbox.service';

type Routes = typeof notificationRoutes;

@Controller()
export class NotificationsController {
  constructor(private readonly inbox: InboxService) {}

  @Handles(notificationRoutes.list)
  list(@Input() { caller, query }: Call<Routes['list']>): Reply<Routes['list']> {
    return this.inbox.page(caller.id, query);
  }

  @Handles(notificationRoutes.unread)
  unread(@Input() { caller }: Call<Routes['unread']>): Reply<Routes['unread']> {
    return this.inbox.unread(caller.id);
  }

  @Handles(notificationRoutes.read)
  read(@Input() { caller, params }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.inbox.one(caller.id, params.id);
  }

  @Handles(notificationRoutes.markSeen)
  markSeen(@Input() { caller, body }: Call<Routes['markSeen']>): Reply<Routes['markSeen']> {
    return this.inbox.markSeen(caller.id, body.ids);
  }

  @Handles(notificationRoutes.markRead)
  markRead(@Input() { caller, params }: Call<Routes['markRead']>): Reply<Routes['markRead']> {
    return this.inbox.markRead(caller.id, params.id);
  }

  @Handles(notificationRoutes.markAllRead)
  markAllRead(@Input() { caller }: Call<Routes['markAllRead']>): Reply<Routes['markAllRead']> {
    return this.inbox.markAllRead(caller.id);
  }
}
