import {
  distanceInMetres,
  isRoleTag,
  languageNames,
  proofNames,
  type CaregiverCard,
  type CareType,
  type Position,
  type Proof,
  type SearchFilters,
  type SpokenLanguage,
} from '@tendnest/shared';

export interface Seeker extends Position {
  careTypes: CareType[];
  languages: SpokenLanguage[];
  wantsNonSmoker: boolean;
  wantsCar: boolean;
  budgetPerHour: number | null;
  /** What suits its dependants. */
  suited: Proof[];
  /** As "Free Saturday evening", where a time was asked for. */
  freeThen: string | null;
}

export interface CardFacts extends Position {
  /** For every type of care that is offered. */
  rates: Partial<Record<CareType, number>>;
  proofs: Proof[];
  languages: SpokenLanguage[];
  nonSmoker: boolean;
  hasCar: boolean;
}

export type Match = Pick<CaregiverCard, 'distanceM' | 'reasons'>;

const CERTIFIED: Partial<Record<Proof, string>> = {
  child_cpr: 'Knows CPR',
  pet_first_aid: 'Knows pet first aid',
  nursing: 'Trained in care',
};

const peopleOf = (tag: Proof): string =>
  tag === 'school_age' ? 'schoolchildren' : proofNames[tag].toLowerCase();

/** The dearest of what the family needs, so that cheap pet sitting makes no nanny look affordable. */
function highestRate({ rates }: CardFacts, needed: CareType[]): number {
  const asked = needed.map((type) => rates[type]).filter((rate) => rate !== undefined);
  return Math.max(...(asked.length > 0 ? asked : Object.values(rates)));
}

export function matchOf(caregiver: CardFacts, family: Seeker, filters: SearchFilters): Match {
  const suited = caregiver.proofs.filter((proof) => family.suited.includes(proof));
  const tags = suited.filter(isRoleTag).slice(0, 2);
  const spoken = (filters.language ? [filters.language] : family.languages)
    .filter((language) => caregiver.languages.includes(language))
    .slice(0, 2);
  const rate = highestRate(caregiver, filters.careType ? [filters.careType] : family.careTypes);
  const reasons = [
    tags.length > 0 && `Verified with ${tags.map(peopleOf).join(' and ')}`,
    ...suited.map((proof) => CERTIFIED[proof]),
    spoken.length > 0 && `Speaks ${spoken.map((code) => languageNames[code]).join(' and ')}`,
    rate <= (family.budgetPerHour ?? 0) && 'Within budget',
    family.freeThen,
    caregiver.nonSmoker && (family.wantsNonSmoker || filters.nonSmoker) && 'Non-smoker',
    caregiver.hasCar && (family.wantsCar || filters.hasCar) && 'Has a car',
  ].filter((reason) => typeof reason === 'string');
  return { distanceM: Math.round(distanceInMetres(family, caregiver)), reasons };
}
