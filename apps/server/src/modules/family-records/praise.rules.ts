import { FAMILY_TAGS, familyTagNames, type FamilyTag } from '@tendnest/shared';
import type { FamilyAnswer } from './family-answer.entity';

type Answer = Pick<FamilyAnswer, 'wouldReturn' | 'tags'>;

/**
 * The tags that most gave, or null unless most would come back. "Most" is two in three: with half,
 * a line that vanished could prove that all three new caregivers had said no.
 */
export function praiseIn(answers: Answer[]): FamilyTag[] | null {
  const most = (say: (answer: Answer) => boolean): boolean =>
    3 * answers.filter(say).length >= 2 * answers.length;
  if (!most(({ wouldReturn }) => wouldReturn)) return null;
  return FAMILY_TAGS.filter((tag) => most(({ tags }) => tags.includes(tag)));
}

export function lineOf(tags: FamilyTag[]): string {
  const said = tags.map((tag) => familyTagNames[tag].toLowerCase()).join(', ');
  return `Most caregivers would come back${said && `, and say: ${said}`}`;
}
