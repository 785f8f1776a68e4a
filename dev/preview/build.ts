import { execFile } from 'node:child_process';
import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { loadConfig, runBuild } from 'metro';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const ENTRY_MODULE = 'dev/preview/index';

export function loadMetroConfig(): ReturnType<typeof loadConfig> {
  return loadConfig({ config: path.join(__dirname, 'metro.config.js') });
}

/** Compiles the Tailwind classes that the app uses to a CSS stylesheet. */
export async function buildStylesheet(outputDirectory: string): Promise<void> {
  const outputPath = path.join(outputDirectory, 'styles.css');
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '-c',
      require.resolve('./tailwind.config.js'),
      '-i',
      'global.css',
      '-o',
      outputPath,
    ],
    { cwd: PROJECT_ROOT, env: { ...process.env, NATIVEWIND_OS: 'web' } },
  );
}

/** Writes the HTML page, the fonts and the stylesheet. */
export async function buildPage(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await cp(path.join(PROJECT_ROOT, 'src/assets/fonts'), outputDirectory, {
    recursive: true,
  });
  await cp(
    path.join(__dirname, 'index.html'),
    path.join(outputDirectory, 'index.html'),
  );
  await buildStylesheet(outputDirectory);
}

/** Writes the page and a production bundle, for `startStaticPreview`. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const config = await loadMetroConfig();
  await Promise.all([
    buildPage(outputDirectory),
    runBuild(
      { ...config, reporter: { update: () => undefined } },
      {
        entry: `${ENTRY_MODULE}.ts`,
        platform: 'web',
        dev: false,
        minify: false,
        out: path.join(outputDirectory, 'app.js'),
      },
    ),
  ]);
}
