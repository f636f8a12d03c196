import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { DeadlinesService, Refusal, type Tx } from '#platform';
import type { Purpose } from './uploads/purposes.rules';
import type { Upload } from './upload.entity';

interface Attaching {
  id: string;
  ownerId: string;
  purpose: Purpose;
  /** Members who may see a private file besides its owner. */
  viewerIds?: string[];
}

/** How other modules keep, share and let go of uploaded files. */
@Injectable()
export class MediaService {
  constructor(private readonly deadlines: DeadlinesService) {}

  /** Keeps an upload until it is released. Each can be attached to one thing only. */
  async attach(tx: Tx, { id, ownerId, purpose, viewerIds = [] }: Attaching): Promise<Upload> {
    const upload = await tx.row<Upload>(sql`
      UPDATE uploads SET state = 'attached', discard_at = NULL, viewer_ids = ${viewerIds},
        convert_at = CASE WHEN kind = 'video' THEN ${tx.now}::timestamptz END
      WHERE id = ${id} AND owner_id = ${ownerId} AND purpose = ${purpose} AND state = 'loose'
      RETURNING *`);
    if (upload) return upload;
    throw new Refusal(400, 'upload_gone', 'That file is no longer available. Please add it again.');
  }

  /** Stops serving these files at once, and deletes them unless a report holds them. */
  async release(tx: Tx, ids: string[]): Promise<void> {
    if (ids.length > 0) await this.releaseWhere(tx, sql`id = ANY(${ids})`);
  }

  releaseAllOf(tx: Tx, ownerId: string): Promise<void> {
    return this.releaseWhere(tx, sql`owner_id = ${ownerId}`);
  }

  /** Keeps files for operators to see, even once released, until `endHold` with the same key. */
  async hold(tx: Tx, ids: string[], key: string): Promise<void> {
    await tx.rows(sql`
      UPDATE uploads SET held_for = array_append(held_for, ${key})
      WHERE id = ANY(${ids}) AND discard_at IS NULL`);
  }

  async endHold(tx: Tx, ids: string[], key: string): Promise<void> {
    await tx.rows(sql`
      UPDATE uploads SET held_for = array_remove(held_for, ${key}) WHERE id = ANY(${ids})`);
    await this.releaseWhere(tx, sql`id = ANY(${ids}) AND state = 'released'`);
  }

  private async releaseWhere(tx: Tx, chosen: Sql): Promise<void> {
    await tx.rows(sql`
      UPDATE uploads SET state = 'released', convert_at = NULL,
        discard_at = CASE WHEN held_for = '{}' THEN ${tx.now}::timestamptz END
      WHERE ${chosen}`);
    tx.afterCommit(() => this.deadlines.wake());
  }
}
