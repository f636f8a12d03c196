import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { idField, MOST_FAVOURITES, type PageQuery, type Person } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { Repository } from 'typeorm';
import { MAX } from 'uuid';
import { BlocksService, notBlocked, personJson } from '#modules/accounts';
import { CaregiversService } from '#modules/caregivers';
import { Clock, Cursor, DatabaseService, newId, Refusal, type Queryable } from '#platform';
import { familyOf } from '../search/criteria.sql';
import { cardColumns, cardPageJson, cardsFrom, type CardsRow } from '../search/cards.sql';
import { Favourite } from './favourite.entity';

const byId = new Cursor(idField);

/** A paused or blocked favourite is kept, and comes back with the profile. */
function showing(clientId: Sql | string): Sql {
  return sql`
    SELECT f.id AS key, f.caregiver_id AS id FROM favourites f
    WHERE f.client_id = ${clientId} AND ${notBlocked(clientId, sql`f.caregiver_id`)}
      AND (SELECT listed FROM caregivers WHERE id = f.caregiver_id)`;
}

@Injectable()
export class FavouritesService {
  constructor(
    @InjectRepository(Favourite) private readonly favouriteRepository: Repository<Favourite>,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly blocks: BlocksService,
    private readonly caregivers: CaregiversService
  ) {}

  async pageJson(clientId: string, { cursor, limit }: PageQuery): Promise<string> {
    const latest = sql`${showing(sql`ask.user_id`)} AND f.id < ask.before
      ORDER BY f.id DESC LIMIT ask.size`;
    const row = await this.database.row<CardsRow>(
      sql`SELECT ${cardColumns(latest)} FROM (
        SELECT *, ${byId.read(cursor) ?? MAX}::uuid AS before, ${limit + 1}::int AS size
        FROM (${familyOf(clientId, this.clock.now())}) family OFFSET 0) ask`,
      { prepared: true }
    );
    return cardPageJson(byId.page(cardsFrom(row), limit, ({ key }) => key));
  }

  all(
    clientId: string,
    from: Queryable = this.database
  ): Promise<{ ids: string[]; paused: Person[] }> {
    return from.one(
      sql`
        SELECT coalesce(json_agg(c.id) FILTER (WHERE c.listed), '[]') AS ids,
          coalesce(json_agg(${personJson('u')} ORDER BY f.id DESC)
            FILTER (WHERE c.paused AND c.complete AND u.active), '[]') AS paused
        FROM favourites f JOIN caregivers c ON c.id = f.caregiver_id JOIN users u ON u.id = c.id
        WHERE f.client_id = ${clientId} AND ${notBlocked(clientId, sql`f.caregiver_id`)}`,
      { prepared: true }
    );
  }

  add(clientId: string, caregiverId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const caregiver = await this.caregivers.find(tx, caregiverId);
      if (!caregiver || !(await this.blocks.canDeal(tx, clientId, caregiverId))) {
        throw Refusal.notFound('caregiver');
      }
      if (!caregiver.listed) {
        throw Refusal.conflict('not_listed', "This caregiver isn't taking new families just now.");
      }
      await tx.lock(`favourites ${clientId}`);
      await tx.manager.upsert(Favourite, { clientId, caregiverId, id: newId() }, [
        'clientId',
        'caregiverId',
      ]);
      if ((await this.all(clientId, tx)).ids.length > MOST_FAVOURITES) {
        throw Refusal.conflict(
          'too_many_favourites',
          `You can keep up to ${MOST_FAVOURITES} favourites. Remove one first.`
        );
      }
    });
  }

  async remove(clientId: string, caregiverId: string): Promise<void> {
    await this.favouriteRepository.delete({ clientId, caregiverId });
  }
}
