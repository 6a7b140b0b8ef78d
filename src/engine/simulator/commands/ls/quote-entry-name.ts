import { escapeControlCharacters } from '../../../expansion/control-characters';
import { quoteLabel, quoteNameIfNeeded } from '../support/quoting';
import type { QuotingStyle } from './ls-settings';

export function quoteEntryName(name: string, style: QuotingStyle): string {
  switch (style) {
    case 'literal':
      return name;
    case 'printable':
      return name.replace(/\p{Cc}/gu, '?');
    case 'shell-escape':
      return quoteNameIfNeeded(name);
    case 'c':
      return `"${escapeControlCharacters(name).replace(/"/g, '\\"')}"`;
    case 'escape':
      return escapeControlCharacters(name).replace(/ /g, '\\ ');
  }
}

/** Unlike an entry, a heading has its colons quoted, and its spaces unescaped in the `escape` style. */
export function quoteHeading(directoryPath: string, style: QuotingStyle): string {
  switch (style) {
    case 'shell-escape':
      return quoteLabel(directoryPath);
    case 'c':
      return quoteEntryName(directoryPath, style).replaceAll(':', '\\:');
    case 'escape':
      return escapeControlCharacters(directoryPath).replaceAll(':', '\\:');
    default:
      return quoteEntryName(directoryPath, style);
  }
}
