/**
 * Builds the release bundles for both platforms, compiles them with Hermes,
 * and fails if one is too large or holds anything meant for development.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { DEMO_ORGANIZATION } from './demo/demoOrganizations';
import { DEMO_PASSWORD } from './demo/logins';
import { PROJECT_DIRECTORY } from './stack/serverProcess';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release');
const MAX_BYTECODE_BYTES = 6_000_000;
const API_URL = 'https://tallywell.example';
const TEST_LOGIN_TEXTS = [DEMO_PASSWORD, DEMO_ORGANIZATION.emailDomain];
/** Matches the project's own modules that a release may hold. */
const RELEASE_MODULE_PATTERN = /^(src\/|index\.js$|app\.json$|global\.css$)/;

const HERMES_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function runTool(file: string, args: string[]): void {
  execFileSync(file, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, TALLYWELL_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform: string, bundlePath: string): void {
  runTool(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, Hermes does the minification.
    '--minify=false',
    `--assets-dest=${bundlePath}.assets`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

/** Compiles the bundle as the native builds do, and returns the size in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runTool(
    `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return statSync(bytecodePath).size;
}

function listProjectModules(bundlePath: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return (sources as string[])
    .filter(source => source.startsWith(PROJECT_DIRECTORY))
    .map(source => path.relative(PROJECT_DIRECTORY, source).replace(/\\/g, '/'))
    .filter(source => !source.startsWith('node_modules/'));
}

function listProblems(bundlePath: string, byteCount: number): string[] {
  const code = readFileSync(bundlePath, 'utf8');
  const modules = listProjectModules(bundlePath);
  const problems = [
    ...modules
      .filter(
        module =>
          !RELEASE_MODULE_PATTERN.test(module) || module.includes('.test.'),
      )
      .map(module => `holds the module ${module}`),
    ...TEST_LOGIN_TEXTS.filter(text => code.includes(text)).map(
      text => `holds the test login text "${text}"`,
    ),
  ];
  if (!modules.includes('index.js')) {
    problems.push('has a source map that does not list index.js');
  }
  if (!code.includes(API_URL)) {
    problems.push('does not hold the value of TALLYWELL_API_URL');
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(
      `exceeds the limit of ${MAX_BYTECODE_BYTES} bytes of bytecode`,
    );
  }
  return problems;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const byteCount = compileBundle(bundlePath);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  for (const problem of listProblems(bundlePath, byteCount)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
