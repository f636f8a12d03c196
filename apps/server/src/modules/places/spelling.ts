const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const SHORTEST_WITH_TYPO = 4;
const LONGEST_WITH_TYPO = 40;

/** The words of a text, without case, accents or punctuation. */
export function plainWords(text: string): string[] {
  const plain = text
    // Or "527½" would come apart as 5271 and 2.
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ßæœøđðþłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function plainName(text: string): string {
  return plainWords(text).join(' ');
}

/** What a text could have been before one letter was dropped, added, changed or swapped. */
export function oneSlipFrom(text: string): string[] {
  if (text.length < SHORTEST_WITH_TYPO || text.length > LONGEST_WITH_TYPO || /\d/.test(text)) {
    return [];
  }
  const meant = new Set<string>();
  for (let at = 0; at <= text.length; at += 1) {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    meant.add(head + tail.slice(1)).add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of `${ALPHABET} `) {
      meant.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  meant.delete(text);
  return [...meant];
}
