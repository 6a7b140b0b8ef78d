import type { ExpansionContext } from './expansion-context';
import { compileGlob, getGlobLiteral } from './glob-pattern';

const STEPS_PER_NAME = 0.05;

/** `prefix` is empty or ends with a slash. */
function listNames(prefix: string, shouldIncludeHidden: boolean, context: ExpansionContext): string[] {
  const listing = context.filesystem.listDirectory(prefix || '.');
  const names = listing.ok ? listing.value : [];
  context.consumeSteps(names.length * STEPS_PER_NAME);
  return names.filter((name) => shouldIncludeHidden || context.options.has('dotglob') || !name.startsWith('.'));
}

function listDescendants(prefix: string, context: ExpansionContext): string[] {
  return listNames(prefix, false, context).flatMap((name) => [
    prefix + name,
    ...listDescendants(`${prefix}${name}/`, context),
  ]);
}

/** Extends each of `prefixes` by the names that match `component`, followed by `separator`. */
function matchComponent(prefixes: string[], component: string, separator: string, context: ExpansionContext): string[] {
  if (component === '**' && context.options.has('globstar')) {
    return prefixes.flatMap((prefix) => [prefix, ...listDescendants(prefix, context).map((path) => path + separator)]);
  }
  const literalName = getGlobLiteral(component);
  if (literalName !== undefined) {
    return prefixes.map((prefix) => prefix + literalName + separator);
  }
  const isMatch = compileGlob(component, { shouldIgnoreCase: context.options.has('nocaseglob') });
  return prefixes.flatMap((prefix) =>
    listNames(prefix, component.startsWith('.'), context)
      .filter(isMatch)
      .map((name) => prefix + name + separator),
  );
}

/** Returns the existing paths that match `pattern`, sorted. */
export function expandPathname(pattern: string, context: ExpansionContext): string[] {
  const components = pattern.split('/');
  let paths = [''];
  for (const [index, component] of components.entries()) {
    paths = matchComponent(paths, component, index < components.length - 1 ? '/' : '', context);
  }
  const isLastNameListed = getGlobLiteral(components.at(-1) ?? '') === undefined;
  return paths.filter((path) => (isLastNameListed ? path !== '' : context.filesystem.getInode(path).ok)).sort();
}
