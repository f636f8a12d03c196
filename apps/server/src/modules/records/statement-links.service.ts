import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MINUTE_MS, shifted, statementRoutes } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Repository } from 'typeorm';
import { accountErased, passwordReplaced, readerZone } from '#modules/accounts';
import {
  Clock,
  DatabaseService,
  EventsService,
  newSecretToken,
  publicLink,
  RateLimitsService,
  Settings,
  tokenDigest,
  type RateLimit,
  type Reply,
} from '#platform';
import type { Statement } from './statement-formats.rules';
import { StatementLink } from './statement-link.entity';
import { StatementViews, type Holder } from './statement.views';

const LINK_LIFE_MS = 20 * MINUTE_MS;

const OPENINGS: RateLimit = {
  name: 'statements',
  allowance: 30,
  windowMs: MINUTE_MS,
  reason: 'You can open a statement 30 times a minute.',
};

@Injectable()
export class StatementLinksService implements OnModuleInit {
  constructor(
    @InjectRepository(StatementLink)
    private readonly statementLinkRepository: Repository<StatementLink>,
    private readonly database: DatabaseService,
    private readonly statements: StatementViews,
    private readonly events: EventsService,
    private readonly limits: RateLimitsService,
    private readonly settings: Settings,
    private readonly clock: Clock
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) => tx.manager.delete(StatementLink, userId));
    this.events.on(passwordReplaced, (tx, { userId }) => tx.manager.delete(StatementLink, userId));
  }

  async make(id: string, year: number): Reply<typeof statementRoutes.link> {
    const params = { token: newSecretToken('statement') };
    const expiresAt = shifted(this.clock.now(), LINK_LIFE_MS);
    const link = { id, year, expiresAt, digest: tokenDigest(params.token) };
    await this.statementLinkRepository.upsert(link, ['id']);
    return {
      pageUrl: publicLink(this.settings, statementRoutes.page, params),
      csvUrl: publicLink(this.settings, statementRoutes.csv, params),
      expiresAt,
    };
  }

  async open(token: string): Promise<Statement | undefined> {
    const madeAt = this.clock.now();
    const link = await this.database.row<
      Holder & { name: string; year: number; readerZone: string }
    >(sql`
      SELECT id, role, display_name AS name, year, ${readerZone(sql`users.id`)} AS reader_zone
      FROM statement_links JOIN users USING (id)
      WHERE digest = ${tokenDigest(token)} AND expires_at > ${madeAt} AND active`);
    if (!link) return undefined;
    await this.limits.spend(OPENINGS, link.id);
    const figures = await this.statements.ofYear(link, link.year);
    return { ...link, ...figures, madeAt, currency: this.settings.values.CURRENCY };
  }
}
