import { Injectable } from '@nestjs/common';
import {
  distanceInMetres,
  idField,
  reviewSignature,
  type applicationRoutes,
  type CalendarFit,
  type PageQuery,
  type Position,
  type RouteOutput,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { notBlocked, personJson } from '#modules/accounts';
import { Clock, Cursor, DatabaseService, Refusal, type Reply } from '#platform';
import type { Application } from '../applications/application.entity';
import type { Job } from '../job.entity';
import { asAgreed, type Agreed } from '../timetable/agreed-terms.rules';
import { CalendarFitViews } from './calendar-fit.views';
import { agreedJson, jobSummaryAt, missingToApply } from './job.sql';
import { readQuote } from './quote.views';

type Offer = RouteOutput<typeof applicationRoutes.offer>;
type ApplicationJson = Omit<Application, 'createdAt'> & { createdAt: string };
type OfferRow = Job &
  Agreed &
  Omit<Offer, 'application' | 'quote' | 'freeSessions' | 'distanceM' | keyof CalendarFit>;

const byId = new Cursor(idField);

const applicationColumns = sql`
  CASE WHEN a.id IS NOT NULL THEN json_build_object(
    'id', a.id, 'jobId', a.job_id, 'status', a.status, 'invited', a.invited, 'note', a.note,
    'askedAgain', a.asked_again, 'rate', a.rate,
    'invitationNote', a.invitation_note, 'createdAt', a.created_at) END AS application,
  coalesce(a.status = 'accepted' AND j.hire_confirmed, false) AS booked,
  CASE WHEN a.status = 'accepted' THEN ${agreedJson} END AS agreed,
  CASE WHEN a.status = 'accepted' THEN a.rate ELSE j.rate END AS rate`;

function revived(application: ApplicationJson): Application {
  return { ...application, createdAt: new Date(application.createdAt) };
}

/** Jobs as a caregiver sees them. The contracts leave out the street, position and names. */
@Injectable()
export class CaregiverJobViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly calendar: CalendarFitViews
  ) {}

  async offer(caregiverId: string, id: string): Promise<Offer> {
    const job = await this.job(caregiverId, id);
    // Quick care and booking requests decide who may see them.
    if ((job.urgent || job.direct) && !job.application) throw Refusal.notFound('job');
    const bookingId = job.application?.status === 'accepted' ? job.bookingId : null;
    const quote = await readQuote(this.database, job, { now: this.clock.now(), bookingId });
    const offered = job.status === 'open' ? quote.sessions : [];
    const fit = await this.calendar.fit(caregiverId, job, offered);
    return {
      ...asAgreed(job),
      ...fit,
      quote,
      freeSessions: quote.sessions.length - fit.clashes.length,
    };
  }

  /** A job with its client, the distance to it and this caregiver's application. */
  async job(
    caregiverId: string,
    id: string
  ): Promise<OfferRow & Pick<Offer, 'application' | 'distanceM'>> {
    const row = await this.database.row<
      OfferRow & { application: ApplicationJson | null; home: Position | null }
    >(
      sql`SELECT j.*, ${jobSummaryAt(this.clock.now())}, ${applicationColumns}, ${personJson('u')} AS client,
          ${missingToApply} AS missing,
          CASE WHEN c.lat IS NOT NULL THEN json_build_object('lat', c.lat, 'lng', c.lng) END AS home
        FROM jobs j
        JOIN users u ON u.id = j.client_id
        LEFT JOIN caregivers c ON c.id = ${caregiverId}
        LEFT JOIN applications a ON a.job_id = j.id AND a.caregiver_id = c.id
        WHERE j.id = ${id} AND j.status <> 'awaiting_hold' AND ${notBlocked(caregiverId, sql`u.id`)}
          AND (a.id IS NOT NULL OR (u.active AND NOT j.removed))`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('job');
    const area = { lat: row.areaLat, lng: row.areaLng };
    // A full name and a town are enough to look a home up, so browsing shows an initial.
    const { displayName } = row.client;
    return {
      ...row,
      client: {
        ...row.client,
        displayName: row.application ? displayName : reviewSignature(displayName),
      },
      application: row.application && revived(row.application),
      distanceM: row.home && Math.round(distanceInMetres(row.home, area)),
    };
  }

  async applications(
    caregiverId: string,
    { cursor, limit }: PageQuery
  ): Reply<typeof applicationRoutes.mine> {
    const before = byId.read(cursor);
    const rows = await this.database.rows<OfferRow & { application: ApplicationJson }>(
      sql`SELECT ${jobSummaryAt(this.clock.now())}, ${applicationColumns}
        FROM applications a JOIN jobs j ON j.id = a.job_id
        WHERE a.caregiver_id = ${caregiverId} AND ${notBlocked(caregiverId, sql`j.client_id`)}
          ${before ? sql`AND a.id < ${before}` : empty}
        ORDER BY a.id DESC LIMIT ${limit + 1}`,
      { prepared: true }
    );
    const applications = rows.map(({ application, booked, ...job }) => ({
      ...revived(application),
      booked,
      job: asAgreed(job),
    }));
    return byId.page(applications, limit, ({ id }) => id);
  }
}
