import { plainCharacters, spellingsOf, splitFlat } from '@tendnest/shared';
import { plainWords } from '#modules/places';

export interface AccountDetails {
  displayName: string;
  street: string | null;
  dependants: string[];
  bankEnding: string | null;
  referees: string[];
  /** Those with whom a caregiver has a chat. */
  families: string[];
  /** A caregiver's. */
  town: string | null;
  isVerified: boolean | null;
}

export interface Question {
  text: string;
  /** The words with which a right answer begins. */
  answers: string[][];
}

function question(
  text: string,
  answers: (string | null)[],
  words = Infinity
): Question | undefined {
  const known = answers
    .map((answer) => plainWords(plainCharacters(answer ?? '')).slice(0, words))
    .filter((answer) => answer.length > 0);
  return known.length > 0 ? { text, answers: known } : undefined;
}

function privateQuestion(details: AccountDetails): Question | undefined {
  const [door = null] = splitFlat(details.street ?? '').door.match(/^[\s\d,]*[^,]+/) ?? [];
  return (
    question('What is the street and number of your home?', [door]) ??
    question(
      'What is the first name of a child, pet or relative whom you added?',
      details.dependants,
      1
    ) ??
    question('What are the last four digits of your payout account?', [details.bankEnding]) ??
    question('What is the full name of a reference whom you gave us?', details.referees) ??
    question('What is the full name of a client in your chats?', details.families)
  );
}

/**
 * What to ask of someone who says that an account is theirs. Other members can see a name and town,
 * so those serve only where there is no better proof, and no badge to borrow.
 */
export function questionFor(details: AccountDetails, canText: boolean): Question | undefined {
  const { displayName, town, isVerified } = details;
  const better = privateQuestion(details);
  if (better || canText || isVerified) return better;
  return town
    ? question('What are the full name and then the town on your profile?', [
        `${displayName} ${plainWords(town).slice(0, 2).join(' ')}`,
      ])
    : question('What is the full name on the account?', [displayName]);
}

export function isAnswer({ answers }: Question, typed: string): boolean {
  const given = plainWords(splitFlat(plainCharacters(typed)).door);
  return answers.some((words) =>
    words.every((word, at) => spellingsOf(word).includes(given[at] ?? ''))
  );
}
