import type { ApplicationStatus } from '@tendnest/shared';
import type { Notice } from '#modules/notifications';
import { OTHER_JOBS } from '../lifecycle/job-notices';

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
      body: `The job is ${job}. See the times and your pay, then say yes or no.`,
    },
    applied: {
      kind: 'job_application',
      title: wasInvitation ? `${name} said yes` : `${name} applied`,
      body: `They can take ${job}. You can now book them.`,
    },
    declined: {
      kind: 'application_declined',
      title: wasInvitation ? 'An invitation was taken back' : 'Not this time',
      body: `${name} is not going ahead with you for ${job}. ${OTHER_JOBS}`,
    },
    withdrawn: {
      kind: 'application_withdrawn',
      title: wasInvitation ? `${name} said no` : `${name} withdrew`,
      body: `They can't take ${job}. You can invite someone else.`,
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
