import { supportRoutes } from '@tendnest/shared';
import { readsPages } from '../pages';
import { writes } from '../writes';

export const useSupportRequests = readsPages(supportRoutes.mine, { shows: ['support'] });
export const useWriteToSupport = writes(supportRoutes.write, { changes: ['support'] });
