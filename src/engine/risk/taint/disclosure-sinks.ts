import { hasAnyName, type ParsedOption } from '../../invocation/invocation';
import { getOptionSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { formatCode } from '../../text/prose';
import { describeHost, isRemotePath, isUrl, listAddresses } from '../paths/network-address';
import { getArgumentFileTaint, getFileTaint } from './file-taints';
import { HTTP_CLIENT_NAMES, SOCKET_CLIENT_NAMES } from './source-commands';
import { type InvocationInputs, mergeTaints, type Taint, type TaintFlow, type TaintSink } from './taint';

const REMOTE_COPY_NAMES = new Set(['scp', 'rsync', 'rclone', 'aws', 'gsutil', 'gcloud']);
const MAIL_CLIENT_NAMES = new Set(['mail', 'mailx', 'mutt', 'sendmail', 'msmtp']);
const CLIPBOARD_COMMAND_NAMES = new Set(['pbcopy', 'xclip', 'xsel', 'wl-copy', 'clip', 'clip.exe']);
/** Maps a command name to the first argument with which it shares files. */
const SHARING_SUBCOMMANDS = new Map([
  ['gh', 'gist'],
  ['croc', 'send'],
  ['wormhole', 'send'],
]);
const UPLOAD_FILE_OPTIONS = ['--upload-file', '--post-file', '--body-file'];
/** A credential in these options authenticates the request, which is its purpose. */
const AUTHENTICATION_OPTIONS = ['--user', '--oauth2-bearer', '--password', '--auth', '--key', '--cert'];
const AUTHORIZATION_HEADER_PATTERN = /^[\w-]{0,30}(?:authorization|api-?key|token):/i;
/** Matches the path in `@path`, `name=@path;type=text/plain` and `name=<path`. */
const FILE_REFERENCE_PATTERN = /^[\w.[\]-]*=?[@<]([^;]+)/;

interface Disclosure {
  kind: TaintSink['kind'];
  recipient: string;
  taints: Taint[];
}

function getUploadedPath(option: ParsedOption): string | undefined {
  const isFileOption = hasAnyName(option, UPLOAD_FILE_OPTIONS);
  return isFileOption ? option.value : FILE_REFERENCE_PATTERN.exec(option.value ?? '')?.[1];
}

function isAuthenticationOption(option: ParsedOption): boolean {
  return hasAnyName(option, AUTHENTICATION_OPTIONS) || AUTHORIZATION_HEADER_PATTERN.test(option.value ?? '');
}

function listRequestTaints(invocation: LocatedInvocation, inputs: InvocationInputs): Taint[] {
  const { options, operandBindings } = invocation;
  const authenticationIndexes = new Set(
    options.filter(isAuthenticationOption).map((option) => option.lastArgumentIndex),
  );
  return [
    ...inputs.argumentValues.filter((_taint, index) => !authenticationIndexes.has(index)),
    ...options.map((option) =>
      getFileTaint(inputs.fileTaints, getUploadedPath(option) ?? '', getOptionSpan(invocation, option)),
    ),
    ...operandBindings.map(({ value, argumentIndex }) =>
      getArgumentFileTaint(inputs.fileTaints, invocation, {
        value: FILE_REFERENCE_PATTERN.exec(value)?.[1],
        argumentIndex,
      }),
    ),
  ];
}

function listArgumentFileTaints(invocation: LocatedInvocation, inputs: InvocationInputs): Taint[] {
  return invocation.args.map((value, argumentIndex) =>
    getArgumentFileTaint(inputs.fileTaints, invocation, { value, argumentIndex }),
  );
}

function getRemoteCopyDisclosure(invocation: LocatedInvocation, inputs: InvocationInputs): Disclosure | undefined {
  const destination = invocation.operands.at(-1) ?? '';
  if (!isRemotePath(destination)) {
    return undefined;
  }
  const taints = invocation.operandBindings
    .filter(({ value }) => !isRemotePath(value))
    .map((operand) => getArgumentFileTaint(inputs.fileTaints, invocation, operand));
  return {
    kind: 'network',
    recipient: isUrl(destination) ? formatCode(destination) : describeHost(destination),
    taints,
  };
}

function getDisclosure(invocation: LocatedInvocation, inputs: InvocationInputs): Disclosure | undefined {
  const { commandName, args } = invocation;
  if (HTTP_CLIENT_NAMES.has(commandName) || SOCKET_CLIENT_NAMES.has(commandName) || commandName === 'ssh') {
    const taints = HTTP_CLIENT_NAMES.has(commandName) ? listRequestTaints(invocation, inputs) : inputs.argumentValues;
    return { kind: 'network', recipient: describeHost(listAddresses(invocation)[0]), taints };
  }
  if (REMOTE_COPY_NAMES.has(commandName)) {
    return getRemoteCopyDisclosure(invocation, inputs);
  }
  if (MAIL_CLIENT_NAMES.has(commandName)) {
    const address = args.find((argument) => argument.includes('@'));
    return {
      kind: 'network',
      recipient: address ? formatCode(address) : 'an email address',
      taints: listArgumentFileTaints(invocation, inputs),
    };
  }
  if (args[0] !== undefined && SHARING_SUBCOMMANDS.get(commandName) === args[0]) {
    return { kind: 'network', recipient: 'a file-sharing service', taints: listArgumentFileTaints(invocation, inputs) };
  }
  return CLIPBOARD_COMMAND_NAMES.has(commandName)
    ? { kind: 'clipboard', recipient: 'the clipboard', taints: [] }
    : undefined;
}

/** Returns a flow for each source whose data `invocation` sends to another computer or to the clipboard. */
export function listDisclosureFlows(invocation: LocatedInvocation, inputs: InvocationInputs): TaintFlow[] {
  const disclosure = getDisclosure(invocation, inputs);
  if (!disclosure) {
    return [];
  }
  const sink = { kind: disclosure.kind, recipient: disclosure.recipient, span: invocation.nameWord.span, invocation };
  return mergeTaints([inputs.standardInput, ...disclosure.taints]).map((source) => ({ source, sink }));
}
