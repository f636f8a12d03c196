import { Refusal } from '#platform';

export function overLimit(message: string): Refusal {
  return new Refusal(413, 'over_limit', message);
}

export function unusableFile(message: string): Refusal {
  return new Refusal(415, 'unusable_file', message);
}
