import { STDERR, STDOUT } from '../../syntax/descriptors';
import type { HereDocument, Redirection } from '../../syntax/nodes';
import { isCombinedOutput, isOutputDuplication, NULL_DEVICE_PATH } from '../../syntax/redirection';
import { getUnquotedText, hasExpansion, isProcessSubstitution } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';

/** `/dev/shm` holds ordinary files. */
const DEVICE_PATH_PATTERN = /^\/dev\/(?!shm\/)/;
const KERNEL_PATH_PATTERN = /^\/(?:proc|sys)\//;
/** Bash opens a socket for `/dev/tcp/host/port`. */
const SOCKET_PATH_PATTERN = /^\/dev\/(?:tcp|udp)\/([^/]+)\//;
const DESTINATIONS_BY_TARGET = new Map([
  ['1', 'wherever its normal output is going at this point'],
  ['/dev/stdout', 'wherever its normal output is going at this point'],
  ['2', 'wherever its error messages go'],
  ['/dev/stderr', 'wherever its error messages go'],
  ['/dev/tty', 'the terminal'],
]);

function describeStream(redirection: Redirection, commandLabel: string): string {
  const { descriptor = STDOUT } = redirection;
  if (isCombinedOutput(redirection)) {
    return `the output and error messages of ${commandLabel}`;
  }
  if (descriptor === STDERR) {
    return `the error messages of ${commandLabel}`;
  }
  return descriptor === STDOUT
    ? `the output of ${commandLabel}`
    : `what ${commandLabel} writes to channel ${descriptor}`;
}

function describeSocket(path: string): string | undefined {
  const [, host] = SOCKET_PATH_PATTERN.exec(path) ?? [];
  return host && `a network connection to ${formatCode(host)}`;
}

function describeOutput(redirection: Redirection, path: string, commandLabel: string): string {
  const { operator, target } = redirection;
  const stream = describeStream(redirection, commandLabel);
  const file = formatCode(path);
  if (path === NULL_DEVICE_PATH) {
    return `Throws away ${stream}.`;
  }
  if (operator === '>&' && path === '-') {
    return `Closes the channel for ${stream}.`;
  }
  const isDescriptor = isOutputDuplication(redirection);
  if (isDescriptor || DEVICE_PATH_PATTERN.test(path)) {
    const fallback = isDescriptor ? `channel ${file}` : (describeSocket(path) ?? `the device ${file}`);
    return `Sends ${stream} to ${DESTINATIONS_BY_TARGET.get(path) ?? fallback}.`;
  }
  if (KERNEL_PATH_PATTERN.test(path)) {
    return `Sends ${stream} to ${file}, which is part of the running system, not a file on a disk.`;
  }
  if (isProcessSubstitution(target)) {
    return `Sends ${stream} to the inner command.`;
  }
  return operator.endsWith('>>')
    ? `Adds ${stream} to the end of the file ${file}, which is created if it is missing.`
    : `Empties or creates the file ${file}, then writes ${stream} into it.`;
}

function describeHereDocument(
  { body, isQuoted, isTerminated }: HereDocument,
  delimiter: string,
  commandLabel: string,
): string {
  const sentences = [`Feeds the lines that follow, up to ${delimiter}, to ${commandLabel} as its input.`];
  if (isQuoted) {
    sentences.push(`Nothing in them is expanded, because ${delimiter} is quoted.`);
  } else if (hasExpansion(body)) {
    sentences.push('Variables and inner commands in them are expanded first.');
  }
  if (!isTerminated) {
    sentences.push(`No line holds ${delimiter} alone, so a terminal would keep waiting for it.`);
  }
  return sentences.join(' ');
}

/** `commandLabel` is prose that names the redirected command; undefined if there is none, as in `> app.log`. */
export function describeRedirection(redirection: Redirection, commandLabel: string | undefined): string {
  const { operator, target, hereDocument, descriptor } = redirection;
  const path = getUnquotedText(target);
  const file = formatCode(path);
  if (commandLabel === undefined && (operator === '>' || operator === '>|')) {
    return `Empties or creates the file ${file}. There is no command, so nothing is written into it.`;
  }
  const command = commandLabel ?? 'the shell';
  if (hereDocument) {
    return describeHereDocument(hereDocument, file, command);
  }
  const input = descriptor ? `on channel ${descriptor}` : 'as its input';
  switch (operator) {
    case '<':
      if (path === NULL_DEVICE_PATH) {
        return `Gives ${command} nothing to read ${input}.`;
      }
      return isProcessSubstitution(target)
        ? `Feeds what the inner command prints to ${command} ${input}.`
        : `Feeds ${describeSocket(path) ?? `the contents of ${file}`} to ${command} ${input}.`;
    case '<<<':
      return `Feeds the text ${file} to ${command} ${input}.`;
    case '<&':
      return path === '-' ? `Closes an input channel of ${command}.` : `Feeds channel ${file} to ${command} ${input}.`;
    case '<>':
      return `Opens ${file} so that ${command} can both read and write it.`;
    default:
      return describeOutput(redirection, path, command);
  }
}
