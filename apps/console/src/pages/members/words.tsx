import { Pill } from '@/kit';

export const ROLE_NAMES = { newcomer: 'No role yet', client: 'Client', caregiver: 'Caregiver' };

export const STANDINGS = {
  active: <Pill tone="success">Active</Pill>,
  suspended: <Pill tone="error">Suspended</Pill>,
  deleted: <Pill tone="neutral">Deleted</Pill>,
};
