import { Injectable } from '@nestjs/common';
import { accountChanged, type AlertKind } from '@tendnest/shared';
import { User } from '#modules/accounts';
import { DatabaseService, newSecretToken, RealtimeService, tokenDigest, type Tx } from '#platform';
import { AlertChoicesService } from './alert-choices.service';
import { UnsubscribeLink } from './unsubscribe-link.entity';

/** Lets whoever reads a mailbox stop its mail without signing in. */
@Injectable()
export class UnsubscribeService {
  constructor(
    private readonly database: DatabaseService,
    private readonly realtime: RealtimeService,
    private readonly choices: AlertChoicesService
  ) {}

  async linkFor(tx: Tx, userId: string, email: string): Promise<UnsubscribeLink> {
    const mailbox = { userId, emailDigest: tokenDigest(email) };
    const known = await tx.manager.findOneBy(UnsubscribeLink, mailbox);
    if (known) return known;
    await tx.manager
      .createQueryBuilder()
      .insert()
      .into(UnsubscribeLink)
      .values({ ...mailbox, token: newSecretToken('stop') })
      .orIgnore()
      .execute();
    return tx.manager.findOneByOrFail(UnsubscribeLink, mailbox);
  }

  /** Gives false for a link to an address that its member no longer has. */
  stop(token: string, kind: AlertKind): Promise<boolean> {
    return this.database.transaction(async (tx) => {
      const link = await tx.manager.findOneBy(UnsubscribeLink, { token });
      const user = link && (await tx.manager.findOneBy(User, { id: link.userId }));
      if (!user?.email || tokenDigest(user.email) !== link?.emailDigest) return false;
      if (user.emailConfirmed) {
        await this.choices.choose(tx, { userId: user.id, channel: 'mail', kind, wanted: false });
        this.realtime.send(tx, [user.id], accountChanged, {});
      } else {
        // This may be a stranger, who should hear no more and must not change the member's settings.
        await tx.manager.update(UnsubscribeLink, { token }, { disowned: true });
      }
      return true;
    });
  }
}
