import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { quoteWord } from '@/engine/expansion/quote-word';
import { createDefaultEnvironment } from '@/engine/simulator/create-interactive-process';
import { USER_ID } from '@/engine/simulator/system-tree';
import type { RecordedStep } from '@test/conformance/conformance-case';
import { FIXTURE_USER_NAME } from '@test/conformance/test-shell';

import { HOME_DIRECTORY, resetHomeDirectory } from './recording-root';

const CASE_TIMEOUT_MS = 5000;
const MAX_FILE_BYTES = 4 * 1024 * 1024;
const RC_FILE_PATH = '/etc/recorder.bashrc';
/** The prompt is the last exit code between two control characters, which marks where the output of a step ends. */
const RC_FILE_CONTENT = String.raw`PS1='\036$?\037'; set +H; unset HISTFILE`;
const STEP_PATTERN = /([^\x1e]*)\x1e(\d+)\x1f/gy;

function formatShellCommand(rootDirectory: string): string {
  const environment = [...createDefaultEnvironment({ userName: FIXTURE_USER_NAME })].map((entry) => entry.join('='));
  const args = [
    ...['prlimit', `--fsize=${MAX_FILE_BYTES}`, `--cpu=${CASE_TIMEOUT_MS / 1000}`],
    ...['chroot', `--userspec=${USER_ID}:${USER_ID}`, `--groups=${USER_ID}`, rootDirectory],
    ...['/usr/bin/env', '--ignore-environment', `--chdir=${HOME_DIRECTORY}`, ...environment],
    ...['bash', '--noediting', '--rcfile', RC_FILE_PATH, '-i'],
  ];
  return `stty -opost -echo columns 80 rows 24 && exec ${args.map(quoteWord).join(' ')}`;
}

/**
 * Types `inputs` into a real interactive bash, which runs unprivileged inside `rootDirectory`. Returns fewer steps than
 * `inputs` if the shell exits or does not show a prompt before the timeout.
 */
export async function recordSteps(inputs: readonly string[], rootDirectory: string): Promise<RecordedStep[]> {
  resetHomeDirectory(rootDirectory);
  writeFileSync(join(rootDirectory, RC_FILE_PATH), RC_FILE_CONTENT);
  // script(1) supplies the pseudo-terminal. Killing it hangs up the shell.
  const terminal = spawn('script', ['--quiet', '--command', formatShellCommand(rootDirectory), '/dev/null'], {
    timeout: CASE_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let transcript = '';
  let promptCount = 0;
  terminal.stdout.setEncoding('utf8').on('data', (text: string) => {
    transcript += text;
    if (transcript.endsWith('\x1f')) {
      const input = inputs[promptCount];
      promptCount += 1;
      if (input === undefined) {
        terminal.kill('SIGKILL');
      } else {
        terminal.stdin.write(`${input}\n`);
      }
    }
  });
  await once(terminal, 'close');
  return [...transcript.matchAll(STEP_PATTERN)]
    .slice(1)
    .map(([, output = '', exitCode], index) => ({ input: inputs[index] ?? '', output, exitCode: Number(exitCode) }));
}
