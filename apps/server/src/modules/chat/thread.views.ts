import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  messagePositionField,
  MOST_UNREAD_MESSAGES,
  type chatRoutes,
  type Page,
  type PageQuery,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { notBlocked, personJson } from '#modules/accounts';
import { Clock, Cursor, DatabaseService, type Caller } from '#platform';
import type { Message } from './message.entity';
import { underWayAt } from './under-way.sql';

type Summary = RouteOutput<typeof chatRoutes.threads>['items'][number];
type OneThread = RouteOutput<typeof chatRoutes.thread>;

const PREPARED = { prepared: true };
const threadCursor = new Cursor(z.tuple([instantField, idField]));
const messageCursor = new Cursor(messagePositionField);

/** The columns of `threads t` that hold the caller and the other person. */
function sidesOf({ role }: Caller): { mine: Sql; theirs: Sql } {
  const [client, caregiver] = [raw('t.client_id'), raw('t.caregiver_id')];
  return role === 'client'
    ? { mine: client, theirs: caregiver }
    : { mine: caregiver, theirs: client };
}

function unreadCount(recipientId: string, narrowed = empty): Sql {
  return sql`(
    SELECT count(*)::int FROM (
      SELECT FROM messages
      WHERE recipient_id = ${recipientId} AND read_at IS NULL AND NOT removed ${narrowed}
      LIMIT ${raw(String(MOST_UNREAD_MESSAGES))}
    ) unread)`;
}

/** Describes the threads that `chosen` selects, so the joins run for one page alone. */
function summaries(caller: Caller, chosen: Sql): Sql {
  return sql`
    SELECT t.id, t.last_message_at,
      (SELECT ${personJson('u')} FROM users u WHERE u.id = t.other_id) AS person,
      (SELECT active FROM users WHERE id = t.other_id)
        AND ${notBlocked(caller.id, raw('t.other_id'))} AS can_send,
      ${unreadCount(caller.id, sql`AND sender_id = t.other_id`)} AS unread,
      (SELECT json_build_object('senderId', sender_id, 'text', left(text, 140), 'removed', removed)
        FROM messages WHERE thread_id = t.id AND position = t.message_count) AS last_message
    FROM (
      SELECT t.*, ${sidesOf(caller).theirs} AS other_id FROM threads t
      WHERE ${sidesOf(caller).mine} = ${caller.id} ${chosen}
    ) t
    ORDER BY t.last_message_at DESC, t.id DESC`;
}

@Injectable()
export class ThreadViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async page(caller: Caller, { cursor, limit }: PageQuery): Promise<Page<Summary>> {
    const after = threadCursor.read(cursor);
    const onePage = sql`
      ${after ? sql`AND (t.last_message_at, t.id) < (${after[0]}, ${after[1]})` : empty}
      ORDER BY t.last_message_at DESC, t.id DESC LIMIT ${limit + 1}`;
    const rows = await this.database.rows<Summary>(summaries(caller, onePage), PREPARED);
    return threadCursor.page(rows, limit, ({ lastMessageAt, id }) => [lastMessageAt, id]);
  }

  async with(caller: Caller, personId: string): Promise<OneThread> {
    const { mine, theirs } = sidesOf(caller);
    const withPerson = sql`AND ${theirs} = ${personId}`;
    const [thread = null, underWay = null] = await Promise.all([
      this.database.row<Summary>(summaries(caller, withPerson), PREPARED),
      this.database.row<OneThread['underWay']>(
        sql`
          SELECT plan.* FROM threads t, LATERAL (${underWayAt(this.clock.now())}) plan
          WHERE ${mine} = ${caller.id} ${withPerson}`,
        PREPARED
      ),
    ]);
    return { thread, underWay };
  }

  unread(caller: Caller): Promise<{ count: number }> {
    return this.database.one(sql`SELECT ${unreadCount(caller.id)} AS count`, PREPARED);
  }

  async history(
    caller: Caller,
    personId: string,
    { cursor, limit }: PageQuery
  ): Promise<Page<Message>> {
    const { mine, theirs } = sidesOf(caller);
    const before = messageCursor.read(cursor);
    const rows = await this.database.rows<Message>(
      sql`
        SELECT * FROM messages
        WHERE thread_id = (SELECT id FROM threads t WHERE ${mine} = ${caller.id} AND ${theirs} = ${personId})
          ${before ? sql`AND position < ${before}` : empty}
        ORDER BY position DESC LIMIT ${limit + 1}`,
      PREPARED
    );
    return messageCursor.page(rows, limit, ({ position }) => position);
  }
}
