import {
  countText,
  dayAndTimeText,
  reportReasonNames,
  reportRoutes,
  type RouteReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  AuthorisedFile,
  DetailPanel,
  Facts,
  Loaded,
  MemberLink,
  Quote,
  Section,
  useRead,
} from '@/kit';
import { VisitReport } from '../disputes/VisitReport';
import { ReportActions } from './ReportActions';
import { KIND_NAMES, Outcome } from './words';

function Evidence({ report }: { report: RouteReply<typeof reportRoutes.read> }): ReactElement {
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
            <Section title="The report">
              <Facts
                facts={{
                  Status: <Outcome status={report.status} />,
                  About: <MemberLink {...report.author} />,
                  From: report.automatic ? (
                    report.reporter.displayName
                  ) : (
                    <MemberLink {...report.reporter} />
                  ),
                  Why: reportReasonNames[report.reason],
                  Sent: dayAndTimeText(report.createdAt),
                  'Open reports of this': report.openReports > 1 && report.openReports,
                }}
              />
              {report.details && <Quote>{report.details}</Quote>}
            </Section>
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
