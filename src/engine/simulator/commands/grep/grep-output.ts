import { getOptionValue } from '../../../invocation/invocation';
import type { OutputStream, TextStyle } from '../../streams';
import type { CommandRun } from '../support/define-command';
import { WHEN_KEYWORDS } from '../support/option-values';

export interface GrepOutput {
  /** False if `write` ignores styles, in which case matches need not be located. */
  isStyled: boolean;
  write: OutputStream['write'];
}

/** The default SGR parameters of GREP_COLORS. */
const SGR_PARAMETERS: Partial<Record<TextStyle, string>> = {
  match: '01;31',
  path: '35',
  'line-number': '32',
  separator: '36',
};

function addEscapeSequences(text: string, style: TextStyle | undefined): string {
  return style ? `\x1b[${SGR_PARAMETERS[style]}m\x1b[K${text}\x1b[m\x1b[K` : text;
}

/**
 * A terminal with color gets styles by default, as under the usual alias `grep --color=auto`. Returns undefined for an
 * unknown value of `--color`.
 */
export function createGrepOutput({
  invocation,
  context: { stdout, isColorEnabled },
}: CommandRun): GrepOutput | undefined {
  const value = getOptionValue(invocation, '--color')?.toLowerCase() ?? 'auto';
  const colorWhen = WHEN_KEYWORDS.find((synonyms) => synonyms.some((keyword) => keyword === value))?.[0];
  if (colorWhen === undefined) {
    return undefined;
  }
  if (isColorEnabled && stdout.isTerminal && colorWhen !== 'never') {
    return { isStyled: true, write: (text, style) => stdout.write(text, style) };
  }
  return colorWhen === 'always'
    ? { isStyled: true, write: (text, style) => stdout.write(addEscapeSequences(text, style)) }
    : { isStyled: false, write: (text) => stdout.write(text) };
}
