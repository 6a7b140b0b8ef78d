import { quoteText } from '../support/quoting';
import { ALWAYS_TRUE, type Predicate, type PredicateFactory, type Primary, type Search } from './predicate';

function defineDepthOption(field: 'minDepth' | 'maxDepth'): PredicateFactory {
  return ({ name, value }, search) => {
    if (!/^\d+$/.test(value)) {
      return { error: `Expected a positive decimal integer argument to ${name}, but got ${quoteText(value)}` };
    }
    search[field] = Number(value);
    return ALWAYS_TRUE;
  };
}

function selectRegexType({ value }: Primary, search: Search): Predicate {
  search.regexType = value;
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
