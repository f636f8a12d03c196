import type { ApplicationStatus } from '@tendnest/shared';
import type { Notice } from '#modules/notifications';

/** What the other side reads when `name` moves an application to `status`. */
export function noticeOf(
  status: Exclude<ApplicationStatus, 'accepted'>,
  wasInvitation: boolean,
  name: string,
  jobTitle: string
): Notice {
  const job = `“${jobTitle}”`;
  return {
    invited: {
      kind: 'job_invitation',
      title: `${name} invited you to a job`,
      body: `See the times and your pay for ${job}, then say yes or no.`,
    },
    applied: {
      kind: 'job_application',
      title: wasInvitation ? `${name} said yes` : `${name} applied`,
      body: `You can now book them for ${job}.`,
    },
    declined: {
      kind: 'application_declined',
      title: wasInvitation ? 'An invitation was taken back' : 'Not this time',
      body: `${name} is not going ahead with you for ${job}.`,
    },
    withdrawn: {
      kind: 'application_withdrawn',
      title: wasInvitation ? `${name} said no` : `${name} withdrew`,
      body: `They can't take ${job}.`,
    },
  }[status];
}

export function changedNotice(name: string, jobTitle: string): Notice {
  return {
    kind: 'job_changed',
    title: `${name} changed a job`,
    body: `“${jobTitle}” has new terms. Say whether you still want the job.`,
  };
}
