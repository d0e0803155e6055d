import { CHROMIUM_REMEDY, provideChromium } from './support/chromium';
import { run } from './support/commands';
import { POSTGRES_REMEDY, providePostgres, startPostgres } from './support/postgres';
import { ensureWebBuild } from './support/webBuild';

async function databaseUrl() {
  if (process.env.TEST_DATABASE_URL) return process.env.TEST_DATABASE_URL;
  const programs = providePostgres();
  return programs && (await startPostgres(programs, ['fsync=off'])).url;
}

const env = { TEST_DATABASE_URL: await databaseUrl(), CHROMIUM_PATH: provideChromium() };

interface Suite {
  name: string;
  command: string;
  /** What to do, if the suite cannot run here. */
  remedy?: string;
}

const suites: Suite[] = [
  { name: 'rules', command: 'npx vitest run --project contract' },
  { name: 'pglite', command: 'npx vitest run --project pglite' },
  {
    name: 'postgres',
    command: 'npx vitest run --project postgres',
    remedy: env.TEST_DATABASE_URL ? undefined : POSTGRES_REMEDY,
  },
  { name: 'native', command: 'npm test -s -w apps/mobile' },
  {
    name: 'browser',
    command: 'npx playwright test',
    remedy: env.CHROMIUM_PATH ? undefined : CHROMIUM_REMEDY,
  },
];

const asked = process.argv.slice(2);
const chosen = suites.filter(({ name }) => asked.length === 0 || asked.includes(name));
if (chosen.length < asked.length) {
  console.error(`The suites are: ${suites.map(({ name }) => name).join(', ')}.`);
  process.exit(1);
}

const report: string[] = [];
for (const { name, command, remedy } of chosen) {
  if (remedy) {
    report.push(`${name}: NOT RUN. To run it, ${remedy}.`);
    if (process.env.CI) process.exitCode = 1;
    continue;
  }
  if (name === 'browser') await ensureWebBuild();
  const started = performance.now();
  const passed = run(command, env);
  report.push(
    `${name}: ${passed ? 'passed' : 'FAILED'} in ${Math.round((performance.now() - started) / 1000)} s`,
  );
  if (!passed) process.exitCode = 1;
}
console.log(['', ...report].join('\n'));
