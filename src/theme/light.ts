/** A `tint` is a background for its `foreground`; `solid` fills bars and rings, never text. */
const tones = {
  brand: { tint: '#FFEDD5', foreground: '#C2410C', solid: '#F97316' },
  green: { tint: '#DCFCE7', foreground: '#15803D', solid: '#16A34A' },
  blue: { tint: '#E0F2FE', foreground: '#0369A1', solid: '#0EA5E9' },
  violet: { tint: '#EDE9FE', foreground: '#6D28D9', solid: '#8B5CF6' },
  amber: { tint: '#FEF3C7', foreground: '#92400E', solid: '#F59E0B' },
  red: { tint: '#FEE2E2', foreground: '#B91C1C', solid: '#EF4444' },
  neutral: { tint: '#F1F5F9', foreground: '#475569', solid: '#94A3B8' },
};

const colors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  track: '#E9EEF5',
  border: '#E2E8F0',
  borderStrong: '#8492A6',
  divider: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#58677D',
  /** Fills and progress only: white on it is 2.8:1. */
  brand: '#F97316',
  brandBorder: '#FDBA74',
  brandSurface: '#FFF7ED',
  /** Brand-coloured text and icons. */
  accent: '#C2410C',
  /** Background of filled controls, under `onPrimary`. */
  primary: '#C2410C',
  onPrimary: '#FFFFFF',
  /** Background of destructive controls and count badges, under `onPrimary`. */
  danger: '#B91C1C',
  disabled: '#E2E8F0',
  paper: '#FFFCF5',
  paperBorder: '#FDE8C4',
  inverseSurface: '#1E293B',
  onInverseSurface: '#FFFFFF',
  backdrop: 'rgba(15, 23, 42, 0.55)',
};

type Gradient = readonly [string, string, ...string[]];

const gradients: Record<'home' | 'inner' | 'kumbara' | 'recite', Gradient> = {
  home: ['#C2410C', '#EA580C', '#F97316'],
  inner: ['#FFEBD9', '#E0F8FF'],
  kumbara: ['#4F46E5', '#9333EA'],
  recite: ['#0F0F23', '#1E1B4B'],
};

/** Values for the `boxShadow` style property. */
const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.07)',
  control: '0 1px 3px rgba(15, 23, 42, 0.14)',
  button: '0 4px 10px rgba(249, 115, 22, 0.3)',
  panel: '0 -4px 16px rgba(15, 23, 42, 0.08)',
  overlay: '0 8px 24px rgba(15, 23, 42, 0.22)',
};

export const lightScheme = { isDark: false, colors, tones, gradients, shadows };

export type ColorScheme = typeof lightScheme;
