import {
  accountLineText,
  calendarDayOf,
  careTypeNames,
  centsToDecimal,
  dateText,
  minuteOfDayOf,
  sessionAccountSchema,
  timeRangeText,
  type MemberSide,
  type SettledInCents,
} from '@tendnest/shared';
import { stringify } from 'csv-stringify/sync';
import html from 'html-template-tag';
import type { WebPage } from '#platform';
import type { StatementLine } from './statement.views';

export interface Statement {
  name: string;
  role: MemberSide;
  readerZone: string;
  year: number;
  currency: string;
  madeAt: Date;
  lines: StatementLine[];
  sums: SettledInCents;
}

type Amounts = [field: keyof SettledInCents, title: string][];

const PARTS: Amounts = [
  ['care', 'Care'],
  ['expenses', 'Expenses'],
  ['tips', 'Tips'],
];

const LAYOUTS: Record<MemberSide, { title: string; person: string; amounts: Amounts }> = {
  client: { title: 'Care payments', person: 'Caregiver', amounts: [...PARTS, ['total', 'Paid']] },
  caregiver: {
    title: 'Earnings',
    person: 'Family',
    amounts: [...PARTS, ['fee', 'Fee'], ['caregiverAmount', 'Earned']],
  },
};

function detailsOf({ account }: StatementLine): string {
  const { lines } = sessionAccountSchema.encode(account);
  return lines.map((line) => accountLineText(line, String)).join('; ');
}

function clockTime(instant: Date, timeZone: string): string {
  const minute = minuteOfDayOf(instant, timeZone);
  return [Math.floor(minute / 60), minute % 60].map((n) => String(n).padStart(2, '0')).join(':');
}

/** One row for each session and none for the totals, so that a column can be summed. */
export function statementCsv({ role, currency, lines }: Statement): string {
  const { person, amounts } = LAYOUTS[role];
  const forClient = (cell: string): string[] => (role === 'client' ? [cell] : []);
  const titles = [
    ['Date', 'Start', 'End', person, ...forClient('Care for'), 'Kind of care'],
    amounts.map(([, title]) => title),
    ['Currency', 'Receipt', 'Details'],
  ];
  const rows = lines.map((line) => [
    calendarDayOf(line.startsAt, line.timeZone),
    clockTime(line.startsAt, line.timeZone),
    clockTime(line.endsAt, line.timeZone),
    line.personName,
    ...forClient(line.dependantNames.join(', ')),
    careTypeNames[line.careType],
    ...amounts.map(([field]) => centsToDecimal(line[field])),
    currency,
    // Bare, a spreadsheet would read "12345678E9" as a number.
    `#${line.number}`,
    detailsOf(line),
  ]);
  return stringify([titles.flat(), ...rows], { bom: true, escape_formulas: true });
}

export function statementPage(statement: Statement, write: (cents: number) => string): WebPage {
  const { name, role, readerZone, year, currency, madeAt, lines, sums } = statement;
  const { title, person, amounts } = LAYOUTS[role];
  const figures = (parts: SettledInCents[]): string[] =>
    amounts.map(([field, column]) => {
      const sign = field === 'fee' ? -1 : 1;
      const cents = parts.reduce((sum, part) => sum + sign * part[field], 0);
      return `<td class="amount" data-title="${column}">${write(cents)}</td>`;
    });
  const table = (heading: string, titles: string[], rows: string[]): string =>
    html`<h2>${heading}</h2>
      <section aria-label="${heading}" tabindex="0">
        <table>
          <thead>
            <tr>
              ${titles.map((each) => html`<th>${each}</th>`)}
              ${amounts.map(([, each]) => html`<th class="amount">${each}</th>`)}
            </tr>
          </thead>
          ${rows}
          <tr class="total">
            <th colspan="${String(titles.length)}">Total</th>
            ${figures([sums])}
          </tr>
        </table>
      </section>`;

  const people = [...new Map(lines.map((line) => [line.personId, line.personName]))].map(
    ([id, personName]) =>
      html`<tr>
        <td>${personName}</td>
        ${figures(lines.filter(({ personId }) => personId === id))}
      </tr>`
  );
  const sessions = lines.map((line) => {
    const { startsAt, endsAt, timeZone, dependantNames } = line;
    const forWhom = dependantNames.length > 0 ? ` for ${dependantNames.join(', ')}` : '';
    // The tag is slow over a year of rows, so it takes only the parts that members typed.
    const cells = [
      [dateText(startsAt, timeZone), timeRangeText(startsAt, endsAt, timeZone, readerZone)],
      [html`${line.personName}`, `Receipt ${line.number}`],
      [careTypeNames[line.careType] + html`${forWhom}`, detailsOf(line)],
    ].map(([main, detail]) => `<td>${main}<small>${detail}</small></td>`);
    return `<tr>${[...cells, ...figures([line])].join('')}</tr>`;
  });
  const tables =
    lines.length === 0
      ? html`<p>No care in ${String(year)} has been paid for.</p>`
      : table('Summary', [person], people) +
        table('Sessions', ['Date', person, 'Kind of care'], sessions);
  return {
    title: `${title} in ${year}`,
    wide: true,
    body: html`<p>
        For ${name}, as of ${dateText(madeAt, lines.at(-1)?.timeZone)}. Amounts are in ${currency},
        after refunds, and go by the day of the care.
      </p>
      <p class="screen-only">To print it or save a PDF, choose Print in your browser's menu.</p>
      $${tables}`,
  };
}
