const appConfig = require('../../tailwind.config');

const FONT_SCALE = 'var(--font-scale, 1)';
/** `LIMITED_FONT_SCALE` in src/components/Text.tsx, which applies to the px sizes. */
const LIMITED_FONT_SCALE = `min(${FONT_SCALE}, 1.3)`;

function scaleLength(length) {
  const scale = length.endsWith('px') ? LIMITED_FONT_SCALE : FONT_SCALE;
  return `calc(${length} * ${scale})`;
}

// As on a phone, the font scale multiplies font sizes and line heights, and no other length.
const fontSize = Object.fromEntries(
  Object.entries(appConfig.theme.fontSize).map(([name, lengths]) => [
    name,
    lengths.map(scaleLength),
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = { ...appConfig, theme: { ...appConfig.theme, fontSize } };
