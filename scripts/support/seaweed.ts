import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { findProgram, run } from './commands';

export const SEAWEED_REMEDY =
  'install SeaweedFS or micromamba, or set WEED_PATH to the `weed` program';

const PREFIX = join(homedir(), '.cache', 'marketplace', 'seaweedfs');

const findSeaweed = () =>
  [process.env.WEED_PATH, findProgram('weed'), join(PREFIX, 'bin', 'weed')].find(
    (path) => path && existsSync(path),
  );

/** SeaweedFS is the S3 server of the drills. */
export function provideSeaweed(): string | undefined {
  const install = () =>
    findProgram('micromamba') &&
    run('micromamba create -y -q -p "$PREFIX" -c conda-forge seaweedfs', { PREFIX });
  return findSeaweed() ?? (install() ? findSeaweed() : undefined);
}
