import clsx from 'clsx';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const WEIGHT_CLASSES = {
  regular: 'font-rubik',
  medium: 'font-rubik-medium',
  semibold: 'font-rubik-semibold',
};

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  surface: 'text-surface',
  white: 'text-white',
};

export type TextColor = keyof typeof COLOR_CLASSES;
type TextWeight = keyof typeof WEIGHT_CLASSES;

export const MAX_FONT_SCALE = 2;
/** The limit for text that is already large, or that sits inside a drawing. */
export const LIMITED_FONT_SCALE = 1.3;

interface Variant {
  sizeClass: string;
  weight?: TextWeight;
  color?: TextColor;
  maxScale?: number;
}

const VARIANTS = {
  display: {
    sizeClass: 'text-display',
    weight: 'semibold',
    maxScale: LIMITED_FONT_SCALE,
  },
  title: {
    sizeClass: 'text-title',
    weight: 'semibold',
    maxScale: LIMITED_FONT_SCALE,
  },
  titleSmall: {
    sizeClass: 'text-titleSmall',
    weight: 'semibold',
    maxScale: LIMITED_FONT_SCALE,
  },
  heading: { sizeClass: 'text-heading', weight: 'semibold' },
  subheading: { sizeClass: 'text-subheading', weight: 'medium' },
  body: { sizeClass: 'text-body' },
  caption: { sizeClass: 'text-caption', color: 'textMuted' },
  footnote: { sizeClass: 'text-footnote', color: 'textMuted' },
  label: {
    sizeClass: 'text-label',
    weight: 'medium',
    maxScale: LIMITED_FONT_SCALE,
  },
  compact: {
    sizeClass: 'text-compact',
    weight: 'medium',
    maxScale: LIMITED_FONT_SCALE,
  },
  micro: {
    sizeClass: 'text-micro',
    color: 'textMuted',
    maxScale: LIMITED_FONT_SCALE,
  },
} satisfies Record<string, Variant>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  weight?: TextWeight;
}

/** All text. `className` is for layout; size, weight and color come from the props. */
export function Text({
  variant = 'body',
  color,
  weight,
  className,
  ...props
}: TextProps): ReactElement {
  const defaults: Variant = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale ?? MAX_FONT_SCALE}
      className={clsx(
        defaults.sizeClass,
        WEIGHT_CLASSES[weight ?? defaults.weight ?? 'regular'],
        COLOR_CLASSES[color ?? defaults.color ?? 'text'],
        className,
      )}
      {...props}
    />
  );
}
