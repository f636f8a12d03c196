import { reportRoutes } from '@tendnest/shared';
import { writes } from '../hooks';

export const useFileReport = writes(reportRoutes.file, { refreshes: [] });
