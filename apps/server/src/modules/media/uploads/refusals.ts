import { Refusal } from '#platform';

export function overLimit(message: string): Refusal {
  return new Refusal(413, 'over_limit', message);
}

export function unusableFile(message: string): Refusal {
  return new Refusal(415, 'unusable_file', message);
}

export function uploadsBusy(): Refusal {
  return Refusal.unavailable(
    'uploads_busy',
    "We're taking in a lot of files just now. Please try again in a few minutes."
  );
}
