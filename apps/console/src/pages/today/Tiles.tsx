import {
  numberText,
  overviewRoutes,
  WATCHLIST_COUNT_LIMIT,
  WATCHLISTS,
  type Watchlist,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Loaded, useRead } from '@/kit';
import { WATCHLIST_WORDS } from './words';

interface Props {
  chosen: Watchlist;
  onChoose(list: Watchlist): void;
}

export function Tiles({ chosen, onChoose }: Props): ReactElement {
  return (
    <Loaded query={useRead(overviewRoutes.counts)}>
      {(counts) => (
        <div className="tiles" role="group" aria-label="List to show">
          {WATCHLISTS.map((list) => {
            const { title, tone } = WATCHLIST_WORDS[list];
            const count = counts[list];
            return (
              <button
                key={list}
                type="button"
                className="card"
                aria-pressed={list === chosen}
                onClick={() => onChoose(list)}
              >
                <strong style={tone && count > 0 ? { color: `var(--${tone})` } : undefined}>
                  {numberText(count)}
                  {count === WATCHLIST_COUNT_LIMIT && '+'}
                </strong>
                <span className="secondary">{title}</span>
              </button>
            );
          })}
        </div>
      )}
    </Loaded>
  );
}
