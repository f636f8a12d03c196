import { useReadsAhead } from '@/navigation';
import type { Reads } from '@/services/api/ahead';
import { useFreeDays, useRegular } from '@/services/api/endpoints/bookingRequests';
import { useCards } from '@/services/api/endpoints/cards';
import { useFamily } from '@/services/api/endpoints/family';
import { firstRequest } from '../requestDraft';

function readsOfSheet(id: string): Reads {
  const params = { id };
  const caregiver = useRegular.known({ params });
  const family = useFamily.known();
  const { startMin, durationMin } =
    caregiver && family ? firstRequest(family, caregiver, family.profile?.timeZone) : {};
  return [
    useFamily.key(),
    useRegular.key({ params }),
    useCards.key(),
    startMin !== undefined &&
      durationMin !== undefined &&
      useFreeDays.key({ params, query: { startMin, durationMin } }),
  ];
}

const readsOfSheets = (ids: string[]): Reads => ids.flatMap(readsOfSheet);

/** Readies the Book sheet of each of these caregivers. */
export function useLeadsToBooking(caregiverIds: string[]): void {
  useReadsAhead(readsOfSheets, caregiverIds);
}
