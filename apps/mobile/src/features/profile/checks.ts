import {
  careTypeNames,
  claimKindNames,
  claimLabelsText,
  claimPeriodText,
  dateText,
  firstNameOf,
  type CaregiverProfileReply,
  type ShownClaim,
} from '@tendnest/shared';
import type { Glyph } from '@/components';

/** One thing on a profile that we have checked, or have been asked to. */
export interface Check {
  id: string;
  icon: Glyph;
  title: string;
  summary: string;
  /** In the caregiver's own words. */
  details?: string;
  /** Null while it is pending. */
  checkedOn: string | null;
  how: string;
}

function howChecked({ kind, checkedBy }: ShownClaim, name: string): string {
  if (checkedBy === 'referee') {
    return `A reference that ${name} gave us confirmed the role and its dates.`;
  }
  const isKnown = checkedBy === 'document' && kind in claimKindNames;
  if (!isKnown) return 'Update the app to see how we checked it.';
  return kind === 'experience'
    ? `We read a document that shows ${name}'s name, this role and its dates.`
    : `We read the certificate. It shows ${name}'s name and matches these details.`;
}

function claimCheck(claim: ShownClaim, name: string): Check {
  const { id, title, careType, certificateType, issuer, details, checkedOn } = claim;
  const labels = certificateType === 'other' ? '' : claimLabelsText(claim);
  const kind = labels === title ? '' : labels || (careType && careTypeNames[careType]);
  return {
    id,
    icon: careType ? 'shield-checkmark-outline' : 'ribbon-outline',
    title,
    summary: [kind, claimPeriodText(claim)].filter(Boolean).join('\n'),
    details: issuer ? `Issued by ${issuer}` : details,
    checkedOn,
    how: howChecked(claim, name),
  };
}

/** The person, then the roles, then the certificates. What is pending comes last. */
export function checksOf(profile: CaregiverProfileReply): Check[] {
  const { identity, backgroundReport: report, claims } = profile;
  const name = firstNameOf(profile);
  const checks: Check[] = [];
  if (identity) {
    checks.push({
      id: 'identity',
      icon: 'id-card-outline',
      title: 'Identity',
      summary: 'Matched to a photo ID',
      checkedOn: identity.checkedOn,
      how: `We compared a photo ID and a selfie with the name and photos on this profile, and saw that ${name} is 18 or over.`,
    });
  }
  if (report) {
    checks.push({
      id: 'report',
      icon: 'document-text-outline',
      title: 'Background report',
      summary: `${report.issuer} · ${dateText(report.issuedOn)}`,
      checkedOn: report.checkedOn,
      how: `${name} obtained this report. We read it, and did not run it. The badge lapses on ${dateText(report.lapsesOn)}.`,
    });
  }
  const rank = ({ checkedOn, kind }: ShownClaim): number =>
    (checkedOn ? 0 : 2) + (kind === 'experience' ? 0 : 1);
  const ordered = [...claims].sort((a, b) => rank(a) - rank(b));
  return [...checks, ...ordered.map((claim) => claimCheck(claim, name))];
}
