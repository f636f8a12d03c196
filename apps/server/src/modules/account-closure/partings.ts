import { Injectable } from '@nestjs/common';
import type { MemberSide } from '@tendnest/shared';
import { accountPurged, Blocks, People, Standing } from '#modules/accounts';
import { Database, DomainEvents, type Caller } from '#platform';

/** Leaving one person, or everyone. */
@Injectable()
export class Partings {
  constructor(
    private readonly database: Database,
    private readonly blocks: Blocks,
    private readonly people: People,
    private readonly events: DomainEvents,
    private readonly standing: Standing
  ) {}

  block(blocker: Caller<MemberSide>, personId: string): Promise<void> {
    return this.database.transaction((tx) => this.blocks.add(tx, blocker, personId));
  }

  deleteAccount(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.standing.close(tx, userId);
      const { role } = await this.people.get(tx, userId);
      await this.events.emit(tx, accountPurged, { userId, role });
    });
  }
}
