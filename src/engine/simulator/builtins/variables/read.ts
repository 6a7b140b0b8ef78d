import { assignVariable } from '../../../expansion/parameters/assign-variable';
import { joinSegments, type Segment } from '../../../expansion/segment';
import { DEFAULT_SEPARATORS, getFieldSeparators, splitFields } from '../../../expansion/split-fields';
import { describeErrno } from '../../../filesystem/errno';
import { getOptionValue, hasOption, type Invocation } from '../../../invocation/invocation';
import { STDIN } from '../../../syntax/descriptors';
import type { ShellProcess } from '../../process/shell-process';
import type { InputStream } from '../../streams';
import { checkTargetName, handleOperands } from '../builtin';

interface InputRecord {
  /** A character that followed a backslash is `quoted`, which protects it from splitting. */
  segments: Segment[];
  /** False if the input ended before the delimiter. */
  isComplete: boolean;
}

const STEPS_PER_CHARACTER = 0.01;
const FIRST_HIGH_SURROGATE = '\ud800';
const LAST_HIGH_SURROGATE = '\udbff';

function readRecord(input: InputStream, maxLength: number, invocation: Invocation): InputRecord {
  const delimiter = (getOptionValue(invocation, '-d') ?? '\n').charAt(0) || '\0';
  const isRaw = hasOption(invocation, '-r');
  const segments: Segment[] = [];
  let text = '';
  let character: string | undefined = '';
  for (let length = 0; length < maxLength; length += 1) {
    character = input.readCodeUnit();
    if (character === undefined || character === delimiter) {
      break;
    }
    if (character >= FIRST_HIGH_SURROGATE && character <= LAST_HIGH_SURROGATE) {
      character += input.readCodeUnit() ?? '';
    }
    if (character !== '\\' || isRaw) {
      text += character;
      continue;
    }
    const escapedCharacter = input.readCodeUnit() ?? '\n';
    if (escapedCharacter !== '\n') {
      segments.push({ kind: 'substituted', text }, { kind: 'quoted', text: escapedCharacter });
      text = '';
    }
  }
  return { segments: [...segments, { kind: 'substituted', text }], isComplete: character !== undefined };
}

/** Removes trailing whitespace, and a final separator if it is the only one. Separators are `substituted` segments. */
function trimLastField(field: readonly Segment[]): Segment[] {
  const segments = [...field];
  const isSeparator = (segment: Segment | undefined): boolean => segment?.kind === 'substituted';
  while (isSeparator(segments.at(-1)) && DEFAULT_SEPARATORS.includes(segments.at(-1)?.text ?? '')) {
    segments.pop();
  }
  return segments.findIndex(isSeparator) === segments.length - 1 ? segments.slice(0, -1) : segments;
}

function assignRecord(segments: readonly Segment[], invocation: Invocation, shell: ShellProcess): void {
  const { operands: names } = invocation;
  const separators = getFieldSeparators(shell.variables);
  const arrayName = getOptionValue(invocation, '-a');
  if (arrayName !== undefined) {
    shell.variables.setList(arrayName, splitFields(segments, separators).map(joinSegments));
  } else if (names.length === 0) {
    assignVariable({ name: 'REPLY' }, joinSegments(segments), shell);
  } else {
    const fields = splitFields(segments, separators, names.length);
    names.forEach((name, index) => assignVariable({ name }, joinSegments(trimLastField(fields[index] ?? [])), shell));
  }
}

export function runRead(invocation: Invocation, shell: ShellProcess): number {
  const arrayName = getOptionValue(invocation, '-a');
  const descriptor = getOptionValue(invocation, '-u') ?? STDIN;
  const countText = getOptionValue(invocation, '-n');
  const timeoutText = getOptionValue(invocation, '-t') ?? '';
  const input = shell.descriptors.get(Number(descriptor))?.input;
  if (handleOperands(arrayName ? [arrayName] : invocation.operands, (name) => checkTargetName('read', name, shell))) {
    return 1;
  }
  if (countText !== undefined && !/^\d+$/.test(countText)) {
    return shell.reportError(`read: ${countText}: invalid number`);
  }
  if (!/^\d*(?:\.\d*)?$/.test(timeoutText)) {
    return shell.reportError(`read: ${timeoutText}: invalid timeout specification`);
  }
  if (!input) {
    return shell.reportError(`read: ${descriptor}: invalid file descriptor: ${describeErrno('EBADF')}`);
  }
  // A timeout of 0 only tests whether input is available.
  if (parseFloat(timeoutText) === 0) {
    return input.kind === 'terminal' ? 1 : 0;
  }
  if (input.errno) {
    return shell.reportError(`read: read error: ${descriptor}: ${describeErrno(input.errno)}`);
  }
  if (input.kind === 'terminal') {
    shell.stderr.write(getOptionValue(invocation, '-p') ?? '');
  }
  const { segments, isComplete } = readRecord(input, Number(countText ?? Infinity), invocation);
  shell.consumeSteps(joinSegments(segments).length * STEPS_PER_CHARACTER);
  assignRecord(segments, invocation, shell);
  return isComplete ? 0 : 1;
}
