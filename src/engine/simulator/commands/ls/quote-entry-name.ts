import { escapeControlCharacters, quoteLabel, quoteNameIfNeeded } from '../support/quoting';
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

export function formatHeading(directoryPath: string, style: QuotingStyle): string {
  return `${style === 'shell-escape' ? quoteLabel(directoryPath) : quoteEntryName(directoryPath, style)}:\n`;
}
