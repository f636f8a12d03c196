import { Injectable } from '@nestjs/common';
import { FORMER_MEMBER } from '@tendnest/shared';
import { EventsService, OutboxService, type Tx } from '#platform';
import {
  accountAnonymising,
  accountClosing,
  memberRestored,
  memberSuspended,
} from '../accounts.events';
import { emailLeaving } from '../email/email.events';
import { LoginsService } from '../sign-in/logins.service';
import { lockUser, User } from './user.entity';

/** Suspends, restores and closes accounts. */
@Injectable()
export class AccountStandingService {
  constructor(
    private readonly events: EventsService,
    private readonly logins: LoginsService,
    private readonly outbox: OutboxService
  ) {}

  /** Resolves to whether anything changed. */
  async suspend(tx: Tx, userId: string): Promise<boolean> {
    const { role, suspendedAt } = await lockUser(tx, userId);
    if (suspendedAt) return false;
    await tx.manager.update(User, userId, { suspendedAt: tx.now });
    await this.logins.endAll(tx, userId);
    await this.events.emit(tx, memberSuspended, { userId, role });
    return true;
  }

  /** Resolves to whether anything changed. */
  async restore(tx: Tx, userId: string): Promise<boolean> {
    const { role, suspendedAt } = await lockUser(tx, userId);
    if (!suspendedAt) return false;
    await tx.manager.update(User, userId, { suspendedAt: null });
    await this.events.emit(tx, memberRestored, { userId, role });
    return true;
  }

  /** The name goes first, so that nothing written on the way out can repeat it. */
  async close(tx: Tx, userId: string): Promise<void> {
    const { role, displayName, email, emailConfirmed, phone } = await lockUser(tx, userId);
    await tx.manager.update(User, userId, {
      displayName: FORMER_MEMBER,
      photoUrl: null,
      email: null,
      emailConfirmed: false,
      releasedEmail: null,
      phone: null,
      passwordHash: null,
      phoneTimeZone: null,
      deletedAt: tx.now,
    });
    await this.logins.endAll(tx, userId);
    await this.outbox.forget(
      tx,
      userId,
      [email, phone].filter((address) => address !== null)
    );
    if (email && emailConfirmed) await this.events.emit(tx, emailLeaving, { userId, email });
    await this.events.emit(tx, accountAnonymising, {
      userId,
      role,
      former: { displayName, email, phone },
    });
    await this.events.emit(tx, accountClosing, { userId, role });
  }
}
