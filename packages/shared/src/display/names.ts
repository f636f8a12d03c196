/** The name that a deleted account is left with. */
export const FORMER_MEMBER = 'Former member';

export function isFormerMember({ displayName }: { displayName: string }): boolean {
  return displayName === FORMER_MEMBER;
}

const TITLE = /^(dr|prof|rev|mr|mrs|ms|mx|miss|sir|dame)\.?$/i;

/** A name's words without its titles. "Dr. Okafor" keeps hers, as a surname alone would be rude. */
export function wordsOfName(displayName: string): string[] {
  if (displayName === FORMER_MEMBER) return [displayName];
  const words = displayName.trim().split(/\s+/);
  const titles = words.findIndex((word) => !TITLE.test(word));
  const names = words.slice(Math.max(0, titles));
  return names.length > 1 ? names : [words.join(' ')];
}

export function firstNameOf({ displayName }: { displayName: string }): string {
  return wordsOfName(displayName)[0] ?? '';
}
