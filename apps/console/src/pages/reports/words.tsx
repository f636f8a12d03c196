import type { ReportKind, ReportSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Pill } from '@/kit';

export const KIND_NAMES: Record<ReportKind, string> = {
  profile: 'Profile',
  photo: 'Photo',
  video: 'Video',
  job: 'Job',
  message: 'Message',
  review: 'Review',
  reply: 'Reply',
  session: 'Session',
};

const OUTCOMES = {
  open: <Pill tone="warning">Open</Pill>,
  removed: <Pill tone="error">Removed</Pill>,
  dismissed: <Pill tone="neutral">Dismissed</Pill>,
  restored: <Pill tone="success">Restored</Pill>,
};

export function Outcome({ status }: Pick<ReportSummary, 'status'>): ReactElement {
  return OUTCOMES[status];
}
