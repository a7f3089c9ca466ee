import type { IncidentService } from '@torenwacht/common/incident';

export type GradientColors = readonly [string, string];

/** Colours that are the same in both themes. */
const fixedColors = {
  accent: '#FFB800',
  accentGlow: '#FFB8001A',
  onAccent: '#0F172A',
  urgent: '#DC2626',
  urgentBorder: '#EF444480',
  live: '#10B981',
  white: '#FFFFFF',
  backdrop: '#020617B3',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  divider: '#F1F5F9',
  controlTrack: '#CBD5E1',
  marker: '#94A3B8',
  textPrimary: '#0F172A',
  textBody: '#334155',
  textSecondary: '#5E6E85',
  accentText: '#B45309',
  accentTint: '#FFFBEB',
  accentBorder: '#FDE68A',
  highlight: '#FDE68A',
  surfaceStrong: '#0F172A',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#020617',
  surface: '#0F172A',
  surfaceMuted: '#1E293B',
  border: '#273449',
  divider: '#1E293B',
  controlTrack: '#475569',
  marker: '#64748B',
  textPrimary: '#F8FAFC',
  textBody: '#CBD5E1',
  textSecondary: '#94A3B8',
  accentText: '#FFB800',
  accentTint: '#2A2109',
  accentBorder: '#5C4608',
  highlight: '#5C4608',
  surfaceStrong: '#334155',
};

/** A background with the text colour that is legible on it. */
export interface Tint {
  background: string;
  text: string;
}

const urgentTint: Tint = {
  background: fixedColors.urgent,
  text: fixedColors.white,
};

const lightTints = {
  red: { background: '#FEE2E2', text: '#991B1B' },
  amber: { background: '#FEF3C7', text: '#92400E' },
  green: { background: '#DCFCE7', text: '#166534' },
  blue: { background: '#DBEAFE', text: '#1E40AF' },
  neutral: { background: '#F1F5F9', text: '#334155' },
  inverse: { background: '#0F172A', text: '#FFFFFF' },
  urgent: urgentTint,
};

export type TintName = keyof typeof lightTints;

const darkTints: Record<TintName, Tint> = {
  red: { background: '#450A0A', text: '#FCA5A5' },
  amber: { background: '#422006', text: '#FCD34D' },
  green: { background: '#052E16', text: '#86EFAC' },
  blue: { background: '#172554', text: '#93C5FD' },
  neutral: { background: '#1E293B', text: '#CBD5E1' },
  inverse: { background: '#F8FAFC', text: '#0F172A' },
  urgent: urgentTint,
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  tints: Record<TintName, Tint>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: lightTints,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: darkTints,
};

interface ServiceColors {
  tint: TintName;
  gradient: GradientColors;
  /** Darker stops that keep a contrast of 4.5:1 under white text. */
  textGradient: GradientColors;
}

export const SERVICE_COLORS: Record<IncidentService, ServiceColors> = {
  fire: {
    tint: 'red',
    gradient: ['#F43F5E', '#B91C1C'],
    textGradient: ['#E11D48', '#991B1B'],
  },
  ambulance: {
    tint: 'green',
    gradient: ['#10B981', '#047857'],
    textGradient: ['#04855E', '#065F46'],
  },
  police: {
    tint: 'blue',
    gradient: ['#3B82F6', '#1E40AF'],
    textGradient: ['#2563EB', '#1E3A8A'],
  },
  unknown: {
    tint: 'neutral',
    gradient: ['#94A3B8', '#475569'],
    textGradient: ['#64748B', '#334155'],
  },
};

export const shadows = {
  card: '0 1px 3px #0F172A0F',
  control: '0 1px 3px #0F172A4D',
  floating: '0 6px 18px #0F172A33',
  urgentGlow: '0 0 16px #EF44444D',
};
