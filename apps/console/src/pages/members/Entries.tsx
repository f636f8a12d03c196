import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { dateText, timeText } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { Loaded, ShowMore } from '@/kit';

export const writtenText = (moment: string): string => `${dateText(moment)}, ${timeText(moment)}`;

interface Props<Entry> {
  list: UseInfiniteQueryResult<Entry[]>;
  none: string;
  children(entry: Entry): ReactNode;
}

/** A paged list of things too long for a table's rows. */
export function Entries<Entry extends { id: string }>(props: Props<Entry>): ReactElement {
  const { list, none, children } = props;
  return (
    <Loaded query={list}>
      {(entries) => (
        <div className="stack">
          {entries.length === 0 && <p className="secondary">{none}</p>}
          {entries.map((entry) => (
            <article key={entry.id} className="stack tight">
              {children(entry)}
            </article>
          ))}
          <ShowMore list={list} />
        </div>
      )}
    </Loaded>
  );
}
