import type { Invocation, ParsedOption } from '../../../invocation/invocation';
import { OUTPUT_ACTIONS, TRAVERSAL_ACTIONS } from './actions';
import { DIRENT_TESTS } from './dirent-tests';
import { findUnsimulatedDirective } from './entry-format';
import { reportExpressionWarning } from './expression-warning';
import { INODE_TESTS } from './inode-tests';
import { GLOBAL_OPTIONS, POSITIONAL_OPTIONS } from './options';
import type { Predicate, PredicateFactory, Search } from './predicate';

const OPERATORS = ['(', ')', '!', '-a', '-o', ','] as const;

export type Operator = (typeof OPERATORS)[number];

/** Exactly one of `operator` and `predicate` is set. `text` is the spelling that was used. */
export interface Token {
  text: string;
  operator?: Operator;
  predicate?: Predicate;
}

/** These are valid only before the start paths. There are no symbolic links, so they change nothing. */
const LEADING_OPTIONS = ['-H', '-L', '-P'];

const PREDICATE_FACTORIES = new Map([
  ...GLOBAL_OPTIONS,
  ...POSITIONAL_OPTIONS,
  ...DIRENT_TESTS,
  ...INODE_TESTS,
  ...OUTPUT_ACTIONS,
  ...TRAVERSAL_ACTIONS,
]);

export const SIMULATED_FIND_OPTIONS = [...LEADING_OPTIONS, ...OPERATORS, ...PREDICATE_FACTORIES.keys()];

function getCanonicalName({ spec, name }: ParsedOption): string {
  return spec?.names[0] ?? name;
}

function listExpressionOptions({ args, options }: Invocation): ParsedOption[] {
  const firstIndex = args.findIndex((argument) => argument !== '--' && !LEADING_OPTIONS.includes(argument));
  return firstIndex === -1 ? [] : options.filter(({ argumentIndex }) => argumentIndex >= firstIndex);
}

function warnIfMisplaced(option: ParsedOption, precedingOptions: readonly ParsedOption[], search: Search): void {
  const firstTest = precedingOptions.find(
    (other) => !GLOBAL_OPTIONS.has(getCanonicalName(other)) && !POSITIONAL_OPTIONS.has(other.name),
  );
  if (firstTest && GLOBAL_OPTIONS.has(getCanonicalName(option))) {
    reportExpressionWarning(
      `you have specified the global option ${option.name} after the argument ${firstTest.name}, but global options ` +
        `are not positional, i.e., ${option.name} affects tests specified before it as well as those specified after ` +
        'it.  Please specify global options before other arguments.',
      search,
    );
  }
}

/** Returns undefined after reporting an error. */
function readPredicate(option: ParsedOption, createPredicate: PredicateFactory, search: Search): Predicate | undefined {
  const { invocation, context, diagnostics } = search;
  const { name, spec, argumentIndex, lastArgumentIndex } = option;
  const words = invocation.args.slice(argumentIndex + 1, lastArgumentIndex + 1);
  const [value = ''] = words;
  if (spec?.value !== undefined && words.length === 0) {
    diagnostics.reportError(`missing argument to \`${name}'`);
    return undefined;
  }
  const directive = name === '-printf' ? findUnsimulatedDirective(value) : undefined;
  if (directive) {
    diagnostics.recordFailure(context.reportNotSimulated(`find ${name} ${directive}`));
    return undefined;
  }
  const result = createPredicate({ name, value, words }, search);
  if ('error' in result) {
    diagnostics.reportError(result.error);
    return undefined;
  }
  return result;
}

function readToken(option: ParsedOption, search: Search): Token | undefined {
  const operator = OPERATORS.find((candidate) => candidate === getCanonicalName(option));
  const createPredicate = PREDICATE_FACTORIES.get(getCanonicalName(option));
  if (operator) {
    return { text: option.name, operator };
  }
  if (!createPredicate || option.isValueAttached) {
    search.diagnostics.reportError(`unknown predicate \`${search.invocation.args[option.argumentIndex]}'`);
    return undefined;
  }
  const predicate = readPredicate(option, createPredicate, search);
  return predicate && { text: option.name, predicate };
}

function reportMisplacedPath(path: string, precedingText: string | undefined, { context, diagnostics }: Search): void {
  diagnostics.reportError(`paths must precede expression: \`${path}'`);
  if (context.filesystem.getInode(path).ok) {
    diagnostics.reportError(`possible unquoted pattern after predicate \`${precedingText}'?`);
  }
}

/** Returns the expression as tokens, or undefined after reporting the first error in source order. */
export function readTokens(search: Search): Token[] | undefined {
  const options = listExpressionOptions(search.invocation);
  const expressionIndex = options[0]?.argumentIndex ?? Infinity;
  const misplacedPath = search.invocation.operandBindings.find(({ argumentIndex }) => argumentIndex > expressionIndex);
  const tokens: Token[] = [];
  for (const option of options.filter(
    ({ argumentIndex }) => argumentIndex < (misplacedPath?.argumentIndex ?? Infinity),
  )) {
    warnIfMisplaced(option, options.slice(0, tokens.length), search);
    const token = readToken(option, search);
    if (!token) {
      return undefined;
    }
    tokens.push(token);
  }
  if (misplacedPath) {
    reportMisplacedPath(misplacedPath.value, tokens.at(-1)?.text, search);
    return undefined;
  }
  return tokens;
}
