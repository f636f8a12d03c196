import type { FullClaimReply, OwnCaregiverProfileReply } from '@tendnest/shared';
import type { Glyph } from '@/components';

export const PERSONAL_CHECKS = ['identity', 'background_report'] as const;
export type PersonalCheck = (typeof PERSONAL_CHECKS)[number];

interface CheckWords {
  icon: Glyph;
  title: string;
  /** What to do, until it has been sent. */
  todo: string;
  intro: string;
  facts: [Glyph, string][];
}

const PRIVATE: [Glyph, string] = [
  'lock-closed-outline',
  'Only our team sees what you send. Each viewing is logged, and we erase it once we have decided.',
];

export const checkWords: Record<PersonalCheck, CheckWords> = {
  identity: {
    icon: 'id-card-outline',
    title: 'Identity',
    todo: 'Verify your identity',
    intro: 'Families can search for caregivers whose identity we have checked.',
    facts: [
      ['camera-outline', 'You send a photo ID and a selfie.'],
      [
        'person-outline',
        'We match them to your name and photos, and check that you are 18 or over.',
      ],
      PRIVATE,
      [
        'images-outline',
        'If you change your cover photo, the badge waits until we have compared the new one.',
      ],
    ],
  },
  background_report: {
    icon: 'document-text-outline',
    title: 'Background report',
    todo: 'Add a background report',
    intro: 'Families can search for caregivers whose background report we have read.',
    facts: [
      [
        'document-outline',
        "You get the report yourself, from the police or a screening company. We don't run checks.",
      ],
      ['eye-outline', 'Families see who issued it and when, never what it says.'],
      PRIVATE,
      ['calendar-outline', 'The badge lasts one year from the date on the report.'],
    ],
  },
};

/** A check's own claim, after any new cover photo that holds its badge up. */
export function claimsBehind(
  check: PersonalCheck,
  { claims }: OwnCaregiverProfileReply
): FullClaimReply[] {
  const kinds = check === 'identity' ? ['cover_photo', check] : [check];
  return kinds.flatMap((wanted) => claims.filter(({ kind }) => kind === wanted));
}
