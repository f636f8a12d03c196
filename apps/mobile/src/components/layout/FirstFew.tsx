import { countText } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../controls/Button';

const SHOWN_AT_FIRST = 3;

/** The first rows of a list, with a button for the rest. `noun` names one row. */
export function FirstFew({
  noun,
  children,
}: {
  noun: string;
  children: ReactElement[];
}): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      {showsAll ? children : children.slice(0, SHOWN_AT_FIRST)}
      {children.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          compact
          icon={showsAll ? 'chevron-up' : 'chevron-down'}
          label={showsAll ? 'Show fewer' : `Show all ${countText(children.length, noun)}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}
