import { withFallback, type CareType } from '../basics';

const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  outline: '#E2E8F0',
  fieldOutline: '#64748B',
  text: '#0F172A',
  secondary: '#475569',
  caption: '#64748B',
  action: '#0F766E',
  onAction: '#FFFFFF',
  actionTint: '#F0FDFA',
  /** Behind a teal icon, where the tint would vanish into the page. */
  actionTile: '#D5F5EF',
  urgent: '#C2410C',
  urgentTint: '#FFF7ED',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  violet: '#6D28D9',
  violetTint: '#EDE9FE',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  star: '#D97706',
  heroFrom: '#0D4F52',
  heroTo: '#0F766E',
  /** Text and icons over the hero, a photo or the scrim: white in both schemes. */
  onHero: '#FFFFFF',
  onHeroSoft: '#CCFBF1',
  scrim: '#02061799',
  /** Behind a full-screen photo or a video. */
  stage: '#000000',
  shadow: '#0F172A0F',
};

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  ...light,
  page: '#0B1220',
  card: '#162033',
  outline: '#2A3850',
  fieldOutline: '#8494AB',
  text: '#F1F5F9',
  secondary: '#CBD5E1',
  caption: '#94A3B8',
  action: '#2DD4BF',
  onAction: '#042F2E',
  actionTint: '#113837',
  actionTile: '#113837',
  urgent: '#FDBA74',
  urgentTint: '#3D2212',
  success: '#86EFAC',
  successTint: '#12331F',
  warning: '#FCD34D',
  warningTint: '#3A2C0C',
  error: '#FCA5A5',
  errorTint: '#421A1D',
  info: '#93C5FD',
  infoTint: '#172B4F',
  violet: '#C4B5FD',
  violetTint: '#2E2257',
  neutral: '#CBD5E1',
  neutralTint: '#222F46',
  star: '#FBBF24',
  shadow: '#00000033',
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };

/** A colour that has a tint to stand on: `palette[tone]` over `palette[`${tone}Tint`]`. */
export type Tone =
  'action' | 'urgent' | 'success' | 'warning' | 'error' | 'info' | 'violet' | 'neutral';

export const careTypeTones: Record<CareType, Tone> = withFallback(
  {
    nanny: 'action',
    babysitter: 'info',
    pet: 'warning',
    elder: 'violet',
  },
  'neutral'
);
