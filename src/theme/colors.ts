export const colors = {
  screen: '#000000',
  bar: '#0a0a0a',
  card: '#1a1a1a',
  band: '#252525',
  control: '#2a2a2a',
  border: '#2a2a2a',
  backdrop: '#000000b3',
  transparent: 'transparent',

  accent: '#ff6600',
  accentSurface: '#33190a',
  onAccent: '#000000',

  text: '#ffffff',
  secondary: '#9999aa',
  disabled: '#555566',

  success: '#22c55e',
  successSurface: '#0f2a19',
  warning: '#ffaa00',
  warningSurface: '#3a2a00',
  error: '#ff4444',
  errorSurface: '#2e0d0d',
} as const;

/** A foreground colour with a meaning. */
export type Tone =
  'text' | 'secondary' | 'disabled' | 'accent' | 'onAccent' | 'success' | 'warning' | 'error';
