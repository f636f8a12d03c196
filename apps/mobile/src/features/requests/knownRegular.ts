import {
  overviewRoute,
  REGULARS_LISTED,
  type CaregiverSummaryReply,
  type Regular,
} from '@tendnest/shared';
import { heldReplies } from '@/services';
import { useRegulars } from '@/services/api/endpoints/bookingRequests';

/** A caregiver with what a request starts from, where the family's regulars or their profile tell that. */
export function knownRegular(summary: CaregiverSummaryReply): Regular | undefined {
  const regulars = useRegulars.known()?.items;
  const listed = regulars?.find(({ id }) => id === summary.id);
  if (listed) return { ...listed, ...summary };
  // A full list may have left out someone whom the family has booked.
  if (!regulars || regulars.length >= REGULARS_LISTED) return undefined;
  const overview = heldReplies(overviewRoute).find(({ profile }) => profile.id === summary.id);
  return { ...summary, lastTime: null, usualWeek: overview?.week.slots };
}
