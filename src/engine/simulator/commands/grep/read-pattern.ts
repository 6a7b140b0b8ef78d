import { getOptionValues, hasOption, type Invocation } from '../../../invocation/invocation';
import {
  compilePatterns,
  type PatternOptions,
  type PatternSyntax,
  UNSIMULATED_PERL_SYNTAX,
} from '../regex/compile-pattern';
import type { Pattern } from '../regex/pattern';
import type { CommandRun } from '../support/define-command';
import { readInput } from '../support/input-files';
import { splitLines } from '../support/lines';
import { findLastOption } from '../support/option-values';

const SYNTAX_OPTIONS: readonly { name: string; syntax: PatternSyntax }[] = [
  { name: '--basic-regexp', syntax: 'basic' },
  { name: '--extended-regexp', syntax: 'extended' },
  { name: '--fixed-strings', syntax: 'fixed' },
  { name: '--perl-regexp', syntax: 'perl' },
];

export function hasPatternOperand(invocation: Invocation): boolean {
  return !hasOption(invocation, '--regexp') && !hasOption(invocation, '--file');
}

function listPatternArguments(invocation: Invocation): string[] {
  return hasPatternOperand(invocation) ? invocation.operands.slice(0, 1) : getOptionValues(invocation, '--regexp');
}

/** Each line of a pattern argument or pattern file is one pattern. */
function readSources({ invocation, context, diagnostics }: CommandRun): string[] {
  const fileSources = getOptionValues(invocation, '--file').flatMap((path) => {
    const content = readInput(path, context);
    if (!content.ok) {
      diagnostics.reportErrno(path, content.errno);
    }
    return content.ok ? splitLines(content.value) : [];
  });
  return listPatternArguments(invocation)
    .flatMap((text) => text.split('\n'))
    .concat(fileSources);
}

function readExtent(invocation: Invocation): PatternOptions['extent'] {
  if (hasOption(invocation, '--line-regexp')) {
    return 'line';
  }
  return hasOption(invocation, '--word-regexp') ? 'word' : 'substring';
}

/** Returns true if the only pattern is the empty one, without `-w` or `-x`. */
export function isEveryLineMatched(invocation: Invocation): boolean {
  return (
    !hasOption(invocation, '--file') &&
    readExtent(invocation) === 'substring' &&
    listPatternArguments(invocation).every((text) => text === '')
  );
}

/** Returns undefined if `run` has failed, whether before the call or during it. */
export function readPattern(run: CommandRun): Pattern | undefined {
  const { invocation, context, diagnostics } = run;
  const [syntaxOption, conflictingOption] = SYNTAX_OPTIONS.filter(({ name }) => hasOption(invocation, name));
  if (conflictingOption) {
    diagnostics.reportFatalError('conflicting matchers specified');
  }
  const sources = readSources(run);
  if (diagnostics.hasFailed()) {
    return undefined;
  }
  const syntax = syntaxOption?.syntax ?? 'basic';
  const result = compilePatterns(sources, {
    syntax,
    extent: readExtent(invocation),
    shouldIgnoreCase: findLastOption(invocation, ['--ignore-case', '--no-ignore-case']) === '--ignore-case',
    consumeSteps: context.consumeSteps,
  });
  if ('pattern' in result) {
    result.warnings.forEach((warning) => diagnostics.reportWarning(`warning: ${warning}`));
    return result.pattern;
  }
  if (result.error === UNSIMULATED_PERL_SYNTAX) {
    diagnostics.recordFailure(context.reportNotSimulated(`grep -P ${sources.join(' ')}`));
  } else {
    diagnostics.reportFatalError(result.error);
  }
  return undefined;
}
