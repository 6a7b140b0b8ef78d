import { hasOption } from '../../invocation/invocation';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { SHELL_NAMES } from '../../invocation/standard-input';
import { listTypedValues, type TypedValue } from '../../invocation/typed-values';
import type { Word } from '../../syntax/nodes';
import { flattenWordParts, isTextPart } from '../../syntax/word-value';
import { formatCode } from '../../text/prose';
import { describeHost, isUrl } from '../paths/network-address';
import { isInterpreter, runsStandardInput } from './interpreters';
import { type InvocationInputs, mergeTaints, NO_TAINT, type Taint, type TaintFlow } from './taint';

/** Returns true for `"$(curl …)"`, whose expansion is the whole value, and false for `"echo $version"`. */
export function isOnlyExpansions(word: Word): boolean {
  return flattenWordParts(word).every((part) => !isTextPart(part) || part.value.trim() === '');
}

function getCodeTaint(
  { kind, value, startIndex }: TypedValue,
  invocation: LocatedInvocation,
  inputs: InvocationInputs,
): Taint {
  const word = invocation.argumentWords[startIndex] ?? invocation.nameWord;
  const valueTaint = inputs.argumentValues[startIndex] ?? NO_TAINT;
  switch (kind) {
    case 'script-path':
      if (isUrl(value)) {
        return [{ kind: 'download', description: describeHost(value, 'the internet'), span: word.span }];
      }
      return word.parts[0]?.kind === 'process-substitution' ? valueTaint : inputs.readSavedFile(value);
    case 'shell-code':
    case 'joined-shell-code':
    case 'foreign-code':
      return isOnlyExpansions(word) ? valueTaint : NO_TAINT;
    default:
      return NO_TAINT;
  }
}

/** Returns true for `xargs sh -c` and `xargs -I {} sh -c {}`, in which the input of xargs becomes the code. */
function runsXargsInput(invocation: LocatedInvocation): boolean {
  const { wrapper, commandName } = invocation;
  if (wrapper?.commandName !== 'xargs' || !SHELL_NAMES.has(commandName) || !hasOption(invocation, '-c')) {
    return false;
  }
  const code = listTypedValues(invocation)[0]?.value;
  return code === undefined || code === '{}' || wrapper.options.some(({ value }) => value === code);
}

/** Returns the taint of the program itself, and of the script of an interpreter that has no manual entry. */
function listUnlistedProgramTaints(invocation: LocatedInvocation, inputs: InvocationInputs): Taint[] {
  const { commandName, resolution, args, span } = invocation;
  const programPath = resolution === 'unknown' ? `/usr/local/bin/${commandName}` : commandName;
  const paths = isInterpreter(invocation) ? [programPath, ...args.slice(0, 1)] : [programPath];
  return [inputs.name, ...paths.map((path) => inputs.readSavedFile(path))];
}

/** Returns a flow for each source whose data `invocation` runs as code. */
export function listExecutionFlows(invocation: LocatedInvocation, inputs: InvocationInputs): TaintFlow[] {
  const taints = invocation.entry
    ? listTypedValues(invocation).map((typedValue) => getCodeTaint(typedValue, invocation, inputs))
    : listUnlistedProgramTaints(invocation, inputs);
  if (inputs.standardInput.length > 0 && (runsStandardInput(invocation) || runsXargsInput(invocation))) {
    taints.push(inputs.standardInput);
  }
  return mergeTaints(taints).map((source) => {
    const description = invocation.resolution === 'dynamic' ? 'the shell' : formatCode(invocation.nameWord.text);
    return { source, sink: { kind: 'execution', description, span: invocation.nameWord.span, invocation } };
  });
}
