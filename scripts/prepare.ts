import { buildServer } from './support/serverBuild';
import { ensureWebBuild } from './support/webBuild';

await ensureWebBuild();
await buildServer();
