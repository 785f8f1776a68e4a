const COLOR_TOKENS = [
  'background',
  'surface',
  'field',
  'track',
  'text',
  'textMuted',
  'primary',
  'onPrimary',
  'primarySoft',
  'success',
  'successSoft',
  'warning',
  'warningSoft',
  'danger',
  'dangerSoft',
];

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 20,
  24, 28, 32, 36, 40, 48, 56, 64,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets each variable from the active palette.
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      ...Object.fromEntries(
        COLOR_TOKENS.map(token => [token, `var(--color-${token})`]),
      ),
    },
    spacing: Object.fromEntries(
      SPACING_STEPS.map(step => [step, `${step * 4}px`]),
    ),
    // Sizes in px belong to the text variants that stop at `LIMITED_FONT_SCALE`.
    fontSize: {
      display: ['34px', '40px'],
      title: ['28px', '34px'],
      titleSmall: ['22px', '28px'],
      heading: ['1.25rem', '1.625rem'],
      subheading: ['1.0625rem', '1.375rem'],
      body: ['1rem', '1.375rem'],
      // No line height: on iOS it shifts the text of a single-line input.
      input: ['1rem'],
      caption: ['0.875rem', '1.1875rem'],
      footnote: ['0.75rem', '1rem'],
      label: ['17px', '22px'],
      compact: ['14px', '18px'],
      micro: ['12px', '16px'],
    },
    fontFamily: {
      rubik: ['Rubik-Regular'],
      'rubik-medium': ['Rubik-Medium'],
      'rubik-semibold': ['Rubik-SemiBold'],
    },
    extend: {
      borderRadius: {
        tile: '12px',
        field: '14px',
        button: '16px',
        card: '20px',
        sheet: '28px',
      },
    },
  },
};
