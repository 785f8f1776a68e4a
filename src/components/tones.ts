/** The background class and foreground color of badges, notices and toasts. */
export const TONES = {
  primary: { backgroundClass: 'bg-primarySoft', color: 'primary' },
  success: { backgroundClass: 'bg-successSoft', color: 'success' },
  warning: { backgroundClass: 'bg-warningSoft', color: 'warning' },
  danger: { backgroundClass: 'bg-dangerSoft', color: 'danger' },
  neutral: { backgroundClass: 'bg-field', color: 'textMuted' },
  surface: { backgroundClass: 'bg-surface', color: 'textMuted' },
} as const;

export type Tone = keyof typeof TONES;
