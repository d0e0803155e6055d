import { CHROMIUM_REMEDY, provideChromium } from './support/chromium';
import { run } from './support/commands';
import { POSTGRES_REMEDY, providePostgres, startPostgres } from './support/postgres';
import { provideSeaweed, SEAWEED_REMEDY } from './support/seaweed';
import { ensureWebBuild } from './support/webBuild';

/** Finds or installs one thing and puts it in the environment, or answers what the reader can do. */
type Need = () => Promise<string | void>;

function need(
  variable: string,
  provide: () => Promise<string | undefined> | string | undefined,
  remedy: string,
): Need {
  return async () => {
    const found = process.env[variable] ?? (await provide());
    if (!found) return remedy;
    process.env[variable] = found;
  };
}

async function startDatabase() {
  const programs = providePostgres();
  return programs && (await startPostgres(programs, ['fsync=off'])).url;
}

const database = need('TEST_DATABASE_URL', startDatabase, POSTGRES_REMEDY);
const postgresPrograms = need('PG_BIN', providePostgres, POSTGRES_REMEDY);
const chromium = need('CHROMIUM_PATH', provideChromium, CHROMIUM_REMEDY);
const seaweed = need('WEED_PATH', provideSeaweed, SEAWEED_REMEDY);

const suites: Record<string, { command: string; needs: Need[] }> = {
  rules: { command: 'npx vitest run --project contract', needs: [] },
  pglite: { command: 'npx vitest run --project pglite', needs: [] },
  postgres: { command: 'npx vitest run --project postgres', needs: [database] },
  native: { command: 'npm test -s -w apps/mobile', needs: [] },
  browser: { command: 'npx playwright test', needs: [chromium, ensureWebBuild] },
  drills: {
    command: 'npx vitest run --project drills',
    needs: [database, postgresPrograms, seaweed, ensureWebBuild],
  },
};

const asked = process.argv.slice(2);
if (asked.some((name) => !(name in suites))) {
  console.error(`The suites are: ${Object.keys(suites).join(', ')}.`);
  process.exit(1);
}

const report: string[] = [];
for (const [name, { command, needs }] of Object.entries(suites)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  let remedy: string | void = undefined;
  for (const meet of needs) remedy ??= await meet();
  if (remedy) {
    report.push(`${name}: NOT RUN. To run it, ${remedy}.`);
    if (process.env.CI) process.exitCode = 1;
    continue;
  }
  const started = performance.now();
  const passed = run(command);
  report.push(
    `${name}: ${passed ? 'passed' : 'FAILED'} in ${Math.round((performance.now() - started) / 1000)} s`,
  );
  if (!passed) process.exitCode = 1;
}
console.log(['', ...report].join('\n'));
