import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Refusal } from './errors';
import { sendRefusal } from './httpServer';

const root = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));

/** Files here carry a hash of their content in their name. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

/** Serves the app's web build, and its one page for every address that the app itself reads. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const built = existsSync(join(root, 'index.html'));
  if (built) {
    await app.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const hashed = HASHED.test(path.slice(root.length));
        response.setHeader(
          'cache-control',
          hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isPage =
      built && ['GET', 'HEAD'].includes(method) && !/^\/(api|_expo|assets)(\/|$)/.test(url);
    return isPage ? reply.sendFile('index.html') : sendRefusal(reply, new Refusal('not_found'));
  });
}
