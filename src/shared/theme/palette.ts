export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

interface ToneColors {
  /** For graphics only. */
  fill: string;
  /** Has a contrast of at least 4.5:1 on `tint`, `surface` and `background`. */
  text: string;
  tint: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  isDark: boolean;
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F8FAFD',
  surface: '#FFFFFF',
  border: '#DADCE0',
  text: '#202124',
  secondaryText: '#5F6368',
  primary: {fill: '#1A73E8', text: '#1557B0', tint: '#E8F0FE'},
  success: {fill: '#34A853', text: '#137333', tint: '#E6F4EA'},
  warning: {fill: '#F9AB00', text: '#8A5300', tint: '#FEF7E0'},
  danger: {fill: '#EA4335', text: '#C5221F', tint: '#FCE8E6'},
  accent: {fill: '#8B5CF6', text: '#6D28D9', tint: '#F1EBFE'},
  neutral: {fill: '#80868B', text: '#5F6368', tint: '#EEF0F4'},
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  text: '#F8FAFC',
  secondaryText: '#A8B5C7',
  primary: {fill: '#38BDF8', text: '#7DD3FC', tint: '#173A55'},
  success: {fill: '#10B981', text: '#6EE7B7', tint: '#143F3F'},
  warning: {fill: '#F59E0B', text: '#FCD34D', tint: '#42351F'},
  danger: {fill: '#EF4444', text: '#FCA5A5', tint: '#42222E'},
  accent: {fill: '#8B5CF6', text: '#C4B5FD', tint: '#312C5A'},
  neutral: {fill: '#64748B', text: '#A8B5C7', tint: '#2B384D'},
};

/** The same in both palettes. `onSolid` is readable on every solid and on the hero gradient. */
export const BRAND = {
  onSolid: '#FFFFFF',
  solidBlue: '#1A73E8',
  solidDeepBlue: '#1557B0',
  solidRed: '#C5221F',
  solidGreen: '#137333',
  solidInk: '#202124',
  heroGradient: ['#1557B0', '#1A6FE0', '#0B7C9E'],
  heroOverlay: 'rgba(8, 40, 96, 0.35)',
  waveGradient: ['#1A73E8', '#12B5CB', '#34A853', '#FBBC04'],
  medalGradient: ['#FFE08A', '#F9AB00'],
  onMedal: '#5C3800',
} as const;
