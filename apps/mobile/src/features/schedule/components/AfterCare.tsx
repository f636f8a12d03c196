import type { SessionDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { FamilyQuestion } from '@/features/familyRecord';
import { ReviewPrompt } from '@/features/reviews';
import { VisitReport } from '@/features/visitReports';
import { useMe } from '@/services';

/** What each side has to say of a completed session. */
export function AfterCare({
  session: { id, status },
}: {
  session: SessionDetail;
}): ReactElement | null {
  const { role } = useMe();
  if (status !== 'completed') return null;
  return (
    <>
      <VisitReport sessionId={id} />
      {role === 'client' ? <ReviewPrompt sessionId={id} /> : <FamilyQuestion sessionId={id} />}
    </>
  );
}
