import type { Notice } from '#modules/notifications';

export type JobOutcome = 'filled' | 'reopened' | 'closed' | 'expired';

export const OTHER_JOBS = 'Look under Jobs for others near you.';

export function jobNotice(news: JobOutcome, jobTitle: string): Notice {
  const job = `“${jobTitle}”`;
  const words = {
    filled: {
      title: 'A job has been filled',
      body: `The family booked someone else for ${job}. ${OTHER_JOBS}`,
    },
    reopened: {
      title: 'A job is open again',
      body: `The family can still choose you for ${job}. Withdraw if you're no longer free.`,
    },
    closed: { title: 'A job has closed', body: `${job} is no longer open. ${OTHER_JOBS}` },
    expired: {
      title: 'A job has expired',
      body: `${job} reached its last start with nobody booked.`,
    },
  };
  return { kind: `job_${news}`, alertIfUnseen: news !== 'expired', ...words[news] };
}
