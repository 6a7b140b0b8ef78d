import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
  if (executablePath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the browser executable.`);
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic', '--font-render-hinting=none'] });
}
