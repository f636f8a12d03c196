import type { Page } from '@tendnest/shared';
import type { z } from 'zod';
import { Refusal } from '../http/refusal';

/** Keyset paging: the last row's sort key, in a form that callers only hand back. */
export class Cursor<Key extends z.ZodType> {
  constructor(private readonly key: Key) {}

  read(cursor: string | undefined): z.output<Key> | undefined {
    if (cursor === undefined) return undefined;
    try {
      return this.key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      throw Refusal.invalid({ cursor: 'This list has changed. Load it again from the top.' });
    }
  }

  /** Takes up to `limit + 1` rows; the extra one only shows that another page exists. */
  page<Row>(rows: Row[], limit: number, keyOf: (row: Row) => z.output<Key>): Page<Row> {
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    const key = last && JSON.stringify(this.key.encode(keyOf(last)));
    return {
      items: rows.slice(0, limit),
      nextCursor: key ? Buffer.from(key).toString('base64url') : null,
    };
  }
}
