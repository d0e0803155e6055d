import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expoEnv, run } from './commands';

const BUILD = 'apps/mobile/dist';
const STAMP = join(BUILD, '.sources');
const NOT_SOURCE =
  /^(\..*|node_modules|dist|ios|android|testing|.*\.md|.*\.test\.tsx?|.*-env\.d\.ts)$/;

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : join(folder, entry.name),
    )
    .sort();
}

function hashOfSources(): string {
  const hash = createHash('sha256');
  for (const path of [
    'package-lock.json',
    'scripts/finishWebBuild.ts',
    ...filesIn('apps/mobile'),
    ...filesIn('packages/contract'),
  ]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Builds the app for the web, unless the build is of these very sources. */
export async function ensureWebBuild(): Promise<void> {
  const hash = hashOfSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  console.log('Building the app for the web. This takes a minute or two, once.');
  if (!run('npm run -s build:web -w apps/mobile', expoEnv))
    throw new Error('The web build failed.');
  await writeFile(STAMP, hash);
}
