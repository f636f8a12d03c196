import { visitReportRoutes } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

// Not saved on the phone: a note may name those in her care.
export const useVisitReport = reads(visitReportRoutes.read, {
  shows: ['sessions', 'people'],
  about: 'id',
});
export const useSendVisitReport = writes(visitReportRoutes.send, { changes: ['sessions'] });
