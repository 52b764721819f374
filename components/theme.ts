import type { TextStyle } from 'react-native';

import type { AgeCategory } from '@/domain/strikes/strike-age';
import type { WarningEvent } from '@/domain/warnings/warning';

export const colors = {
  background: '#070B16',
  surface: '#111A2E',
  raised: '#1B2640',
  control: '#3A4868',
  panel: 'rgba(17, 26, 46, 0.94)',
  hairline: 'rgba(255, 255, 255, 0.09)',
  creditBacking: 'rgba(12, 19, 36, 0.88)',
  scrim: 'rgba(3, 5, 12, 0.66)',
  text: '#F2F5FB',
  textSecondary: '#C4CEE2',
  textMuted: '#9AA8C4',
  accent: '#5CD6FF',
  onAccent: '#04121C',
  switchOn: '#2BB4E6',
  bolt: '#FFD84D',
  boltHighlight: '#FFF3B8',
  onBolt: '#1A1204',
  approach: '#FFB020',
  rain: '#4D9FFF',
  wind: '#8FA3C8',
  thunderRing: '#DCE4F7',
  danger: '#FF8FB5',
  dangerSurface: '#3A0F26',
  severe: '#D6C4FF',
  white: '#FFFFFF',
} as const;

export type ColorName = keyof typeof colors;

export const strikeColors: Record<AgeCategory, string> = {
  flash: '#FFFFFF',
  fresh: '#FFD84D',
  recent: '#FF8A2B',
  old: '#B5482A',
};

/** The ends of the ramp from light to heavy rain. Cool, so that strikes stay visible on it. */
export const radarColors = { light: '#10357F', heavy: '#5FBDFF' } as const;

export const warningColors: Record<WarningEvent, { accent: string; surface: string; text: ColorName }> = {
  'Tornado Warning': { accent: '#FF4D8D', surface: colors.dangerSurface, text: 'danger' },
  'Severe Thunderstorm Warning': { accent: '#C3A6FF', surface: '#241A47', text: 'severe' },
};

export const mapColors = {
  water: '#050914',
  land: '#0C1324',
  minorLine: '#17223A',
  border: '#2A3A5E',
  label: '#7585A6',
} as const;

/** Adds an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

const fontFamilies = {
  display: 'SpaceGrotesk_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

export const typography = {
  hero: { fontFamily: fontFamilies.display, fontSize: 36, lineHeight: 40, letterSpacing: -0.5 },
  figure: { fontFamily: fontFamilies.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 32, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 28 },
  smallFigure: { fontFamily: fontFamilies.display, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  leadStrong: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 15 },
  footnoteStrong: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { control: 10, card: 16, panel: 22, sheet: 28, round: 999 } as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  button: 52,
  row: 52,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 32,
  iconStroke: 1.75,
  thumb: 26,
  minSlider: 100,
  maxSlider: 150,
  histogram: 164,
  compactHistogram: 120,
  /** A shorter backdrop is omitted. */
  minBackdrop: 120,
  toolbar: 64,
  boltButton: 74,
  /** Windows shorter than this use the compact layouts. */
  compactWindowHeight: 700,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const shadows = {
  panel: '0 8px 24px rgba(0, 0, 0, 0.45)',
  sheet: `0 -1px 0 ${colors.hairline}, 0 -8px 32px rgba(0, 0, 0, 0.5)`,
  accentGlow: `0 0 8px ${applyOpacity(colors.accent, 0.7)}`,
  pinGlow: `0 0 24px 14px ${applyOpacity(colors.accent, 0.4)}`,
  boltGlow: `0 0 36px 4px ${applyOpacity(colors.approach, 0.42)}`,
  thumb: '0 1px 3px rgba(0, 0, 0, 0.3)',
} as const;
