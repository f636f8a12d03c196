import {
  countText,
  dayAndTimeText,
  reportReasonNames,
  reportRoutes,
  type RouteReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { AuthorisedFile, DetailPanel, Facts, Loaded, Quote, Section, useRead } from '@/kit';
import { VisitReport } from '../disputes/VisitReport';
import { MemberRecord } from '../members/MemberRecord';
import { Conversation } from './Conversation';
import { ReportActions } from './ReportActions';
import { ReviewContext } from './ReviewContext';
import { KIND_NAMES, Outcome } from './words';

type Report = RouteReply<typeof reportRoutes.read>;

function Evidence({ report }: { report: Report }): ReactElement {
  const { kind, text, stars, mediaUrl, currentText, session } = report;
  if (session) {
    return (
      <Section title={`Session on ${dayAndTimeText(session.start, session.timeZone)}`}>
        <p className="secondary">Sent in confidence. The other side has not been told.</p>
        <Link to={`/bookings?id=${session.bookingId}`}>See the whole booking</Link>
      </Section>
    );
  }
  return (
    <>
      <Section title={`${KIND_NAMES[kind]} as reported`}>
        {stars && <strong>{countText(stars, 'star')}</strong>}
        {text && <Quote>{text}</Quote>}
        {mediaUrl && <AuthorisedFile url={mediaUrl} label={`The reported ${kind}`} />}
        {currentText === null && <p className="caption">Members no longer see it.</p>}
        {!text && !stars && !mediaUrl && (
          <p className="caption">This closed report keeps no copy.</p>
        )}
      </Section>
      {currentText !== null && currentText !== text && (
        <Section title="As it reads now">
          <Quote>{currentText || 'No words'}</Quote>
        </Section>
      )}
    </>
  );
}

function ReportFacts({ report }: { report: Report }): ReactElement {
  const { kind, author, counterpart, reporter, disputeId } = report;
  const sessionId = report.review?.sessionId ?? report.session?.id;
  const isNamedAbove = reporter.id === counterpart?.id;
  return (
    <Facts
      facts={{
        Status: <Outcome status={report.status} />,
        [counterpart ? 'Written by' : 'About']: <MemberRecord {...author} />,
        [kind === 'review' ? 'Review of' : 'Reply to']: counterpart && (
          <MemberRecord {...counterpart} />
        ),
        'Reported by':
          report.automatic || isNamedAbove ? reporter.displayName : <MemberRecord {...reporter} />,
        Why: reportReasonNames[report.reason],
        Sent: dayAndTimeText(report.createdAt),
        'Open reports of this': report.openReports > 1 && report.openReports,
        Session: sessionId && (
          <Link to={`/bookings?q=${sessionId}`}>See its attendance and money</Link>
        ),
        Dispute: disputeId && <Link to={`/disputes?id=${disputeId}`}>Read both sides</Link>,
      }}
    />
  );
}

export function ReportPanel({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const reading = useRead(reportRoutes.read, { params: { id } });
  return (
    <DetailPanel
      title="Report"
      onClose={onClose}
      actions={reading.data && <ReportActions report={reading.data} />}
    >
      <Loaded query={reading}>
        {(report) => (
          <>
            <Evidence report={report} />
            <ReviewContext report={report} />
            <Section title="The report">
              <ReportFacts report={report} />
              {report.details && <Quote>{report.details}</Quote>}
            </Section>
            {report.opensChat && (
              <Conversation route="ofReport" id={id} timeZone={report.session?.timeZone} />
            )}
            {report.session && (
              <VisitReport sessionId={report.session.id} timeZone={report.session.timeZone} />
            )}
            {report.decidedAt && (
              <Section title={`Decided ${dayAndTimeText(report.decidedAt)}`}>
                <Quote>{report.decision}</Quote>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </DetailPanel>
  );
}
