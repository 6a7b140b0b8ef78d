import { flattenWordParts, isTextPart } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { VariableChange } from '../../context/variable-changes';
import type { Risk } from '../../risk';

/** Also matches a saved copy such as `$OLD_PATH`, and `$(getconf PATH)`. */
const PATH_REFERENCE_PATTERN = /\b(?:_?(?:OLD|ORIG|ORIGINAL|SAVED)_?)?PATH\b|^\$\{?path\b/;
const PATH_DEFINITION = '`PATH` lists the folders where the shell looks for commands.';

function includesPreviousValue({ isAppend, words }: VariableChange): boolean {
  return (
    isAppend ||
    words.flatMap(flattenWordParts).some((part) => !isTextPart(part) && PATH_REFERENCE_PATTERN.test(part.text))
  );
}

function suggestCorrection(value: string | undefined): string {
  if (!value) {
    return 'If you have already run it, open a new terminal to get the old list back.';
  }
  return value.includes('$PATH')
    ? 'Use double quotes. Inside single quotes, `$PATH` is plain text instead of the old list.'
    : `Keep the old list on the end: ${formatCode(`export PATH="${value}:$PATH"`)}.`;
}

function checkChange(change: VariableChange): Risk[] {
  const { value, span } = change;
  if (!includesPreviousValue(change)) {
    const reason = `${PATH_DEFINITION} This ${value ? 'replaces' : 'removes'} the whole list, so commands that work now may no longer be found.`;
    return [
      { severity: 'caution', title: 'Commands stop being found', reason, saferWay: suggestCorrection(value), span },
    ];
  }
  if (value?.startsWith('.:')) {
    return [
      {
        severity: 'caution',
        title: 'Trusts every folder',
        reason: `${PATH_DEFINITION} With \`.\` first, a file called \`ls\` in any folder you visit runs instead of the real command.`,
        saferWay: 'Leave `.` out, and start a program in the current folder with `./` before its name.',
        span,
      },
    ];
  }
  return [];
}

export function checkSearchPath({ variableChanges }: RiskContext): Risk[] {
  return variableChanges.filter(({ name, isPersistent }) => name === 'PATH' && isPersistent).flatMap(checkChange);
}
