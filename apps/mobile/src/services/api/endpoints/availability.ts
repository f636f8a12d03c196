import { availabilityRoutes } from '@tendnest/shared';
import { reads, writes } from '../hooks';

export const useMyAvailability = reads(availabilityRoutes.mine, { offline: true });
export const useUsualWeek = reads(availabilityRoutes.usualWeek);
export const useSetWeek = writes(availabilityRoutes.setWeek);
export const useAddTimeOff = writes(availabilityRoutes.addTimeOff);
export const useRemoveTimeOff = writes(availabilityRoutes.removeTimeOff);
