import type { LocatedInvocation, PipeSources, ScriptAnalysis } from '../invocation/script-analysis';
import type { Word } from '../syntax/nodes';
import { sliceSpan } from '../syntax/span';
import type { ParsedPaste } from './paste/parse-paste';

const POWERSHELL_NAME_PATTERN = /^(?:[A-Z][a-z]+-[A-Z][A-Za-z]+|irm|iwr|\$env:.+)$/;
const WINDOWS_PROGRAM_PATTERN = /^(?:powershell|.+\.(?:exe|bat|ps1))$/;
const WINDOWS_VALUE_PATTERN = /^(?:\w+=)?"?(?:\$[Ee]nv:|\$\{[Ee]nv:[A-Z]|[A-Z]:\\|\.\\\w|%[A-Z_]{3,}%)/;
const WINDOWS_COMMAND_PATTERN = new RegExp(
  `${POWERSHELL_NAME_PATTERN.source}|${WINDOWS_PROGRAM_PATTERN.source}|${WINDOWS_VALUE_PATTERN.source}`,
);
/** Matches the prompts `PS>` and `C:\dir>`, and a fence that names a Windows shell. */
const WINDOWS_DECORATION_PATTERN = /(?:PS|[A-Z]:\\.*)>|^[`~]+ ?(?:powershell|pwsh|ps1|cmd|bat)$/;
const CMD_SWITCH_PATTERN = /^\/[A-Za-z?](?::\w*)?$/;
const POWERSHELL_PARAMETER_PATTERN =
  /^-(?:Recurse|Force|(?:Literal)?Path|ItemType|Destination|Filter|Uri|OutFile|UseBasicParsing|ErrorAction)$/;

/** Commands of cmd, which take switches such as `/s`. */
const CMD_NAMES = new Set(
  'copy date del dir erase fc find format more move ping rd rmdir robocopy set shutdown sort taskkill timeout tree type where xcopy'.split(
    ' ',
  ),
);
/** Unix command names that PowerShell gives to commands of its own. */
const POWERSHELL_ALIASES = new Set(
  'cat cd compare cp curl diff dir fc gm iex kill ls man mkdir mv ps rm rmdir set sl sleep sort tee type wget'.split(
    ' ',
  ),
);

function hasWindowsArgument(argumentWords: Word[], optionPattern: RegExp): boolean {
  return argumentWords.some(({ text }) => optionPattern.test(text) || WINDOWS_VALUE_PATTERN.test(text));
}

/** Returns true for `rmdir /s /q x` and `rm -Recurse x`, which the manual entry of that name does not describe. */
function hasBuiltinSyntax({ nameWord, argumentWords, options }: LocatedInvocation): boolean {
  return (
    (CMD_NAMES.has(nameWord.text) && options.length === 0 && hasWindowsArgument(argumentWords, CMD_SWITCH_PATTERN)) ||
    (POWERSHELL_ALIASES.has(nameWord.text) && hasWindowsArgument(argumentWords, POWERSHELL_PARAMETER_PATTERN))
  );
}

function isAmbiguousName({ nameWord }: LocatedInvocation): boolean {
  return CMD_NAMES.has(nameWord.text) || POWERSHELL_ALIASES.has(nameWord.text);
}

/** Elixir's `iex` is interactive, so an `iex` after a pipe is PowerShell's. */
function isPowerShellCommand({ nameWord, node }: LocatedInvocation, pipeSources: PipeSources): boolean {
  return nameWord.text === 'iex' ? pipeSources.has(node) : POWERSHELL_NAME_PATTERN.test(nameWord.text);
}

function hasWindowsDecoration({ source, decorations }: ParsedPaste): boolean {
  return decorations.some(
    ({ kind, span }) =>
      (kind === 'prompt' || kind === 'fence') && WINDOWS_DECORATION_PATTERN.test(sliceSpan(source, span)),
  );
}

/** Returns the commands of PowerShell or cmd that share only their name with a Unix command. */
export function findWindowsBuiltins(
  paste: ParsedPaste,
  { invocations, pipeSources }: ScriptAnalysis,
): Set<LocatedInvocation> {
  const candidates = invocations.filter(isAmbiguousName);
  if (candidates.length === 0) {
    return new Set();
  }
  const isWindowsPaste =
    hasWindowsDecoration(paste) || invocations.some((invocation) => isPowerShellCommand(invocation, pipeSources));
  // A wrapper such as `ssh` or `docker exec` runs the Unix command even from Windows.
  return new Set(
    candidates.filter((candidate) => (isWindowsPaste && !candidate.wrapper) || hasBuiltinSyntax(candidate)),
  );
}

export function hasWindowsSyntax({ resolution, nameWord, argumentWords }: LocatedInvocation): boolean {
  return (
    (resolution !== 'manual' && WINDOWS_COMMAND_PATTERN.test(nameWord.text)) ||
    argumentWords.some(({ text }) => WINDOWS_VALUE_PATTERN.test(text))
  );
}
