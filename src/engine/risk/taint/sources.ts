import { getArgumentSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { readsShellCodeFromInput, SHELL_NAMES } from '../../invocation/standard-input';
import type { ParameterPart } from '../../syntax/nodes';
import { formatCode } from '../../text/prose';
import { describeHost, listAddresses } from '../paths/network-address';
import { getFileTaint } from './file-taints';
import { type InvocationInputs, mergeTaintPair, mergeTaints, NO_TAINT, type Taint } from './taint';

export const HTTP_CLIENT_NAMES: ReadonlySet<string> = new Set(
  'curl wget wget2 fetch http https xh aria2c lwp-request irm iwr Invoke-RestMethod Invoke-WebRequest'.split(' '),
);
export const SOCKET_CLIENT_NAMES: ReadonlySet<string> = new Set(['nc', 'ncat', 'socat', 'telnet']);
const DNS_CLIENT_NAMES = new Set(['dig', 'nslookup']);

/** Commands whose output, or output file, holds the content of the files that they name. */
const FILE_READER_NAMES = new Set(
  'cat tac head tail grep sed awk jq cut sort strings base64 base32 xxd od hexdump tar zip 7z gzip gunzip zcat bzip2 xz zstd gpg dd cp mv install'.split(
    ' ',
  ),
);
/** Commands whose output does not reveal their input. */
const DIGEST_NAMES = new Set('wc cksum md5 md5sum shasum sha1sum sha256sum sha384sum sha512sum b2sum'.split(' '));

const ANY_ARGUMENTS_PATTERN = /^/;
const DECODE_OPTION_PATTERN = /(?:^| )(?:-i?[dD]i?|--d[ecod]*)(?: |$)/;
const NUMERIC_ESCAPES_PATTERN = /(?:\\(?:x[\da-f]{2}|u[\da-f]{4}|[0-7]{2,4})){2}/i;
/** Maps a command name to the arguments, joined by spaces, with which it decodes text. */
const DECODER_PATTERNS = new Map([
  ...['base64', 'base32', 'basenc', 'openssl', 'gpg', 'gzip', 'bzip2', 'xz', 'zstd'].map(
    (name) => [name, DECODE_OPTION_PATTERN] as const,
  ),
  ...['rev', 'uudecode', 'gunzip', 'zcat', 'bunzip2', 'bzcat', 'unxz', 'xzcat'].map(
    (name) => [name, ANY_ARGUMENTS_PATTERN] as const,
  ),
  ['xxd', /(?:^| )-r/],
  ['tr', /[b-z]-za-[a-y]/i],
  ['printf', NUMERIC_ESCAPES_PATTERN],
  ['echo', NUMERIC_ESCAPES_PATTERN],
]);

/** These keys sign requests locally. Unlike a token, they are never meant to be sent. */
const SECRET_VARIABLE_PATTERN = /SECRET_ACCESS_KEY$|SIGNING_KEY$|MNEMONIC$|SEED_PHRASE$/;
const ENVIRONMENT_DESCRIPTION = 'your environment variables (settings that often hold passwords and keys)';
/** Maps a command name to the arguments, joined by spaces, with which it prints a secret. */
const SECRET_PRINTERS = new Map([
  ['env', { pattern: /^(?:-0)?$/, description: ENVIRONMENT_DESCRIPTION }],
  ['printenv', { pattern: /^(?:-0)?$|SECRET|TOKEN|PASSWORD|_KEY/, description: ENVIRONMENT_DESCRIPTION }],
  ['set', { pattern: /^$/, description: ENVIRONMENT_DESCRIPTION }],
  ['export', { pattern: /^(?:-p)?$/, description: ENVIRONMENT_DESCRIPTION }],
  ['history', { pattern: /^\d*$/, description: 'the record of commands you have typed' }],
  ['gpg', { pattern: /--export-secret/, description: 'your private encryption keys' }],
  ['security', { pattern: /^(?:find-\w+-password|dump-keychain|export)/, description: 'passwords from your keychain' }],
]);

function getOwnTaint(invocation: LocatedInvocation): Taint {
  const { commandName, args, nameWord } = invocation;
  const { span } = nameWord;
  if (HTTP_CLIENT_NAMES.has(commandName) || DNS_CLIENT_NAMES.has(commandName)) {
    return [{ kind: 'download', description: describeHost(listAddresses(invocation)[0], 'the internet'), span }];
  }
  if (SOCKET_CLIENT_NAMES.has(commandName) || (commandName === 'openssl' && args[0] === 's_client')) {
    return [{ kind: 'socket', description: describeHost(listAddresses(invocation)[0]), span }];
  }
  if (DECODER_PATTERNS.get(commandName)?.test(args.join(' '))) {
    return [{ kind: 'decoded', description: formatCode(commandName), span }];
  }
  if (SHELL_NAMES.has(commandName) && readsShellCodeFromInput(invocation)) {
    return [{ kind: 'shell-output', description: 'a shell', span }];
  }
  const printer = SECRET_PRINTERS.get(commandName);
  return printer?.pattern.test(args.join(' '))
    ? [{ kind: 'secret', description: printer.description, span }]
    : NO_TAINT;
}

export function getVariableTaint({ name, text, span }: ParameterPart): Taint {
  return SECRET_VARIABLE_PATTERN.test(name)
    ? [{ kind: 'secret', description: `a secret key (${formatCode(text)})`, span }]
    : NO_TAINT;
}

function readFileArguments(invocation: LocatedInvocation, inputs: InvocationInputs): Taint {
  if (!FILE_READER_NAMES.has(invocation.commandName)) {
    return NO_TAINT;
  }
  const inputOptions = invocation.options.filter(({ name }) => name === 'if=');
  return mergeTaints(
    [...invocation.operandBindings, ...inputOptions].map(({ value = '', argumentIndex }) =>
      getFileTaint(inputs.fileTaints, value, getArgumentSpan(invocation, argumentIndex)),
    ),
  );
}

/** Returns the taint of what `invocation` prints or saves. A command is assumed to pass on all that it receives. */
export function getOutputTaint(invocation: LocatedInvocation, inputs: InvocationInputs): Taint {
  if (DIGEST_NAMES.has(invocation.commandName)) {
    return NO_TAINT;
  }
  const ownTaint = getOwnTaint(invocation);
  // A response does not contain the request, and the output of a shell does not contain its commands.
  if (ownTaint[0]?.kind === 'download' || ownTaint[0]?.kind === 'shell-output') {
    return ownTaint;
  }
  const argumentTaint = mergeTaintPair(mergeTaints(inputs.argumentValues), readFileArguments(invocation, inputs));
  return mergeTaintPair(mergeTaintPair(inputs.standardInput, ownTaint), argumentTaint);
}
