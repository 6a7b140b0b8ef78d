import type { OperandBinding } from '../../invocation/invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';

/** Commands whose output, or output file, holds the content of the files that they name. */
const FILE_READER_NAMES = new Set([
  ...'cat tac head tail grep egrep sed awk jq yq perl cut sort uniq nl rev shuf paste column fmt fold iconv'.split(' '),
  ...'strings base64 base32 xxd od hexdump tar zip 7z gzip gunzip zcat bzip2 xz zstd gpg dd cp mv install'.split(' '),
]);
/** The manual's names for the operands of those commands that hold a program instead of a path. */
const PROGRAM_OPERAND_NAMES = new Set(['pattern', 'instructions', 'program', 'filter', 'expression']);

interface PathArgument {
  value: string;
  argumentIndex: number;
}

/** Returns false for the pattern of `grep`, the script of `sed` and the like. */
export function isPathOperand({ spec }: OperandBinding): boolean {
  return !spec || !PROGRAM_OPERAND_NAMES.has(spec.name);
}

function isInputOperand(binding: OperandBinding): boolean {
  return isPathOperand(binding) && binding.spec?.kind !== 'output-path';
}

/** Returns the arguments that name the files whose content `invocation` reads. */
export function listInputArguments({ commandName, operandBindings, options }: LocatedInvocation): PathArgument[] {
  if (!FILE_READER_NAMES.has(commandName)) {
    return [];
  }
  const inputOptions = options
    .filter(({ name }) => name === 'if=')
    .map(({ value = '', argumentIndex }) => ({ value, argumentIndex }));
  return [...operandBindings.filter(isInputOperand), ...inputOptions];
}
