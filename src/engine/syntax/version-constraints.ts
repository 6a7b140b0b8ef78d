import type { Command, Token } from './nodes';
import { listMatches, sliceSpan } from './span';

const PACKAGE_REQUEST_WORDS = new Set(
  'install i add require create download update upgrade inject --with uvx npx'.split(' '),
);
const PACKAGE_SOURCE = String.raw`[A-Za-z@][\w.@/:,[\]-]{0,80}`;
const VERSION_SOURCE = String.raw`v?\d[\d.*]{0,20}(?:[a-z]{1,4}\d{1,8})?`;
/** Only `>=` and `<=` may have spaces around them, because `install > 1` is an ordinary redirection. */
const CONSTRAINT_PATTERN = new RegExp(
  String.raw`(?<=\s)${PACKAGE_SOURCE}(?:[<>]| ?[<>]= ?)${VERSION_SOURCE}(?:,[<>!]=?${VERSION_SOURCE})*(?!\S)`,
  'g',
);

function isRedirectedPackageRequest(command: Command): boolean {
  return (
    command.redirections.length > 0 &&
    command.kind === 'simple' &&
    command.words.some(({ text }) => PACKAGE_REQUEST_WORDS.has(text))
  );
}

function listCommandConstraints({ span: commandSpan, redirections }: Command, source: string): Token[] {
  const offset = commandSpan.start;
  const redirectionOffsets = new Set(redirections.map(({ span }) => span.start));
  return listMatches(sliceSpan(source, commandSpan), CONSTRAINT_PATTERN)
    .map(({ text, span }) => ({ text, span: { start: offset + span.start, end: offset + span.end } }))
    .filter(({ text, span }) => redirectionOffsets.has(span.start + text.search(/[<>]/)));
}

/** Returns the unquoted package requirements, such as `numpy>=1.26`, whose `>` or `<` is parsed as a redirection. */
export function listVersionConstraints(commands: Command[], source: string): Token[] {
  return commands.filter(isRedirectedPackageRequest).flatMap((command) => listCommandConstraints(command, source));
}
