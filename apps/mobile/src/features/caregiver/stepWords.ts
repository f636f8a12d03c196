import { PROFILE_PHOTO_LIMIT, type ProfileStep } from '@tendnest/shared';
import type { Glyph } from '@/components';

interface StepWords {
  icon: Glyph;
  title: string;
  /** What to do, while the step is missing. */
  todo: string;
  intro: string;
}

export const stepWords: Record<ProfileStep, StepWords> = {
  about: {
    icon: 'person-outline',
    title: 'About you',
    todo: 'Write a headline and bio',
    intro: 'Write as you would speak to a family at the door.',
  },
  offer: {
    icon: 'heart-outline',
    title: 'Care and rate',
    todo: 'Set your care types and rate',
    intro: 'Families search by these, and they decide which jobs you see.',
  },
  area: {
    icon: 'location-outline',
    title: 'Your area',
    todo: 'Say where you work',
    intro: 'Families see only your town and a rough distance, never your address.',
  },
  photos: {
    icon: 'images-outline',
    title: 'Photos',
    todo: 'Add a photo',
    intro: `You need one to be found, and can add up to ${PROFILE_PHOTO_LIMIT}. The first is your cover, so show your face in it.`,
  },
  video: {
    icon: 'videocam-outline',
    title: 'Video introduction',
    todo: 'Add a video introduction',
    intro: 'Let families meet you before they write. Half a minute is plenty.',
  },
  experience: {
    icon: 'briefcase-outline',
    title: 'Experience',
    todo: 'Add your experience',
    intro: 'We check each role with a reference or a document. One verified role earns your badge.',
  },
  certification: {
    icon: 'ribbon-outline',
    title: 'Certifications',
    todo: 'Add a certification',
    intro: 'We check each certificate. Families see its name and dates, never the file.',
  },
};
