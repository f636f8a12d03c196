import { Injectable, type OnModuleInit } from '@nestjs/common';
import { plainCharacters } from '@tendnest/shared';
import { accountAnonymising } from '#modules/accounts';
import { AuditLogService } from '#modules/operators';
import { familyDetailsIn, identityOf } from '#modules/reviews';
import { EventsService } from '#platform';

/** The log keeps operators' reasons, but not the names and numbers in them of a member who has left. */
@Injectable()
export class AuditErasureService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly auditLog: AuditLogService
  ) {}

  onModuleInit(): void {
    this.events.on(accountAnonymising, async (tx, { userId, former }) => {
      const identity = await identityOf(tx, userId);
      identity.names.push(former.displayName);
      await this.auditLog.redactReasons(tx, userId, (reason) =>
        familyDetailsIn(reason, identity)
          .sort((one, other) => other.length - one.length)
          .reduce((text, detail) => text.replaceAll(detail, '[erased]'), plainCharacters(reason))
      );
    });
  }
}
