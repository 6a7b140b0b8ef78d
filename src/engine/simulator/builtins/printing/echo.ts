import { hasOption, type Invocation } from '../../../invocation/invocation';
import { findLastOption } from '../../commands/support/option-values';
import type { ShellProcess } from '../../process/shell-process';
import { decodeEscapes } from './decode-escapes';

interface EchoSettings {
  words: readonly string[];
  shouldDecodeEscapes: boolean;
  shouldOmitNewline: boolean;
}

/** The `echo` of dash always decodes escapes, and its only option is a leading `-n`. */
function readDashSettings({ args }: Invocation): EchoSettings {
  const shouldOmitNewline = args[0] === '-n';
  return { words: args.slice(shouldOmitNewline ? 1 : 0), shouldDecodeEscapes: true, shouldOmitNewline };
}

function readBashSettings(invocation: Invocation): EchoSettings {
  return {
    words: invocation.operands,
    shouldDecodeEscapes: findLastOption(invocation, ['-e', '-E']) === '-e',
    shouldOmitNewline: hasOption(invocation, '-n'),
  };
}

export function runEcho(invocation: Invocation, shell: ShellProcess): number {
  const settings = shell.dialect === 'dash' ? readDashSettings(invocation) : readBashSettings(invocation);
  const source = settings.words.join(' ');
  const { text, isTerminated } = settings.shouldDecodeEscapes
    ? decodeEscapes(source, 'echo')
    : { text: source, isTerminated: false };
  shell.stdout.write(settings.shouldOmitNewline || isTerminated ? text : `${text}\n`);
  return 0;
}
