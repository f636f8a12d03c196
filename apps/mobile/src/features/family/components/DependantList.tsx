import {
  dependantKindForCare,
  dependantsText,
  type CareType,
  type DependantDetails,
  type DependantKind,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { CareTypeTile, ItemRow, Ornament, RowGroup } from '@/components';
import { DependantSheet } from './DependantSheet';

const TILES: Record<DependantKind, CareType> = { child: 'babysitter', pet: 'pet', elder: 'elder' };

const kindAndAge = ({ kind, ageYears, ageMonths }: DependantDetails): string =>
  dependantsText([{ kind, ageYears, ageMonths }]);

interface Props {
  dependants: DependantDetails[];
  /** The care that the family needs, which suggests who is added next. */
  careTypes: CareType[];
}

export function DependantList({ dependants, careTypes }: Props): ReactElement {
  const [open, setOpen] = useState<{ dependant?: DependantDetails }>();
  const kinds = careTypes.map((careType) => dependantKindForCare[careType]);
  const missing = kinds.find((wanted) => dependants.every(({ kind }) => kind !== wanted));
  return (
    <>
      <RowGroup>
        {dependants.map((dependant) => (
          <ItemRow
            key={dependant.id}
            leading={
              <Ornament>
                <CareTypeTile careType={TILES[dependant.kind]} size={36} />
              </Ornament>
            }
            title={dependant.name}
            subtitle={kindAndAge(dependant)}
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
      {open && (
        <DependantSheet {...open} kind={missing ?? kinds[0]} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}
