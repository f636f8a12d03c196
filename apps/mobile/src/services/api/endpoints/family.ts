import { emergencyContactRoutes, familyRoutes } from '@tendnest/shared';
import { reads } from '../reads';
import { writes } from '../writes';

export const useFamily = reads(familyRoutes.mine, {
  shows: ['family'],
  fresh: 'minutes',
  offline: true,
});
export const useSaveFamily = writes(familyRoutes.saveProfile, { changes: ['family'] });
export const useAddContact = writes(emergencyContactRoutes.add, { changes: ['family'] });
export const useEditContact = writes(emergencyContactRoutes.edit, { changes: ['family'] });
export const useRemoveContact = writes(emergencyContactRoutes.remove, { changes: ['family'] });
export const useAddDependant = writes(familyRoutes.addDependant, { changes: ['family'] });
export const useEditDependant = writes(familyRoutes.editDependant, { changes: ['family'] });
export const useRemoveDependant = writes(familyRoutes.removeDependant, { changes: ['family'] });
