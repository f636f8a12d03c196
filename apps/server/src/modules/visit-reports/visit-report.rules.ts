import {
  countText,
  visitLines,
  visitTopics,
  visitTopicsFor,
  type CareType,
  type VisitChip,
} from '@tendnest/shared';
import type { VisitReport } from './visit-report.entity';

/** Each chip answers a topic of this type of care, and no topic is answered twice. */
export function chipsFit(chips: VisitChip[], careType: CareType): boolean {
  const answered = visitTopicsFor[careType].filter((topic) =>
    visitTopics[topic].chips.some((chip) => chips.includes(chip))
  );
  return answered.length === chips.length;
}

/** For a notice, which leaves out the note because that may name a child. */
export function summaryOf({
  chips,
  note,
  photos,
}: Pick<VisitReport, 'chips' | 'note' | 'photos'>): string {
  const rest = [note && 'a note', photos.length > 0 && countText(photos.length, 'photo')].filter(
    Boolean
  );
  return [
    ...visitLines(chips).map(({ topic, answer }) => `${topic}: ${answer.toLowerCase()}.`),
    ...(rest.length > 0 ? [`It comes with ${rest.join(' and ')}.`] : []),
  ].join(' ');
}
