import type { Position } from '@tendnest/shared';
import type { Cells } from './address-file';

const LONGEST_CELL = 100;
const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const NO_VALUE = /^(null|n\/a|#n\/a|nan|none|\\n)$/i;
const HAS_WORD = /[\p{L}\p{N}]/u;

export interface AddressRow extends Position {
  number: string;
  street: string;
  town: string;
  region: string;
  postcode: string;
}

function tidy(cell = ''): string {
  const text = cell
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\u00AD\u200B]/g, '')
    .trim()
    .normalize();
  return NO_VALUE.test(text) || !HAS_WORD.test(text) ? '' : text;
}

/** Many sources are in capitals throughout: "MAIN ST NW" becomes "Main St NW". */
function properName(cell: string | undefined): string {
  const name = tidy(cell);
  if (/\p{Ll}/u.test(name)) return name;
  return name.replace(/[\p{L}\p{N}]+(?:'S\b)?/gu, (word) =>
    /^([NS][EW]|US)$/.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase()
  );
}

/** Undoes a spreadsheet's "10117.0" and "10,117". */
function plainCode(cell: string | undefined): string {
  const text = tidy(cell).replace(/^(\d+)[.,]0{1,2}$/, '$1');
  return /^\d{1,2}[., ]\d{3}$/.test(text) ? text.replace(/\D/, '') : text;
}

function degrees(cell = ''): number {
  const text = cell.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return DECIMAL.test(text) ? Number(text) : NaN;
}

/** The address in a row, or why the row is skipped. */
export function readAddressRow(cells: Cells): AddressRow | string {
  if (typeof cells === 'string') return cells;
  const [lat, lng] = [degrees(cells.lat), degrees(cells.lon)];
  if (Number.isNaN(lat + lng) || (lat === 0 && lng === 0)) return 'no readable position';
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return 'position is not in degrees';
  const texts = {
    number: plainCode(cells.number),
    street: properName(cells.street),
    town: properName(cells.city),
    region: tidy(cells.region),
    postcode: plainCode(cells.postcode),
  };
  if (!texts.street) return 'no street';
  if (!texts.number) return 'no house number';
  if (Object.values(texts).some((text) => text.length > LONGEST_CELL)) {
    return `a cell is over ${LONGEST_CELL} characters`;
  }
  return { ...texts, lat, lng };
}
