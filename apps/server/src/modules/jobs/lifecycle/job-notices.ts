import type { Notice } from '#modules/notifications';

export type JobOutcome = 'filled' | 'reopened' | 'closed' | 'expired';

export function jobNotice(news: JobOutcome, jobTitle: string): Notice {
  const job = `“${jobTitle}”`;
  const words = {
    filled: { title: 'A job has been filled', body: `The family booked someone else for ${job}.` },
    reopened: {
      title: 'A job is open again',
      body: `The family can still choose you for ${job}. Withdraw if you're no longer free.`,
    },
    closed: { title: 'A job has closed', body: `${job} is no longer open.` },
    expired: {
      title: 'A job has expired',
      body: `${job} reached its last start with nobody booked.`,
    },
  };
  return { kind: `job_${news}`, alertIfUnseen: news !== 'expired', ...words[news] };
}
