import { parseArgs } from 'node:util';
import { runFaults } from '../drills/support/faults';
import { buildServer } from './support/serverBuild';

const { values } = parseArgs({
  options: {
    kills: { type: 'string', default: '100' },
    restarts: { type: 'string', default: '10' },
  },
});

await buildServer();
console.table(await runFaults({ kills: Number(values.kills), restarts: Number(values.restarts) }));
