import { Injectable } from '@nestjs/common';
import {
  idField,
  mediaPath,
  type AdDraft,
  type ManagedAd,
  type Page,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { MediaService } from '#modules/media';
import { AuditLogService } from '#modules/operators';
import { Cursor, DatabaseService, newId, Refusal, type Tx } from '#platform';
import { Ad } from './ad.entity';

const byId = new Cursor(idField);
const PAST_TENSE = {
  add: 'Added',
  edit: 'Edited',
  pause: 'Paused',
  resume: 'Resumed',
  delete: 'Deleted',
};

const viewOf = (ad: Ad): ManagedAd => ({ ...ad, image: mediaPath(ad.imageId, 'card') });

@Injectable()
export class AdsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly media: MediaService,
    private readonly auditLog: AuditLogService
  ) {}

  async page(which: 'running' | 'all', { cursor, limit }: PageQuery): Promise<Page<ManagedAd>> {
    const before = byId.read(cursor);
    const ads = await this.database.rows<Ad>(
      sql`
        SELECT id, title, link, image_id, running, version FROM ads
        WHERE (running OR ${which === 'all'}) ${before ? sql`AND id < ${before}` : empty}
        ORDER BY id DESC LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return byId.page(ads.map(viewOf), limit, ({ id }) => id);
  }

  create(operatorId: string, draft: AdDraft): Promise<ManagedAd> {
    return this.database.transaction(async (tx) => {
      const ad = { id: newId(), ...draft, version: 1 };
      await this.media.attach(tx, { id: ad.imageId, ownerId: operatorId, purpose: 'ad_image' });
      await tx.manager.insert(Ad, ad);
      await this.record(tx, operatorId, 'add', ad);
      return viewOf(ad);
    });
  }

  change(
    operatorId: string,
    id: string,
    { version: seen, ...draft }: AdDraft & { version?: number }
  ): Promise<ManagedAd> {
    return this.database.transaction(async (tx) => {
      const before = await this.lock(tx, id);
      if (seen && seen !== before.version) throw Refusal.changedSinceSeen('ad', viewOf(before));
      const ad = { id, ...draft, version: before.version + 1 };
      if (ad.imageId !== before.imageId) {
        await this.media.attach(tx, { id: ad.imageId, ownerId: operatorId, purpose: 'ad_image' });
        await this.media.release(tx, [before.imageId]);
      }
      await tx.manager.update(Ad, id, ad);
      const switched = ad.running ? 'resume' : 'pause';
      await this.record(tx, operatorId, ad.running === before.running ? 'edit' : switched, ad);
      return viewOf(ad);
    });
  }

  remove(operatorId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const ad = await this.lock(tx, id);
      await tx.manager.delete(Ad, id);
      await this.media.release(tx, [ad.imageId]);
      await this.record(tx, operatorId, 'delete', ad);
    });
  }

  private async lock(tx: Tx, id: string): Promise<Ad> {
    const ad = await tx.manager.findOne(Ad, { where: { id }, lock: { mode: 'pessimistic_write' } });
    if (!ad) throw Refusal.notFound('ad');
    return ad;
  }

  private record(tx: Tx, operatorId: string, verb: keyof typeof PAST_TENSE, ad: Ad): Promise<void> {
    return this.auditLog.record(tx, operatorId, {
      action: `ad.${verb}`,
      summary: `${PAST_TENSE[verb]} the ad “${ad.title}”, linking to ${ad.link}`,
      subjectId: ad.id,
    });
  }
}
