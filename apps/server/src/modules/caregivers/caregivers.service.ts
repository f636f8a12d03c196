import { Injectable } from '@nestjs/common';
import { mediaPath } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { lockUser, MembersService } from '#modules/accounts';
import { MediaService, Upload } from '#modules/media';
import { EventsService, Refusal, type Queryable, type Tx } from '#platform';
import { Caregiver } from './caregiver.entity';
import { caregiverChanged, coverChanged } from './caregivers.events';
import { isComplete } from './profile.rules';

type Rating = Pick<Caregiver, 'ratingAvg' | 'ratingCount' | 'rankingScore'>;

const filesOf = ({ photoIds, videoId }: Caregiver): string[] =>
  videoId ? [...photoIds, videoId] : photoIds;

/** The one way to change a caregiver's row. */
@Injectable()
export class CaregiversService {
  constructor(
    private readonly events: EventsService,
    private readonly members: MembersService,
    private readonly media: MediaService
  ) {}

  async find(database: Queryable, id: string): Promise<Caregiver | null> {
    const [caregiver = null] = await database.entities(Caregiver, { id });
    return caregiver;
  }

  async lock(tx: Tx, id: string): Promise<Caregiver> {
    const [caregiver] = await tx.entities(Caregiver, { id }, sql`FOR NO KEY UPDATE`);
    if (!caregiver) throw Refusal.notFound('caregiver');
    return caregiver;
  }

  /** For the caregiver's own changes, which must not land after a closure that overtook them. */
  async lockActive(tx: Tx, id: string): Promise<Caregiver> {
    const caregiver = await this.lock(tx, id);
    if (!caregiver.accountActive) throw Refusal.notFound('profile');
    return caregiver;
  }

  /** Takes a locked row. Lets go of the files that it no longer uses. */
  async update(tx: Tx, before: Caregiver, change: Partial<Caregiver>): Promise<Caregiver> {
    const after = { ...before, ...change };
    const dropped = filesOf(before).filter((id) => !filesOf(after).includes(id));
    await this.media.release(tx, dropped);
    const hasNewCover = after.photoIds[0] !== before.photoIds[0];
    await tx.manager.update(Caregiver, before.id, {
      ...change,
      ...(hasNewCover && (await this.showCover(tx, after))),
      complete: isComplete(after),
    });
    if (hasNewCover) await this.events.emit(tx, coverChanged, { caregiverId: before.id });
    const caregiver = await this.lock(tx, before.id);
    await this.events.emit(tx, caregiverChanged, { caregiver });
    return caregiver;
  }

  async setRating(tx: Tx, id: string, rating: Rating): Promise<void> {
    const { ratingAvg, ratingCount, rankingScore } = rating;
    await this.update(tx, await this.lock(tx, id), { ratingAvg, ratingCount, rankingScore });
  }

  async removeMedia(tx: Tx, id: string, mediaId: string): Promise<void> {
    await lockUser(tx, id);
    const caregiver = await this.lock(tx, id);
    await this.update(tx, caregiver, {
      photoIds: caregiver.photoIds.filter((photoId) => photoId !== mediaId),
      videoId: caregiver.videoId === mediaId ? null : caregiver.videoId,
    });
  }

  /** The profile stays hidden until its owner has written a new headline and bio. */
  async removeText(tx: Tx, id: string): Promise<void> {
    await this.update(tx, await this.lock(tx, id), { headline: '', bio: '' });
  }

  private async showCover(
    tx: Tx,
    { id, photoIds: [coverId] }: Caregiver
  ): Promise<Pick<Caregiver, 'photoPlaceholder'>> {
    const cover = coverId ? await tx.manager.findOneBy(Upload, { id: coverId }) : null;
    await this.members.setPhoto(tx, id, cover && mediaPath(cover.id, 'card'));
    return { photoPlaceholder: cover?.placeholder ?? null };
  }
}
