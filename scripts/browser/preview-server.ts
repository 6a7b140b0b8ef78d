import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

export interface PreviewServer {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitForHtml(url: string): Promise<string> {
  for (let elapsedMs = 0; elapsedMs < START_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) {
      return response.text();
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${START_TIMEOUT_MS} ms`);
}

/** Requests the bundle once, so that the first page load does not wait for Metro. */
async function buildBundle(url: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForHtml(url))?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling failed with status ${response.status}: ${body}`);
  }
}

/** Serves the dev entry on a free port. If `PREVIEW_URL` is set, that running server is used instead. */
export async function startPreviewServer(mode: 'development' | 'production'): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => {} };
  }
  const port = await findFreePort();
  const modeArguments = mode === 'production' ? ['--no-dev', '--minify'] : [];
  const cliArguments = ['start', 'dev', '--web', '--offline', '--port', String(port), ...modeArguments];
  const child = spawn(process.execPath, ['node_modules/expo/bin/cli', ...cliArguments], {
    env: { ...process.env, NODE_ENV: mode, CI: '1', BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'ignore',
  });
  process.once('exit', () => child.kill());
  const url = `http://localhost:${port}`;
  await buildBundle(url);
  return { url, stop: () => child.kill() };
}
