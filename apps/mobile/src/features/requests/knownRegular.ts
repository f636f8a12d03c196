import { REGULARS_LISTED, type CaregiverSummaryReply, type Regular } from '@tendnest/shared';
import { useRegulars } from '@/services/api/endpoints/bookingRequests';

/** A caregiver with how the family last booked them, where its list of regulars tells that. */
export function knownRegular(summary: CaregiverSummaryReply): Regular | undefined {
  const regulars = useRegulars.known()?.items;
  const listed = regulars?.find(({ id }) => id === summary.id);
  if (listed) return { ...summary, lastTime: listed.lastTime };
  // A full list may have left out someone whom the family has booked.
  return regulars && regulars.length < REGULARS_LISTED ? { ...summary, lastTime: null } : undefined;
}
