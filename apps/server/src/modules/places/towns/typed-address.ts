import { plainName } from '../spelling';
import { isStreetType } from '../street-names';

/** What stands between two spaces. */
export interface Piece {
  text: string;
  plain: string;
  index: number;
  hasDigit: boolean;
  /** It begins the text, or follows a comma, dash, bracket or line break. */
  opensPart: boolean;
}

export function piecesOf(text: string): Piece[] {
  const pieces: Piece[] = [];
  let opensPart = true;
  for (const { 0: typed, index } of text.matchAll(/(?:[^\s,;()/]|\/(?=\d))+|[,;()/\n\r\t]/g)) {
    const plain = plainName(typed);
    if (plain) pieces.push({ text: typed, plain, index, hasDigit: /\d/.test(plain), opensPart });
    opensPart = plain === '' && typed !== '&';
  }
  return pieces;
}

export function keyOf(pieces: Piece[]): string {
  return pieces.map(({ plain }) => plain.replaceAll(' ', '')).join('');
}

/** What comes before a piece, as one line. */
export function streetBefore(text: string, piece: Piece | undefined): string {
  return text
    .slice(0, piece?.index)
    .replace(/[\s,;(/–-]+$/, '')
    .replace(/[\s,]*[\n\r\t]\s*/g, ', ');
}

/** "12 Pine Street", "12 Queen St W" and "Am Markt 3" are whole; "12 Pine" and "12 St" may go on. */
export function isWholeStreet(pieces: Piece[]): boolean {
  const afterNumber = pieces.slice(Number(pieces[0]?.hasDigit));
  return afterNumber
    .slice(1)
    .slice(-2)
    .some(({ plain, hasDigit }) => hasDigit || isStreetType(plain));
}
