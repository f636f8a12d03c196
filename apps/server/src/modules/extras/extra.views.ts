import { Injectable } from '@nestjs/common';
import { mediaPath, type extraRoutes } from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { notBlocked } from '#modules/accounts';
import type { CareSession } from '#modules/bookings';
import { orderCardJson, sessionChargesJson, type ChargeFacts } from '#modules/payments';
import { Clock, DatabaseService, Refusal, type Caller, type Reply } from '#platform';
import type { Extra } from './extra.entity';
import {
  allowanceOf,
  isPending,
  lateMinutesOf,
  openUntil,
  paymentStageOf,
  phaseOf,
} from './extras.rules';

type Shown = Awaited<Reply<typeof extraRoutes.ofSession>>;
type SessionRow = CareSession &
  Pick<Shown, 'personName' | 'rate' | 'rated' | 'cardLabel'> & {
    canDeal: boolean;
    charges: ChargeFacts[];
  };

@Injectable()
export class ExtraViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async ofSession({ id, role }: Caller, sessionId: string): Promise<Shown> {
    const [session, extras] = await Promise.all([
      this.database.row<SessionRow>(
        sql`
          SELECT s.status, s.starts_at, s.ends_at, s.check_out_at, s.closed_at, s.amount, s.rate,
            ${role === 'client' ? sql`caregiver` : sql`client`}.display_name AS person_name,
            ${role === 'client' ? sql`${orderCardJson(sql`s.booking_id`)} ->> 'label'` : sql`NULL`} AS card_label,
            EXISTS (SELECT FROM reviews WHERE session_id = s.id) AS rated,
            client.active AND caregiver.active
              AND ${notBlocked(sql`s.client_id`, sql`s.caregiver_id`)} AS can_deal,
            CASE WHEN EXISTS (SELECT FROM extras WHERE session_id = s.id)
              THEN ${sessionChargesJson(sql`s.id`)} ELSE '[]' END AS charges
          FROM sessions s
          JOIN users client ON client.id = s.client_id
          JOIN users caregiver ON caregiver.id = s.caregiver_id
          WHERE s.id = ${sessionId} AND s.status <> 'proposed'
            ${role === 'operator' ? empty : sql`AND ${id} IN (s.client_id, s.caregiver_id)`}`,
        { prepared: true }
      ),
      this.database.rows<Extra>(
        sql`
          SELECT id, kind, asked_by, status, amount, minutes, note, photo_id, created_at, charge_position
          FROM extras WHERE session_id = ${sessionId} ORDER BY id`,
        { prepared: true }
      ),
    ]);
    if (!session) throw Refusal.notFound('session');
    return {
      ...session,
      items: extras.map((extra) => ({
        ...extra,
        paymentStage: paymentStageOf(extra, session.charges),
        photoUrl: extra.photoId && mediaPath(extra.photoId),
      })),
      // What was asked before a block can still be answered.
      phase:
        session.canDeal || extras.some(isPending) ? phaseOf(session, this.clock.now()) : 'closed',
      openUntil: openUntil(session),
      price: session.amount,
      lateMinutes: lateMinutesOf(session, extras, session.charges),
      allowance: allowanceOf(session, extras),
    };
  }
}
