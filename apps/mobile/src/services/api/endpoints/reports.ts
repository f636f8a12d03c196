import { reportRoutes } from '@tendnest/shared';
import { writes } from '../writes';

export const useFileReport = writes(reportRoutes.file, { changes: ['support'] });
