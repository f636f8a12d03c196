import { familyRoutes } from '@tendnest/shared';
import { reads, writes } from '../hooks';

export const useFamily = reads(familyRoutes.mine, { offline: true });
export const useSaveFamily = writes(familyRoutes.saveProfile);
export const useAddDependant = writes(familyRoutes.addDependant);
export const useEditDependant = writes(familyRoutes.editDependant);
export const useRemoveDependant = writes(familyRoutes.removeDependant);
