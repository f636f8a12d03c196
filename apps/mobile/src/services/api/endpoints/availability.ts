import { availabilityRoutes } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

export const useMyAvailability = reads(availabilityRoutes.mine, {
  shows: ['availability', 'profile', 'sessions'],
  offline: true,
});
export const useUsualWeek = reads(availabilityRoutes.usualWeek, { shows: ['availability'] });
export const useSetWeek = writes(availabilityRoutes.setWeek, { changes: ['availability'] });
export const useAddTimeOff = writes(availabilityRoutes.addTimeOff, { changes: ['availability'] });
export const useRemoveTimeOff = writes(availabilityRoutes.removeTimeOff, {
  changes: ['availability'],
});
