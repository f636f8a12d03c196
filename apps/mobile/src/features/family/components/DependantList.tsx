import type { CareType, DependantDetails, DependantKind } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { CareTypeTile, ItemRow, RowGroup } from '@/components';
import { dependantsText } from '../dependantWords';
import { DependantSheet } from './DependantSheet';

const TILES: Record<DependantKind, CareType> = { child: 'babysitter', pet: 'pet', elder: 'elder' };

export function DependantList({ dependants }: { dependants: DependantDetails[] }): ReactElement {
  const [open, setOpen] = useState<{ dependant?: DependantDetails }>();
  return (
    <>
      <RowGroup>
        {dependants.map((dependant) => (
          <ItemRow
            key={dependant.id}
            leading={<CareTypeTile careType={TILES[dependant.kind]} size={36} />}
            title={dependant.name}
            subtitle={dependantsText([{ kind: dependant.kind, ageYears: dependant.ageYears }])}
            onPress={() => setOpen({ dependant })}
          />
        ))}
        <ItemRow
          icon="add"
          title="Add someone"
          subtitle="A child, a pet or an older adult"
          onPress={() => setOpen({})}
        />
      </RowGroup>
      {open && <DependantSheet {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
