import { Injectable } from '@nestjs/common';
import { VISIT_REPORT_DAYS, type RouteInput, type visitReportRoutes } from '@tendnest/shared';
import { BlocksService } from '#modules/accounts';
import {
  BookingLifecycleService,
  BookingNoticesService,
  type CareSession,
} from '#modules/bookings';
import { MediaService, type PhotoFacts } from '#modules/media';
import { Refusal, type Tx } from '#platform';
import { VisitReport } from './visit-report.entity';
import { chipsFit, summaryOf } from './visit-report.rules';
import { VisitReportViews } from './visit-report.views';

@Injectable()
export class VisitReportsService {
  constructor(
    private readonly blocks: BlocksService,
    private readonly lifecycle: BookingLifecycleService,
    private readonly notices: BookingNoticesService,
    private readonly media: MediaService,
    private readonly views: VisitReportViews
  ) {}

  async send(
    tx: Tx,
    caregiverId: string,
    sessionId: string,
    { chips, note, photoIds }: RouteInput<typeof visitReportRoutes.send>['body']
  ): Promise<void> {
    const session = await this.lifecycle.lockSession(
      tx,
      { id: caregiverId, role: 'caregiver' },
      sessionId
    );
    await this.assertCanSend(tx, session);
    if (!chipsFit(chips, session.careType)) {
      throw Refusal.invalid({
        chips: 'Choose one answer at most for each topic of this type of care',
      });
    }
    const report = { chips, note, photos: await this.keepPhotos(tx, session, photoIds) };
    const { clientId } = session;
    await tx.manager.insert(VisitReport, {
      ...report,
      sessionId,
      clientId,
      caregiverId,
      sentAt: tx.now,
    });
    this.lifecycle.announceSession(tx, session);
    await this.notices.tell(tx, session, ({ caregiver, when }) => ({
      toClient: {
        kind: 'visit_reported',
        title: `${caregiver} sent a visit report`,
        body: `For the session on ${when}. ${summaryOf(report)}`,
        alert: 'visit_reports',
        deadline: undefined,
      },
    }));
  }

  private async assertCanSend(
    tx: Tx,
    { id, clientId, caregiverId, status }: CareSession
  ): Promise<void> {
    if (status !== 'completed')
      throw Refusal.conflict('not_completed', 'A report follows a completed session.');
    if (!(await this.blocks.canDeal(tx, clientId, caregiverId))) {
      throw Refusal.conflict('out_of_touch', 'You can no longer write to this family.');
    }
    const { report, canSend } = await this.views.forMember(tx, caregiverId, id);
    if (report)
      throw Refusal.conflict('already_reported', "You've already sent a report of this session.");
    if (!canSend) {
      throw Refusal.conflict(
        'too_late_to_report',
        `A report can be sent for ${VISIT_REPORT_DAYS} days. Send the family a message instead.`
      );
    }
  }

  /** Held under the session's id, so that deleting an account takes no evidence from a dispute. */
  private async keepPhotos(tx: Tx, session: CareSession, ids: string[]): Promise<PhotoFacts[]> {
    const photos: PhotoFacts[] = [];
    for (const id of new Set(ids)) {
      const { placeholder, width, height } = await this.media.attach(tx, {
        id,
        ownerId: session.caregiverId,
        purpose: 'visit_photo',
        viewerIds: [session.clientId],
      });
      photos.push({ id, placeholder, width, height });
    }
    await this.media.hold(tx, ids, session.id);
    return photos;
  }
}
