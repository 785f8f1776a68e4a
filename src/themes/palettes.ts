export const ACCENTS = ['blue', 'purple', 'green', 'red'] as const;
export const THEME_MODES = ['light', 'dark', 'system'] as const;

export type Accent = (typeof ACCENTS)[number];
export type ThemeMode = (typeof THEME_MODES)[number];
export type ColorScheme = Exclude<ThemeMode, 'system'>;

const NEUTRAL_COLORS = {
  light: {
    background: '#ECF2F5',
    surface: '#FFFFFF',
    field: '#EEF3F6',
    track: '#DFE8EE',
    text: '#14202B',
    textMuted: '#55636F',
    success: '#0A7548',
    successSoft: '#DDF6E8',
    warning: '#8A5200',
    warningSoft: '#FFEFD2',
    danger: '#C02637',
    dangerSoft: '#FFE5E7',
  },
  dark: {
    background: '#11171C',
    surface: '#1F272E',
    field: '#2A343D',
    track: '#35414B',
    text: '#F2F6F9',
    textMuted: '#A3B1BD',
    success: '#5FD9A0',
    successSoft: '#173A2B',
    warning: '#FFC670',
    warningSoft: '#41331A',
    danger: '#FF9AA2',
    dangerSoft: '#472127',
  },
};

interface AccentColors {
  primary: string;
  onPrimary: string;
  primarySoft: string;
}

type AccentPalette = AccentColors & { gradient: string[] };

const ACCENT_PALETTES: Record<Accent, Record<ColorScheme, AccentPalette>> = {
  blue: {
    light: {
      primary: '#0066CC',
      onPrimary: '#FFFFFF',
      primarySoft: '#E2F1FF',
      gradient: ['#B4EEEA', '#9AD8FF', '#DDF5F5'],
    },
    dark: {
      primary: '#5CB8FF',
      onPrimary: '#06213A',
      primarySoft: '#1B3850',
      gradient: ['#12666B', '#0F4F7A', '#131B22'],
    },
  },
  purple: {
    light: {
      primary: '#6B3FD4',
      onPrimary: '#FFFFFF',
      primarySoft: '#EEE7FF',
      gradient: ['#E3D4FF', '#C9C4FF', '#EFEAFB'],
    },
    dark: {
      primary: '#C0A6FF',
      onPrimary: '#24104F',
      primarySoft: '#332A55',
      gradient: ['#47307F', '#2F2F78', '#181826'],
    },
  },
  green: {
    light: {
      primary: '#0A7548',
      onPrimary: '#FFFFFF',
      primarySoft: '#DDF6E8',
      gradient: ['#D4F2B8', '#A5E8C8', '#E3F6EA'],
    },
    dark: {
      primary: '#5FD9A0',
      onPrimary: '#062A1A',
      primarySoft: '#173A2B',
      gradient: ['#2C5F27', '#0F5A48', '#131E1B'],
    },
  },
  red: {
    light: {
      primary: '#B92A4A',
      onPrimary: '#FFFFFF',
      primarySoft: '#FFE6EB',
      gradient: ['#FFDDBF', '#FFBFC6', '#FBECEA'],
    },
    dark: {
      primary: '#FF9DB0',
      onPrimary: '#430A18',
      primarySoft: '#472430',
      gradient: ['#7A3A22', '#70263C', '#1F171B'],
    },
  },
};

type Colors = typeof NEUTRAL_COLORS.light & AccentColors;
export type ColorToken = keyof Colors;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The four stops of the screen background, top to bottom. */
  gradient: string[];
}

export function createTheme(scheme: ColorScheme, accent: Accent): Theme {
  const { gradient, ...accentColors } = ACCENT_PALETTES[accent][scheme];
  const colors = { ...NEUTRAL_COLORS[scheme], ...accentColors };
  return { scheme, colors, gradient: [...gradient, colors.background] };
}

/** Gold, silver and bronze. */
export const MEDAL_COLORS = ['#EFB100', '#7F92A3', '#DD7F35'] as const;
export const SCRIM_COLOR = '#08101899';
export const FLOATING_SHADOW = '0 8px 24px rgba(8, 24, 40, 0.16)';

/** Appends an alpha channel (`opacity` from 0 to 1) to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
