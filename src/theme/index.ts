import { darkScheme } from './dark';
import { lightScheme } from './light';
import { radii, sizes, spacing } from './metrics';
import { typography } from './typography';

export * from './metrics';
export * from './typography';

/** Colours of content on the orange gradient, the same in both schemes. */
const header = {
  text: '#FFFFFF',
  circle: 'rgba(255, 176, 96, 0.26)',
  avatar: 'rgba(124, 30, 0, 0.2)',
  avatarBorder: 'rgba(255, 255, 255, 0.8)',
  control: 'rgba(60, 14, 0, 0.42)',
  selectedControl: '#FFFFFF',
  onSelectedControl: '#C2410C',
  progress: '#FDE68A',
};

/** Colours of the Recite screen, which is dark in both schemes. */
const recite = {
  text: '#FFFFFF',
  textSecondary: '#C7D2FE',
  textMuted: '#A5B4FC',
  control: '#2E2B55',
  waveform: '#A78BFA',
  waveformTrack: '#3A3856',
  record: '#EF4444',
  recordHalo: 'rgba(239, 68, 68, 0.14)',
  statusTint: '#451C30',
  statusText: '#FCA5A5',
};

const sharedTokens = { header, recite, spacing, radii, sizes, typography };

export const lightTheme = { ...lightScheme, ...sharedTokens };
export const darkTheme: Theme = { ...darkScheme, ...sharedTokens };

export type Theme = typeof lightTheme;
export type Tone = keyof Theme['tones'];

/** The tone of each kind of mark on a recited word. */
export const wordMarkTones = {
  missedWord: 'red',
  addedWord: 'violet',
  tajweed: 'amber',
  style: 'blue',
} as const satisfies Record<string, Tone>;

export type WordMarkType = keyof typeof wordMarkTones;

/** A colour for text or an icon: a text token, or a tone for its foreground. */
export type ForegroundColor =
  'text' | 'textSecondary' | 'textMuted' | 'accent' | 'onPrimary' | 'onInverseSurface' | Tone;

function isTone(color: ForegroundColor): color is Tone {
  return color in lightScheme.tones;
}

export function getForegroundColor(theme: Theme, color: ForegroundColor): string {
  return isTone(color) ? theme.tones[color].foreground : theme.colors[color];
}
