import { execFileSync } from 'node:child_process';
import { screen } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { openJoinedChallenge } from '../../test/openChallenge';
import { createTheme } from './palettes';

// Other tests resolve no class names, and the browser preview resolves them as CSS. These tests
// compile the stylesheet as Metro does for a phone and run it through NativeWind's native runtime.
const stylesheet = execFileSync(
  process.execPath,
  [
    require.resolve('tailwindcss/lib/cli.js'),
    '--input',
    'global.css',
    '--no-autoprefixer',
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

const COMPILER_OPTIONS = {
  inlineRem: 16,
  ignorePropertyWarningRegex: ['^--tw-'],
};

test('classes resolve to native styles in the colors of the theme', async () => {
  setupAllComponents();
  registerCSS(stylesheet, COMPILER_OPTIONS);

  await openJoinedChallenge();

  const { colors } = createTheme('light', 'blue');
  expect(screen.getByRole('button', { name: 'Log entry' })).toHaveStyle({
    backgroundColor: colors.primary,
    minHeight: 52,
    borderRadius: 16,
  });
  expect(screen.getByText('Log entry')).toHaveStyle({
    color: colors.onPrimary,
    fontFamily: 'Rubik-Medium',
    fontSize: 17,
    lineHeight: 22,
  });
});

test('the app uses no class without a native style', () => {
  const { rules = {} } = cssToReactNativeRuntime(stylesheet, COMPILER_OPTIONS);

  // Tailwind also takes plain words in the source, such as "table", for classes.
  const unsupportedClasses = Object.entries(rules)
    .filter(([name, rule]) => name.includes('-') && rule.warnings?.length)
    .map(([name]) => name);
  expect(unsupportedClasses).toEqual([]);
});
