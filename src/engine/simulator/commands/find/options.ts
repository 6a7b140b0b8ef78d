import { quoteText } from '../support/quoting';
import { ALWAYS_TRUE, type PredicateFactory, type PredicateResult, type Primary, type Search } from './predicate';

/** In the order of the error message. */
const SYNTAXES_BY_REGEX_TYPE = new Map<string, Search['regexSyntax']>([
  ['findutils-default', 'emacs'],
  ['ed', 'basic'],
  ['emacs', 'emacs'],
  ['gnu-awk', 'extended'],
  ['grep', 'basic'],
  ['posix-awk', 'extended'],
  ['awk', 'extended'],
  ['posix-basic', 'basic'],
  ['posix-egrep', 'extended'],
  ['egrep', 'extended'],
  ['posix-extended', 'extended'],
  ['posix-minimal-basic', 'basic'],
  ['sed', 'basic'],
]);

function defineDepthOption(field: 'minDepth' | 'maxDepth'): PredicateFactory {
  return ({ name, value }, search) => {
    if (!/^\d+$/.test(value)) {
      return { error: `Expected a positive decimal integer argument to ${name}, but got ${quoteText(value)}` };
    }
    search[field] = Number(value);
    return ALWAYS_TRUE;
  };
}

function selectRegexType({ value }: Primary, search: Search): PredicateResult {
  const syntax = SYNTAXES_BY_REGEX_TYPE.get(value);
  if (!syntax) {
    const validTypes = [...SYNTAXES_BY_REGEX_TYPE.keys()].map(quoteText).join(', ');
    return { error: `Unknown regular expression type ${quoteText(value)}; valid types are ${validTypes}.` };
  }
  search.regexSyntax = syntax;
  return ALWAYS_TRUE;
}

/** Options that affect the whole search wherever they stand. */
export const GLOBAL_OPTIONS = new Map<string, PredicateFactory>([
  ['-mindepth', defineDepthOption('minDepth')],
  ['-maxdepth', defineDepthOption('maxDepth')],
  ['-depth', () => ALWAYS_TRUE],
  ['-xdev', () => ALWAYS_TRUE],
  ['-noleaf', () => ALWAYS_TRUE],
]);

/** Options that may follow a test without a warning. */
export const POSITIONAL_OPTIONS = new Map<string, PredicateFactory>([
  ['-regextype', selectRegexType],
  ['-follow', () => ALWAYS_TRUE],
  ['-warn', () => ALWAYS_TRUE],
  ['-nowarn', () => ALWAYS_TRUE],
]);
