const GAP = '[…]';
const WORD = /[\p{L}\p{M}]{2,}/gu;
/** A letter of a script that puts spaces between words. */
const LETTER = '[\\p{LC}\\p{N}]';
/** These turn up in names such as "Tom and Jerry" or "the cat", and identify nobody. */
const JOINING_WORDS = /^(and|the|of|my|our)$/i;

/** Blanks each phrase, and each word of each name, wherever it stands as a whole. */
export function redacted(text: string, names: string[], phrases: string[]): string {
  const words = names
    .flatMap((name) => name.match(WORD) ?? [])
    .filter((word) => !JOINING_WORDS.test(word));
  const patterns = [...phrases, ...words].map((each) =>
    each.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
  );
  if (patterns.length === 0) return text;
  return text.replace(new RegExp(`(?<!${LETTER})(${patterns.join('|')})(?!${LETTER})`, 'giu'), GAP);
}
