import type { LocatedInvocation } from '../invocation/script-analysis';
import type { Word } from '../syntax/nodes';

const WINDOWS_NAME_PATTERN = /^(?:[A-Z][a-z]+-[A-Z][A-Za-z]+|iex|irm|iwr|powershell|.+\.(?:exe|bat|ps1))$/;
const WINDOWS_VALUE_PATTERN = /^(?:\w+=)?"?(?:\$env:|[A-Z]:\\|\.\\\w|%[A-Z_]{3,}%)/;
const WINDOWS_COMMAND_PATTERN = new RegExp(`${WINDOWS_NAME_PATTERN.source}|${WINDOWS_VALUE_PATTERN.source}`);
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
const POWERSHELL_ALIASES = new Set('cat cd cp curl dir kill ls mkdir mv ps rm rmdir sleep sort tee wget'.split(' '));

function hasWindowsArgument(argumentWords: Word[], optionPattern: RegExp): boolean {
  return argumentWords.some(({ text }) => optionPattern.test(text) || WINDOWS_VALUE_PATTERN.test(text));
}

/** Returns true for `rmdir /s /q x` and `rm -Recurse x`, which the manual entry of that name does not describe. */
export function isWindowsBuiltin({ nameWord, argumentWords, options }: LocatedInvocation): boolean {
  return (
    (CMD_NAMES.has(nameWord.text) && options.length === 0 && hasWindowsArgument(argumentWords, CMD_SWITCH_PATTERN)) ||
    (POWERSHELL_ALIASES.has(nameWord.text) && hasWindowsArgument(argumentWords, POWERSHELL_PARAMETER_PATTERN))
  );
}

export function hasWindowsSyntax(invocation: LocatedInvocation): boolean {
  const { resolution, nameWord, argumentWords } = invocation;
  if (resolution !== 'manual' && WINDOWS_COMMAND_PATTERN.test(nameWord.text)) {
    return true;
  }
  return (
    argumentWords.length > 0 &&
    (isWindowsBuiltin(invocation) || argumentWords.some(({ text }) => WINDOWS_VALUE_PATTERN.test(text)))
  );
}
