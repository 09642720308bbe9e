const brandColors = {
  brand: '#0C2747',
  brandRaised: '#173B66',
  brandLine: '#15355C',
  onBrand: '#FFFFFF',
  onBrandMuted: '#C3D6EC',
  brandAccent: '#7CDFFB',
  scrim: 'rgba(3, 9, 18, 0.66)',
  camera: '#000000',
};

export const LIGHT_COLORS = {
  ...brandColors,
  background: '#EEF3F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E1E9F2',
  border: '#CBD7E4',
  controlBorder: '#74879E',
  text: '#0B1B2E',
  muted: '#38495F',
  accent: '#034D68',
  accentSoft: '#D8EFF8',
  onAccent: '#FFFFFF',
  danger: '#8F1417',
  dangerSoft: '#FCE6E5',
  warning: '#663D00',
  warningSoft: '#FDEFCD',
  success: '#0A5229',
  successSoft: '#DBF3E3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...brandColors,
  background: '#081220',
  surface: '#0F1F34',
  surfaceRaised: '#182E4A',
  border: '#243C5A',
  controlBorder: '#5A7699',
  text: '#EAF2FB',
  muted: '#B2C4DA',
  accent: '#62D6F7',
  accentSoft: '#0C3247',
  onAccent: '#04202E',
  danger: '#FFABA5',
  dangerSoft: '#3F171C',
  warning: '#FBC95C',
  warningSoft: '#372A0C',
  success: '#7BE0A2',
  successSoft: '#0F3324',
};

export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'success';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'muted', background: 'surfaceRaised' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  success: { foreground: 'success', background: 'successSoft' },
};

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpaceName = keyof typeof SPACE;

export const RADIUS = { control: 6, sheet: 12 } as const;

export const SIZE = {
  target: 56,
  compactTarget: 48,
  row: 64,
  tile: 76,
  smallIcon: 16,
  icon: 22,
  largeIcon: 28,
  viewfinder: 168,
  chipWidth: 200,
  qrCode: 240,
  sidebarWidth: 248,
  halfRowWidth: 320,
  dialogWidth: 520,
  listPaneWidth: 420,
  formWidth: 720,
  pageWidth: 1320,
  deskBreakpoint: 1000,
  shortBreakpoint: 680,
  minKeyboardHeight: 120,
} as const;

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.semibold, fontSize: 40, lineHeight: 48 },
  quantity: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  detail: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  code: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 20 },
  overline: {
    fontFamily: FONTS.mono,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
