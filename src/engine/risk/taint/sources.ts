import type { LocatedInvocation } from '../../invocation/script-analysis';
import { readsShellCodeFromInput, SHELL_NAMES } from '../../invocation/standard-input';
import type { ParameterPart } from '../../syntax/nodes';
import { formatCode } from '../../text/prose';
import { listInputArguments } from '../context/file-reads';
import { describeHost, listAddresses } from '../paths/network-address';
import { getArgumentFileTaint } from './file-taints';
import { DECODING_CODE_PATTERN, DOWNLOADING_CODE_PATTERN, getInlineCode } from './interpreters';
import {
  DECODER_PATTERNS,
  DOWNLOADER_PATTERNS,
  HTTP_CLIENT_NAMES,
  SECRET_PRINTERS,
  SOCKET_CLIENT_NAMES,
} from './source-commands';
import { type InvocationInputs, mergeTaintPair, mergeTaints, NO_TAINT, type Taint } from './taint';

/** Commands whose output does not reveal their input. */
const DIGEST_NAMES = new Set('wc cksum md5 md5sum shasum sha1sum sha256sum sha384sum sha512sum b2sum'.split(' '));

/** These keys sign requests locally. Unlike a token, they are never meant to be sent. */
const SECRET_VARIABLE_PATTERN = /SECRET_ACCESS_KEY$|SIGNING_KEY$|MNEMONIC$|SEED_PHRASE$/;

function isHttpUrl(text: string): boolean {
  return text.startsWith('https://') || text.startsWith('http://');
}

/** An unknown command with a URL counts, which covers a word that was pasted before `curl`. */
function isDownloader({ commandName, resolution, args }: LocatedInvocation): boolean {
  const pattern = DOWNLOADER_PATTERNS.get(commandName);
  if (pattern) {
    return pattern.test(args.join(' '));
  }
  return (resolution === 'unknown' || resolution === 'case-variant') && args.some(isHttpUrl);
}

/** Returns the taint that originates in `invocation`, whatever its input. */
export function getOwnTaint(invocation: LocatedInvocation): Taint {
  const { commandName, args, nameWord } = invocation;
  const { span } = nameWord;
  const inlineCode = getInlineCode(invocation);
  if (isDownloader(invocation) || (inlineCode && DOWNLOADING_CODE_PATTERN.test(inlineCode))) {
    const address = HTTP_CLIENT_NAMES.has(commandName) ? listAddresses(invocation)[0] : args.find(isHttpUrl);
    return [{ kind: 'download', description: describeHost(address, 'the internet'), span }];
  }
  if (SOCKET_CLIENT_NAMES.has(commandName) || (commandName === 'openssl' && args[0] === 's_client')) {
    return [{ kind: 'socket', description: describeHost(listAddresses(invocation)[0]), span }];
  }
  if (
    DECODER_PATTERNS.get(commandName)?.test(args.join(' ')) ||
    (inlineCode && DECODING_CODE_PATTERN.test(inlineCode))
  ) {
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

function getInputFileTaint(invocation: LocatedInvocation, { fileTaints }: InvocationInputs): Taint {
  return mergeTaints(
    listInputArguments(invocation).map((argument) => getArgumentFileTaint(fileTaints, invocation, argument)),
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
  const argumentTaint = mergeTaintPair(mergeTaints(inputs.argumentValues), getInputFileTaint(invocation, inputs));
  return mergeTaintPair(mergeTaintPair(inputs.standardInput, ownTaint), argumentTaint);
}
