import type { LocatedInvocation } from '../../../invocation/script-analysis';
import type { Command } from '../../../syntax/nodes';
import { formatCode } from '../../../text/prose';
import type { FileWrite } from '../../context/file-writes';
import type { RiskContext } from '../../context/risk-context';
import type { FileKind } from '../../paths/file-kind';
import type { Risk } from '../../risk';
import { appendSentence, type Finding } from '../../rule';
import { describeRemoteLocation } from '../../wrappers';

interface WriteWarning extends Pick<Risk, 'severity' | 'title' | 'saferWay'> {
  describeWrite(file: string): string;
}

const APPEND_ADVICE = 'Make a copy of the file first. To add to it instead, use `>>` or `tee -a`.';
const BACKUP_ADVICE = 'If the file is already there, make a copy of it first.';
/** The manual entries of these commands warn about overwriting a file, whichever it is. */
const GENERAL_WRITER_NAMES = new Set(['cp', 'mv', 'ln', 'tee', 'dd', 'truncate']);

/** Files for which appending is as risky as overwriting. */
const ANY_WRITE_WARNINGS: Partial<Record<FileKind, WriteWarning>> = {
  disk: {
    severity: 'danger',
    title: 'Overwrites a disk',
    describeWrite: (file) =>
      `${file} is a whole disk or part of one, not a file. Writing to it destroys the files stored there, and there is no undo.`,
    saferWay:
      'Check which disk that name means with `lsblk`, or `diskutil list` on a Mac. It differs from one computer to the next.',
  },
  'kernel-control': {
    severity: 'danger',
    title: 'Can crash the computer',
    describeWrite: (file) =>
      `${file} gives direct orders to the core of the system. The computer can stop or restart at once, without saving anything.`,
  },
  'kernel-setting': {
    severity: 'caution',
    title: 'Changes a system setting',
    describeWrite: (file) =>
      `${file} is a live setting of the system, not an ordinary file. The change applies to the whole computer at once.`,
  },
  'authorized-keys': {
    severity: 'danger',
    title: 'Can let someone sign in',
    describeWrite: (file) =>
      `Whoever owns a key listed in ${file} can sign in to that account from another computer, without a password.`,
    saferWay: 'Add only a key that you made yourself, and use `>>` so that the keys already there stay.',
  },
  sudoers: {
    severity: 'danger',
    title: 'Changes who is administrator',
    describeWrite: (file) =>
      `${file} decides who may act as the administrator, and whether they need a password. One typing mistake in it can break \`sudo\`.`,
    saferWay: 'Edit it with `sudo visudo`, which checks the file before saving.',
  },
  accounts: {
    severity: 'danger',
    title: 'Changes who can sign in',
    describeWrite: (file) =>
      `${file} controls accounts and signing in. A change can let a stranger in, or lock you out.`,
  },
  preload: {
    severity: 'danger',
    title: 'Adds code to every program',
    describeWrite: (file) =>
      `Code listed in ${file} is loaded into every program on the computer. Malware uses it to hide.`,
  },
  autostart: {
    severity: 'caution',
    title: 'Runs by itself later',
    describeWrite: (file) =>
      `What is put in ${file} tells the system to start something automatically. It keeps doing so after a restart, without showing you.`,
    saferWay: 'Read what it starts, and note the path so that you can remove it.',
  },
};

const OVERWRITE_WARNINGS: Partial<Record<FileKind, WriteWarning>> = {
  startup: {
    severity: 'caution',
    title: 'Replaces your shell settings',
    describeWrite: (file) =>
      `${file} runs in every new terminal. If it exists, all of it is replaced, so your shortcuts and the set-up of other tools are lost.`,
    saferWay: APPEND_ADVICE,
  },
  settings: {
    severity: 'caution',
    title: 'Replaces your settings',
    describeWrite: (file) => `If ${file} exists, every setting in it is replaced, not only the ones named here.`,
    saferWay: APPEND_ADVICE,
  },
  'private-key': {
    severity: 'caution',
    title: 'Replaces a private key',
    describeWrite: (file) =>
      `If ${file} exists, that key is gone for good, along with your access to whatever it unlocks.`,
    saferWay: 'Save the new key under another name.',
  },
  system: {
    severity: 'caution',
    title: 'Replaces a system file',
    describeWrite: (file) =>
      `${file} is a system file, so it affects the whole computer. If it exists, what it held is lost.`,
    saferWay: BACKUP_ADVICE,
  },
};

const EDIT_WARNINGS: Partial<Record<FileKind, WriteWarning>> = {
  system: {
    severity: 'caution',
    title: 'Changes a system file',
    describeWrite: (file) =>
      `${file} is a system file, so the change affects the whole computer and stays until you undo it.`,
    saferWay: BACKUP_ADVICE,
  },
};

function checkFileWrite({ path, fileKind, isOverwrite, invocation, span }: FileWrite): Finding[] {
  const warning = ANY_WRITE_WARNINGS[fileKind] ?? (isOverwrite ? OVERWRITE_WARNINGS : EDIT_WARNINGS)[fileKind];
  // ssh-keygen asks before it replaces a key.
  if (!warning || invocation?.commandName === 'ssh-keygen') {
    return [];
  }
  const { severity, title, saferWay } = warning;
  const supersededInvocation = invocation && GENERAL_WRITER_NAMES.has(invocation.commandName) ? invocation : undefined;
  return [{ severity, title, reason: warning.describeWrite(formatCode(path)), saferWay, span, supersededInvocation }];
}

/** Maps each command in nested shell code to the invocation that runs that code. */
function mapCodeWrappers(invocations: LocatedInvocation[]): Map<Command, LocatedInvocation | undefined> {
  const nestedInvocations = invocations.filter(({ wrapper, node }) => wrapper && wrapper.node !== node);
  return new Map(nestedInvocations.map(({ node, wrapper }) => [node, wrapper]));
}

/** Reports writes to devices and to files that configure the shell, access or the system. */
export function checkSensitiveWrite({ fileWrites, invocations }: RiskContext): Finding[] {
  const specialWrites = fileWrites.filter(({ fileKind }) => fileKind !== 'ordinary');
  if (specialWrites.length === 0) {
    return [];
  }
  const codeWrappers = mapCodeWrappers(invocations);
  return specialWrites.flatMap((write) => {
    const wrapper = write.invocation ? write.invocation.wrapper : codeWrappers.get(write.command);
    return checkFileWrite(write).map((finding) => appendSentence(finding, describeRemoteLocation(wrapper)));
  });
}
