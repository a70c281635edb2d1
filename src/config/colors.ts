/** The only module that holds colour values. */

export interface Tone {
  foreground: string;
  tint: string;
}

const lightTones = {
  primary: { foreground: '#005AB4', tint: '#E4EFFC' },
  danger: { foreground: '#C62828', tint: '#FDECEC' },
  success: { foreground: '#047857', tint: '#DCF5E9' },
  warning: { foreground: '#92500A', tint: '#FEF3C7' },
  portuguese: { foreground: '#1D4ED8', tint: '#DBEAFE' },
  math: { foreground: '#6D28D9', tint: '#EDE9FE' },
  science: { foreground: '#047857', tint: '#D1FAE5' },
  history: { foreground: '#A3480A', tint: '#FEF3C7' },
  geography: { foreground: '#0E7490', tint: '#CFFAFE' },
  art: { foreground: '#A21CAF', tint: '#FAE8FF' },
  other: { foreground: '#475569', tint: '#E2E8F0' },
};

export type ToneName = keyof typeof lightTones;

const darkTones: Record<ToneName, Tone> = {
  primary: { foreground: '#60A5FA', tint: '#14294A' },
  danger: { foreground: '#FCA5A5', tint: '#3A161C' },
  success: { foreground: '#6EE7B7', tint: '#0B3327' },
  warning: { foreground: '#FCD34D', tint: '#3A2A08' },
  portuguese: { foreground: '#93C5FD', tint: '#172B54' },
  math: { foreground: '#C4B5FD', tint: '#2A1E55' },
  science: { foreground: '#6EE7B7', tint: '#0B3327' },
  history: { foreground: '#FCD34D', tint: '#3A2A08' },
  geography: { foreground: '#67E8F9', tint: '#0B3440' },
  art: { foreground: '#F0ABFC', tint: '#3D1545' },
  other: { foreground: '#CBD5E1', tint: '#273349' },
};

/** Colours of the gradient card and the logo, the same in both themes. */
export const brandColors = {
  gradient: ['#1E3063', '#004A9A', '#1E54B8'] as const,
  text: '#FFFFFF',
  secondaryText: '#CFE0FA',
  track: 'rgba(255, 255, 255, 0.24)',
  watermark: 'rgba(255, 255, 255, 0.12)',
  accent: '#FBBF24',
  accentLight: '#FEF3C7',
  accentDeep: '#F59E0B',
  onAccent: '#5B3205',
  mapArea: 'rgba(30, 110, 210, 0.24)',
  photoBackdrop: '#000000',
};

export const lightColors = {
  background: '#F3F5FB',
  surface: '#FFFFFF',
  border: '#E3E8F2',
  controlBorder: '#7C8AA5',
  text: '#0F172A',
  secondaryText: '#566074',
  primary: lightTones.primary.foreground,
  onPrimary: '#FFFFFF',
  danger: lightTones.danger.foreground,
  dangerBorder: '#F1A9A9',
  success: lightTones.success.foreground,
  warning: lightTones.warning.foreground,
  track: '#E6EBF5',
  selectedSegment: '#FFFFFF',
  highlight: '#FDE68A',
  scrim: 'rgba(2, 6, 23, 0.5)',
  cardShadow: '0 1px 3px rgba(15, 23, 42, 0.06)',
  raisedShadow: '0 6px 16px rgba(15, 23, 42, 0.22)',
  tones: lightTones,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#020617',
  surface: '#131C31',
  border: '#26324A',
  controlBorder: '#7C8AA5',
  text: '#F8FAFC',
  secondaryText: '#9AA8BF',
  primary: darkTones.primary.foreground,
  onPrimary: '#04142B',
  danger: darkTones.danger.foreground,
  dangerBorder: '#7F3A42',
  success: darkTones.success.foreground,
  warning: darkTones.warning.foreground,
  track: '#1C2740',
  selectedSegment: '#283652',
  highlight: '#6B4E0A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  raisedShadow: '0 6px 16px rgba(0, 0, 0, 0.5)',
  tones: darkTones,
};
