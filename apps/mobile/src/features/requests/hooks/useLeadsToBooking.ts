import type { Regular } from '@tendnest/shared';
import { useReadsAhead } from '@/navigation';
import type { Reads } from '@/services/api/ahead';
import { useFreeDays, useRegular } from '@/services/api/endpoints/bookingRequests';
import { useCards } from '@/services/api/endpoints/cards';
import { useFamily } from '@/services/api/endpoints/family';
import { firstRequest } from '../requestDraft';

/** An id, or all that the sheet needs to know of them. */
type Bookable = string | Regular;

function readsOfSheet(bookable: Bookable): Reads {
  const isKnown = typeof bookable !== 'string';
  const params = { id: isKnown ? bookable.id : bookable };
  const caregiver = isKnown ? bookable : useRegular.known({ params });
  const family = useFamily.known();
  const { startMin, durationMin } =
    caregiver && family ? firstRequest(family, caregiver, family.profile?.timeZone) : {};
  return [
    useFamily.key(),
    !isKnown && useRegular.key({ params }),
    useCards.key(),
    startMin !== undefined &&
      durationMin !== undefined &&
      useFreeDays.key({ params, query: { startMin, durationMin } }),
  ];
}

const readsOfSheets = (caregivers: Bookable[]): Reads => caregivers.flatMap(readsOfSheet);

/** Readies the Book sheet of each of these caregivers. */
export function useLeadsToBooking(caregivers: Bookable[]): void {
  useReadsAhead(readsOfSheets, caregivers);
}
