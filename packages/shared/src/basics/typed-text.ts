// Contact cards and web pages wrap what is copied from them in marks that show as nothing.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** Joiners, selectors and tags shape Persian and Indic words, and emoji. */
const SHAPES_LETTERS = /\p{Join_Control}|\p{Variation_Selector}|\p{Emoji_Component}/u;
const DIGIT = /\p{Nd}/u;
const PLAIN_MARKS: Record<string, string> = { '٫': '.', '،': ',', '。': '.' };

/** Unicode lays out each script's digits in order from zero. */
function valueOfDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let value = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - value - 1))) value += 1;
  return String(value % 10);
}

/** For an email, number, code or amount: what it looks like, in a plain keyboard's characters. */
export function plainCharacters(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/(?!\d)\p{Nd}/gu, valueOfDigit)
    .replace(/[‘’ʼ٬]/g, "'")
    .replace(/[٫،。]/g, (mark) => PLAIN_MARKS[mark] ?? mark);
}

/** For a name, whose own letters must stay as they are. */
export function withoutStrayMarks(text: string): string {
  return text.replace(INVISIBLE, (mark) => (SHAPES_LETTERS.test(mark) ? mark : ''));
}

/** U+2800 is Braille's empty cell. */
export function looksBlank(text: string): boolean {
  return !/[^\s\u2800\p{Default_Ignorable_Code_Point}]/u.test(text);
}
