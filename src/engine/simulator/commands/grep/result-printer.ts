import { advanceOffset, getByteLength } from '../../../filesystem/utf8';
import type { Span } from '../../../syntax/span';
import type { Pattern } from '../regex/pattern';
import type { GrepOutput } from './grep-output';
import type { GrepSettings } from './grep-settings';

interface FileResult {
  name: string;
  isNameShown: boolean;
  lines: readonly string[];
  /** Ascending indexes into `lines`. */
  selectedIndexes: readonly number[];
}

interface OutputLine {
  text: string;
  lineNumber: number;
  byteOffset: number;
  isSelected: boolean;
}

function findNonEmptyMatches(line: string, pattern: Pattern): Span[] {
  const matches: Span[] = [];
  let match = pattern.findMatch(line, 0);
  while (match) {
    matches.push(match);
    const offset = match.end > match.start ? match.end : advanceOffset(line, match.end);
    match = offset < line.length ? pattern.findMatch(line, offset) : undefined;
  }
  return matches.filter(({ start, end }) => end > start);
}

function listByteOffsets(lines: readonly string[]): number[] {
  const byteOffsets = [0];
  lines.forEach((line, index) => byteOffsets.push((byteOffsets[index] ?? 0) + getByteLength(line) + 1));
  return byteOffsets;
}

export class ResultPrinter {
  private readonly settings: GrepSettings;
  private readonly pattern: Pattern;
  private readonly output: GrepOutput;
  private hasPrintedGroup = false;

  constructor(settings: GrepSettings, pattern: Pattern, output: GrepOutput) {
    this.settings = settings;
    this.pattern = pattern;
    this.output = output;
  }

  printResult(result: FileResult): void {
    const { report, shouldEndNamesWithNull } = this.settings;
    const selectedCount = result.selectedIndexes.length;
    if (report === 'lines' || report === 'matches') {
      this.printLines(result);
    } else if (report === 'count') {
      this.printName(result, ':');
      this.output.write(`${selectedCount}\n`);
    } else if (report === (selectedCount > 0 ? 'name-if-selected' : 'name-unless-selected')) {
      this.output.write(result.name, 'path');
      this.output.write(shouldEndNamesWithNull ? '\0' : '\n');
    }
  }

  /** Prints each selected line with the part of its context that has not been printed yet. */
  private printLines(result: FileResult): void {
    const { lines, selectedIndexes } = result;
    const { linesBefore, linesAfter, shouldShowByteOffsets } = this.settings;
    const byteOffsets = shouldShowByteOffsets ? listByteOffsets(lines) : [];
    let previousEnd = -1;
    selectedIndexes.forEach((selectedIndex, position) => {
      const start = Math.max(selectedIndex - linesBefore, previousEnd, 0);
      const end = Math.min(selectedIndex + linesAfter + 1, selectedIndexes[position + 1] ?? lines.length);
      if (start > previousEnd) {
        this.startGroup();
      }
      for (let index = start; index < end; index += 1) {
        const line = {
          text: lines[index] ?? '',
          lineNumber: index + 1,
          byteOffset: byteOffsets[index] ?? 0,
          isSelected: index === selectedIndex,
        };
        this.printLine(result, line);
      }
      previousEnd = end;
    });
  }

  private startGroup(): void {
    if (this.hasPrintedGroup && this.settings.groupSeparator !== undefined) {
      this.output.write(this.settings.groupSeparator, 'separator');
      this.output.write('\n');
    }
    this.hasPrintedGroup = true;
  }

  private printLine(result: FileResult, line: OutputLine): void {
    if (this.settings.report === 'matches') {
      this.printMatches(result, line);
    } else {
      this.printPrefix(result, line);
      this.printHighlightedText(line.text);
    }
  }

  private printMatches(result: FileResult, line: OutputLine): void {
    const { text } = line;
    let { byteOffset } = line;
    let previousStart = 0;
    for (const { start, end } of findNonEmptyMatches(text, this.pattern)) {
      byteOffset += getByteLength(text.slice(previousStart, start));
      previousStart = start;
      this.printPrefix(result, { ...line, byteOffset });
      this.output.write(text.slice(start, end), 'match');
      this.output.write(this.settings.lineTerminator);
    }
  }

  private printHighlightedText(text: string): void {
    let offset = 0;
    for (const { start, end } of this.output.isStyled ? findNonEmptyMatches(text, this.pattern) : []) {
      this.output.write(text.slice(offset, start));
      this.output.write(text.slice(start, end), 'match');
      offset = end;
    }
    this.output.write(text.slice(offset) + this.settings.lineTerminator);
  }

  private printPrefix(result: FileResult, { lineNumber, byteOffset, isSelected }: OutputLine): void {
    const separator = isSelected ? ':' : '-';
    this.printName(result, separator);
    if (this.settings.shouldShowLineNumbers) {
      this.printNumber(lineNumber, separator);
    }
    if (this.settings.shouldShowByteOffsets) {
      this.printNumber(byteOffset, separator);
    }
  }

  private printNumber(value: number, separator: string): void {
    this.output.write(String(value), 'line-number');
    this.output.write(separator, 'separator');
  }

  private printName({ name, isNameShown }: FileResult, separator: string): void {
    if (!isNameShown) {
      return;
    }
    this.output.write(name, 'path');
    if (this.settings.shouldEndNamesWithNull) {
      this.output.write('\0');
    } else {
      this.output.write(separator, 'separator');
    }
  }
}
