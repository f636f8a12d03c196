import { z } from 'zod';
import { withFallback } from './fallback';

/** The languages that caregivers state and clients ask for, by ISO 639 code. */
export const languageNames = withFallback(
  {
    en: 'English',
    es: 'Spanish',
    fr: 'French',
    de: 'German',
    pt: 'Portuguese',
    it: 'Italian',
    zh: 'Mandarin',
    yue: 'Cantonese',
    hi: 'Hindi',
    ar: 'Arabic',
    bn: 'Bengali',
    nl: 'Dutch',
    el: 'Greek',
    ht: 'Haitian Creole',
    he: 'Hebrew',
    id: 'Indonesian',
    ja: 'Japanese',
    ko: 'Korean',
    fa: 'Persian',
    pl: 'Polish',
    pa: 'Punjabi',
    ro: 'Romanian',
    ru: 'Russian',
    sgn: 'Sign language',
    sw: 'Swahili',
    tl: 'Tagalog',
    tr: 'Turkish',
    uk: 'Ukrainian',
    ur: 'Urdu',
    vi: 'Vietnamese',
  },
  'another language'
);

export type SpokenLanguage = keyof typeof languageNames;
export const SPOKEN_LANGUAGES = Object.keys(languageNames) as SpokenLanguage[];
export const languageField = z.enum(SPOKEN_LANGUAGES, 'Choose a language from the list');
