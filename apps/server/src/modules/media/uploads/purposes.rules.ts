import type { MediaKind, UploadPurpose } from '@tendnest/shared';

export type Purpose = UploadPurpose | 'ad_image';

export interface PhotoSizes {
  fullPx: number;
  cardPx: number;
  /** `cover` crops the card to a square; `inside` keeps the whole picture. */
  cardFit: 'cover' | 'inside';
  cardBudgetKb: number;
}

interface PurposeRules {
  /** The first is what a refusal calls a file that it has not read. */
  kinds: readonly [MediaKind, ...MediaKind[]];
  expected: string;
  isPublic: boolean;
  sizes: PhotoSizes;
  /** What the audit log calls it, if each viewing by an operator is logged. */
  loggedAs?: string;
}

const A_PHOTO = 'a JPEG, PNG, WebP or HEIC photo';
const WHOLE: PhotoSizes = { fullPx: 1600, cardPx: 720, cardFit: 'inside', cardBudgetKb: 60 };
// A page of twenty cards has to load quickly on a weak connection.
const PORTRAIT: PhotoSizes = { fullPx: 1600, cardPx: 288, cardFit: 'cover', cardBudgetKb: 11 };
const SMALL_PRINT: PhotoSizes = { ...WHOLE, fullPx: 2400 };
const PAPERS: PurposeRules = {
  kinds: ['document', 'photo'],
  expected: `a PDF, or ${A_PHOTO}`,
  isPublic: false,
  sizes: SMALL_PRINT,
};

export const PURPOSES: Record<Purpose, PurposeRules> = {
  profile_photo: { kinds: ['photo'], expected: A_PHOTO, isPublic: true, sizes: PORTRAIT },
  intro_video: { kinds: ['video'], expected: 'an MP4 or MOV video', isPublic: true, sizes: WHOLE },
  evidence: PAPERS,
  id_document: { ...PAPERS, loggedAs: 'a photo ID' },
  selfie: {
    kinds: ['photo'],
    expected: A_PHOTO,
    isPublic: false,
    sizes: WHOLE,
    loggedAs: 'a selfie',
  },
  background_report: { ...PAPERS, loggedAs: 'a background report' },
  chat_image: { kinds: ['photo'], expected: A_PHOTO, isPublic: false, sizes: WHOLE },
  expense_photo: { kinds: ['photo'], expected: A_PHOTO, isPublic: false, sizes: SMALL_PRINT },
  visit_photo: { kinds: ['photo'], expected: A_PHOTO, isPublic: false, sizes: WHOLE },
  ad_image: { kinds: ['photo'], expected: A_PHOTO, isPublic: true, sizes: WHOLE },
};
