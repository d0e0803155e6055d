import type { Command } from 'commander';
import { openProduction } from '../installation';
import { listen } from '../listen';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('Serve the real shop. Any number of processes may share one PostgreSQL database')
    .action(async () => {
      const app = await openProduction();
      app.context.log.info({ address: await listen(app) }, 'Listening');
    });
}
