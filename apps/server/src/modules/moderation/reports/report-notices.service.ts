import assert from 'node:assert';
import { Injectable } from '@nestjs/common';
import { dayText, firstNameOf, type NotificationSubject } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { MembersService, notBlocked } from '#modules/accounts';
import { Job } from '#modules/jobs';
import { NotificationsService } from '#modules/notifications';
import type { Tx } from '#platform';
import type { Report } from './report.entity';

/** Reported content as its author would speak of it, and where they find it. */
interface Whereabouts {
  name: string;
  subject: NotificationSubject;
  /** The other member whom `name` names. */
  aboutId?: string;
}

/** Tells authors and reporters of a decision, naming the content and leading to it. */
@Injectable()
export class ReportNoticesService {
  constructor(
    private readonly members: MembersService,
    private readonly notifications: NotificationsService
  ) {}

  async removed(tx: Tx, report: Report, decision: string): Promise<void> {
    const { name, ...link } = await this.locate(tx, report);
    await this.notifications.send(tx, [report.authorId], {
      kind: 'content_removed',
      title: `We removed your ${name}`,
      body: decision,
      ...link,
    });
  }

  async restored(tx: Tx, report: Report): Promise<void> {
    const { name, ...link } = await this.locate(tx, report);
    await this.notifications.send(tx, [report.authorId], {
      kind: 'content_restored',
      title: `Your ${name} is back`,
      body: 'We looked at it again and restored it.',
      ...link,
    });
  }

  async thank(tx: Tx, closed: Report[], outcome: 'removed' | 'dismissed'): Promise<void> {
    const oneEach = new Map(closed.map((report) => [report.reporterId, report]));
    for (const [reporterId, report] of oneEach) {
      if (!reporterId) continue;
      const name = firstNameOf(await this.members.get(tx, report.authorId));
      const content =
        report.kind === 'session' ? `your session with ${name}` : `${name}'s ${report.kind}`;
      await this.notifications.send(tx, [reporterId], {
        kind: 'report_closed',
        title: 'Thank you for your report',
        body:
          outcome === 'removed'
            ? `We removed ${report.kind === 'profile' ? 'the words on ' : ''}${content}.`
            : `We looked at ${content} and closed the report.`,
        subject: await this.subjectForReporter(tx, report, reporterId),
        aboutId: report.authorId,
      });
    }
  }

  private async locate(tx: Tx, report: Report): Promise<Whereabouts> {
    const { kind, subjectId: id } = report;
    const naming = async (
      words: string,
      aboutId: string,
      subject: NotificationSubject
    ): Promise<Whereabouts> => ({
      name: `${words} ${firstNameOf(await this.members.get(tx, aboutId))}`,
      subject,
      aboutId,
    });
    switch (kind) {
      case 'profile':
        return { name: 'headline and bio', subject: { type: 'my_profile' } };
      case 'photo':
      case 'video':
        return { name: kind, subject: { type: 'my_profile' } };
      case 'job': {
        const job = await tx.manager.findOneByOrFail(Job, { id });
        const type = job.urgent ? 'quick_care' : job.direct ? 'booking_request' : 'job';
        return { name: `job for ${dayText(job.startsAt, job.timeZone)}`, subject: { type, id } };
      }
      case 'message': {
        const recipientId = report.reporterId;
        assert(recipientId, 'Messages are not screened');
        return naming('message to', recipientId, { type: 'chat', id: recipientId });
      }
      case 'review': {
        const { caregiverId, sessionId } = await this.reviewOf(tx, id);
        return naming('review of', caregiverId, { type: 'review_request', id: sessionId });
      }
      case 'reply':
        return naming('reply to', (await this.reviewOf(tx, id)).clientId, { type: 'my_reviews' });
      case 'session':
        return { name: kind, subject: { type: 'session', id } };
    }
  }

  /** Where the reporter came across it, or the nearest place that is still open to them. */
  private async subjectForReporter(
    tx: Tx,
    report: Report,
    reporterId: string
  ): Promise<NotificationSubject> {
    const { kind, subjectId, authorId } = report;
    if (kind === 'session') return (await this.locate(tx, report)).subject;
    if (kind === 'review' || kind === 'reply') {
      const { caregiverId: id } = await this.reviewOf(tx, subjectId);
      return id === reporterId ? { type: 'my_reviews' } : { type: 'caregiver_reviews', id };
    }
    const author = await tx.one<{ role: string; isOnShow: boolean; isInTouch: boolean }>(sql`
      SELECT role, active AND ${notBlocked(authorId, reporterId)} AS is_on_show,
        EXISTS (SELECT FROM threads WHERE client_id IN (${authorId}, ${reporterId})
          AND caregiver_id IN (${authorId}, ${reporterId})) AS is_in_touch
      FROM users WHERE id = ${authorId}`);
    if (kind === 'job') {
      const shows =
        author.isOnShow && (await tx.manager.existsBy(Job, { id: subjectId, removed: false }));
      return shows ? (await this.locate(tx, report)).subject : { type: 'jobs_feed' };
    }
    if (kind !== 'message' && author.role === 'caregiver' && author.isOnShow) {
      return { type: 'caregiver', id: authorId };
    }
    if (author.isInTouch) return { type: 'chat', id: authorId };
    return { type: author.role === 'client' ? 'jobs_feed' : 'account' };
  }

  private reviewOf(
    tx: Tx,
    id: string
  ): Promise<Record<'clientId' | 'caregiverId' | 'sessionId', string>> {
    return tx.one(sql`SELECT client_id, caregiver_id, session_id FROM reviews WHERE id = ${id}`);
  }
}
