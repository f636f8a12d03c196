import { dayAndTimeText, visitLines, visitReportRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { AuthorisedFile, Facts, Loaded, Quote, Section, useRead } from '@/kit';

export function VisitReport({
  sessionId,
  timeZone,
}: {
  sessionId: string;
  timeZone: string;
}): ReactElement {
  const reading = useRead(visitReportRoutes.readAsOperator, { params: { id: sessionId } });
  return (
    <Section title="The caregiver's visit report">
      <Loaded query={reading}>
        {({ report }) =>
          report ? (
            <>
              <Facts
                facts={{
                  Sent: dayAndTimeText(report.sentAt, timeZone),
                  ...Object.fromEntries(
                    visitLines(report.chips).map(({ topic, answer }) => [topic, answer])
                  ),
                }}
              />
              {report.note && <Quote>{report.note}</Quote>}
              <div className="columns">
                {report.photos.map(({ id, url }, index) => (
                  <AuthorisedFile key={id} url={url} label={`Photo ${index + 1} of the visit`} />
                ))}
              </div>
            </>
          ) : (
            <p className="secondary">There is none.</p>
          )
        }
      </Loaded>
    </Section>
  );
}
