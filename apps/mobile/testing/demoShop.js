import { AxiosError } from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { http } from '@/lib/api/http';

// The presets replace `fetch` and `XMLHttpRequest` with mocks.
const sendTo = (origin) => async (config) => {
  const url = http.getUri({ ...config, baseURL: `${origin}/api` });
  const headers = config.headers.toJSON(true);
  const sent = request(url, { method: config.method, headers }).end(config.data);
  const [answer] = await once(sent, 'response');
  const { statusCode: status, statusMessage: statusText } = answer;
  const response = { config, status, statusText, headers: {}, data: await text(answer) };
  if (status < 400) return response;
  throw new AxiosError(statusText, undefined, config, sent, response);
};

/** Starts the real server with the demo shop, and sends the app's calls there. */
export async function startDemoShop() {
  const server = fork(require.resolve('../../../e2e/tour/serveDemoShop.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(server, 'exit');
  const [ready] = await Promise.race([once(server, 'message'), exited]);
  if (server.exitCode !== null) throw new Error('The demo shop did not start.');
  const { origin, visits } = ready;
  http.defaults.adapter = sendTo(origin);

  async function stop() {
    server.disconnect();
    await exited;
  }
  return { visits, stop };
}
