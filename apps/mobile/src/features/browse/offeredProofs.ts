import { PROOFS, proofsForCare, type CareType, type Proof } from '@tendnest/shared';

/** What a family is likeliest to look for: identity, what suits its dependants, then the rest. */
export function offeredProofs(careType: CareType | null, suited: Proof[] = []): Proof[] {
  const fitting = proofsForCare(careType);
  const forDependants = PROOFS.filter((proof) => suited.includes(proof) && fitting.includes(proof));
  const rest = careType ? fitting : [];
  return [...new Set<Proof>(['identity', ...forDependants, 'background_report', ...rest])];
}
