import type { LocationAccess } from '@/services';

export const locationAccessNames: Record<LocationAccess, string> = {
  precise: 'Allowed',
  approximate: 'Approximate only',
  denied: 'Not allowed',
};
