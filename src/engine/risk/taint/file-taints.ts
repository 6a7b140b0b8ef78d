import { getBaseName } from '../../filesystem/path';
import { hasAnyName, hasAnyOption, type ParsedOption } from '../../invocation/invocation';
import { getArgumentSpan } from '../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../invocation/script-analysis';
import { isStandardInputPath } from '../../invocation/standard-input';
import type { Span } from '../../syntax/span';
import { formatCode } from '../../text/prose';
import { canonicalizePath } from '../paths/canonicalize-path';
import { describeSocketHost, isSocketPath } from '../paths/network-address';
import { describeSecretPath } from '../paths/secret-path';
import { type FileTaints, mergeTaintPair, mergeTaints, NO_TAINT, type Taint } from './taint';

const FIND_NAME_TESTS = ['-name', '-iname', '-path'];
const FIND_NEGATIONS = ['!', '-not', '-prune'];

/** `${name}` and `$name` give the same key. */
function getFileKey(path: string): string {
  const fileName = getBaseName(canonicalizePath(path));
  return fileName.includes('${') ? fileName.replace(/\$\{(\w+)\}/g, '$$$1') : fileName;
}

export function saveFileTaint(fileTaints: FileTaints, path: string, taint: Taint): void {
  if (!isStandardInputPath(path)) {
    fileTaints.set(
      getFileKey(path),
      taint.map(({ kind, description, span }) => ({ kind, description, span, savedPath: path })),
    );
  }
}

/** Compares only the text before the first `*` and after the last. */
function findWildcardMatch(fileTaints: FileTaints, pattern: string): Taint | undefined {
  const prefix = pattern.slice(0, pattern.indexOf('*'));
  const suffix = pattern.slice(pattern.lastIndexOf('*') + 1);
  const matchingKey = Array.from(fileTaints.keys()).find((key) => key.startsWith(prefix) && key.endsWith(suffix));
  return matchingKey === undefined ? undefined : fileTaints.get(matchingKey);
}

/** Returns the taint of what the script has written to `path`, which may contain `*`. */
export function getSavedFileTaint(fileTaints: FileTaints, path: string): Taint {
  if (fileTaints.size === 0) {
    return NO_TAINT;
  }
  const key = getFileKey(path);
  return (key.includes('*') ? findWildcardMatch(fileTaints, key) : fileTaints.get(key)) ?? NO_TAINT;
}

/** Adds a source at `span` to the saved taint if `path` is a socket or conventionally holds a secret. */
export function getFileTaint(fileTaints: FileTaints, path: string, span: Span): Taint {
  if (path === '') {
    return NO_TAINT;
  }
  if (isSocketPath(path)) {
    return [{ kind: 'socket', description: describeSocketHost(path), span }];
  }
  const secret = describeSecretPath(path);
  const secretTaint: Taint = secret
    ? [{ kind: 'secret', description: `${secret} (${formatCode(path)})`, span }]
    : NO_TAINT;
  return fileTaints.size === 0
    ? secretTaint
    : mergeTaintPair(secretTaint, fileTaints.get(getFileKey(path)) ?? NO_TAINT);
}

/** Returns the taint of the file that an operand or option value of `invocation` names. */
export function getArgumentFileTaint(
  fileTaints: FileTaints,
  invocation: LocatedInvocation,
  { value = '', argumentIndex }: Pick<ParsedOption, 'value' | 'argumentIndex'>,
): Taint {
  return getFileTaint(fileTaints, value, getArgumentSpan(invocation, argumentIndex));
}

/** Gives `{}`, which stands for each match of `find`, the taint of the paths and names that `find` searches for. */
export function saveFoundFileTaint(fileTaints: FileTaints, find: LocatedInvocation): void {
  const hasNegation = hasAnyOption(find, FIND_NEGATIONS);
  const nameTests = find.options.filter((option) => !hasNegation && hasAnyName(option, FIND_NAME_TESTS));
  const taints = [...find.operandBindings, ...nameTests].map((argument) =>
    getArgumentFileTaint(fileTaints, find, argument),
  );
  fileTaints.set('{}', mergeTaints(taints));
}
