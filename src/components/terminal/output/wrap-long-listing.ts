import { getLineText, type OutputLine } from './output-lines';

/** The mode, link count, owner, group and size in a line of `ls -l`, up to the space before the date. */
const ATTRIBUTES_PATTERN = /^[-bcdlps][-rwxsStT]{9}(?: +\S+){2,5}?(?= [A-Z][a-z]{2} [ \d]\d )/;
const INDENTED_LINE_BREAK = '\n ';

function wrapBeforeDate(line: OutputLine): OutputLine {
  const breakOffset = ATTRIBUTES_PATTERN.exec(getLineText(line))?.[0].length;
  if (breakOffset === undefined) {
    return line;
  }
  let segmentStart = 0;
  return line.map(({ text, style }) => {
    const index = breakOffset - segmentStart;
    segmentStart += text.length;
    const hasBreak = index >= 0 && index < text.length;
    return { text: hasBreak ? text.slice(0, index) + INDENTED_LINE_BREAK + text.slice(index) : text, style };
  });
}

/**
 * If a line of `ls -l` exceeds `columnCount`, wraps all of them before the date, so that the columns stay aligned.
 * Otherwise returns `lines` itself.
 */
export function wrapLongListing(lines: readonly OutputLine[], columnCount: number): readonly OutputLine[] {
  const isTooWide = lines.map(getLineText).some((text) => text.length > columnCount && ATTRIBUTES_PATTERN.test(text));
  return isTooWide ? lines.map(wrapBeforeDate) : lines;
}
