import { VISIT_REPORT_DAYS } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, Loaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useVisitReport } from '@/services/api/endpoints/visitReports';
import { VisitReport } from '../components/VisitReport';
import { VisitReportForm } from '../components/VisitReportForm';

export function WriteVisitReportScreen({ route }: PropsOf<'WriteVisitReport'>): ReactElement {
  const { sessionId } = route.params;
  const reading = useVisitReport({ params: { id: sessionId } });
  if (reading.data?.canSend)
    return <VisitReportForm sessionId={sessionId} careType={reading.data.careType} />;
  return (
    <Screen title="Visit report">
      <Loaded query={reading}>
        {({ report }) =>
          report ? (
            <VisitReport sessionId={sessionId} />
          ) : (
            <Empty
              icon="clipboard-outline"
              tone="neutral"
              title="You can't send a report now"
              message={`A report can be sent for ${VISIT_REPORT_DAYS} days after check-out, while you are in touch with the family.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
