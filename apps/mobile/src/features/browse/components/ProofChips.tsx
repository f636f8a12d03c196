import {
  CERTIFICATE_PROOFS,
  PERSONAL_PROOFS,
  proofNames,
  proofsForCare,
  ROLE_TAGS,
  type CareType,
  type Proof,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Chips, Column, Labelled } from '@/components';

const GROUPS: [label: string, proofs: readonly Proof[]][] = [
  ['Checks', PERSONAL_PROOFS],
  ['Verified experience with', ROLE_TAGS],
  ['Verified certificates', CERTIFICATE_PROOFS],
];

interface Props {
  careType: CareType | null;
  value: Proof[];
  onChange: (proven: Proof[]) => void;
}

export function ProofChips({ careType, ...chosen }: Props): ReactElement {
  const fitting = proofsForCare(careType);
  return (
    <Column>
      {GROUPS.map(([label, proofs]) => (
        <Labelled key={label} label={label}>
          <Chips<Proof>
            multiple
            label={label}
            options={proofs
              .filter((proof) => fitting.includes(proof))
              .map((value) => ({ value, label: proofNames[value] }))}
            {...chosen}
          />
        </Labelled>
      ))}
    </Column>
  );
}
