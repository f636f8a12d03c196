import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { ALERT_KINDS, type AlertChannel, type AlertKind } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { Repository } from 'typeorm';
import { lockUser, readerZone } from '#modules/accounts';
import { EventsService, type Tx } from '#platform';
import { AlertChoice } from './alert-choice.entity';
import { alertChosen } from './alerts.events';

/** A member, with only those addresses at which they want one kind of news. */
export interface Reach {
  id: string;
  phone: string | null;
  email: string | null;
  hasEmail: boolean;
  emailConfirmed: boolean;
  active: boolean;
  timeZone: string | null;
}

const isOnAtFirst = (kind: AlertKind): boolean => kind !== 'digest';

/** Which news each member wants by mail, and which by SMS. */
@Injectable()
export class AlertChoicesService {
  constructor(
    @InjectRepository(AlertChoice) private readonly choiceRepository: Repository<AlertChoice>,
    private readonly events: EventsService
  ) {}

  async read(userId: string): Promise<Record<AlertChannel, AlertKind[]>> {
    const choices = await this.choiceRepository.findBy({ userId });
    const wantedBy = (channel: AlertChannel): AlertKind[] =>
      ALERT_KINDS.filter(
        (kind) =>
          choices.find((choice) => choice.channel === channel && choice.kind === kind)?.wanted ??
          isOnAtFirst(kind)
      );
    return { mail: wantedBy('mail'), sms: wantedBy('sms') };
  }

  async choose(tx: Tx, choice: AlertChoice): Promise<void> {
    await lockUser(tx, choice.userId);
    await tx.manager.upsert(AlertChoice, choice, ['userId', 'channel', 'kind']);
    await this.events.emit(tx, alertChosen, choice);
  }

  /** Deleted members are left out. */
  reachesOf(tx: Tx, memberIds: string[], kind: AlertKind, vital = false): Promise<Reach[]> {
    const wantedBy = (channel: AlertChannel): Sql => sql`coalesce(
      (SELECT wanted FROM alert_choices
        WHERE user_id = u.id AND channel = ${channel} AND kind = ${kind}),
      ${isOnAtFirst(kind)})`;
    return tx.rows(sql`
      SELECT id, email_confirmed, active, email IS NOT NULL AS has_email,
        CASE WHEN ${vital} OR alerts_by_sms AND ${wantedBy('sms')} THEN phone END AS phone,
        CASE WHEN ${vital} OR alerts_by_mail AND ${wantedBy('mail')} THEN email END AS email,
        nullif(${readerZone(sql`u.id`)}, 'UTC') AS time_zone
      FROM users u WHERE id = ANY(${memberIds}) AND deleted_at IS NULL`);
  }
}
