import type { OutputStream } from '../../streams';
import { getDisplayWidth } from '../support/display-width';
import type { Cell } from './cells';
import type { LsSettings } from './ls-settings';

const COLUMN_GAP = 2;
const MIN_COLUMN_WIDTH = 1 + COLUMN_GAP;

function getCellWidth({ prefix, name, indicator }: Cell): number {
  return prefix.length + getDisplayWidth(name) + indicator.length;
}

function writeCell({ prefix, name, style, indicator }: Cell, separator: string, stdout: OutputStream): void {
  if (style) {
    stdout.write(prefix);
    stdout.write(name, style);
    stdout.write(indicator + separator);
  } else {
    stdout.write(prefix + name + indicator + separator);
  }
}

/** Returns the tabs and spaces that move the cursor from `startColumn` to `endColumn`. */
function createPadding(startColumn: number, endColumn: number, tabWidth: number): string {
  let padding = '';
  let column = startColumn;
  while (column < endColumn) {
    const shouldUseTab = tabWidth > 0 && Math.floor(endColumn / tabWidth) > Math.floor((column + 1) / tabWidth);
    padding += shouldUseTab ? '\t' : ' ';
    column += shouldUseTab ? tabWidth - (column % tabWidth) : 1;
  }
  return padding;
}

/** Returns the width of each of `columnCount` columns, including the gap after all but the last. */
function measureColumns(cellWidths: readonly number[], columnCount: number, isVertical: boolean): number[] {
  const rowCount = Math.ceil(cellWidths.length / columnCount);
  const columnWidths = new Array<number>(columnCount).fill(MIN_COLUMN_WIDTH);
  cellWidths.forEach((cellWidth, cellIndex) => {
    const columnIndex = isVertical ? Math.floor(cellIndex / rowCount) : cellIndex % columnCount;
    const gap = columnIndex === columnCount - 1 ? 0 : COLUMN_GAP;
    columnWidths[columnIndex] = Math.max(columnWidths[columnIndex] ?? 0, cellWidth + gap);
  });
  return columnWidths;
}

/** Returns the column widths of the layout with the most columns that is narrower than the line. */
function fitColumns(cellWidths: readonly number[], { layout, lineWidth }: LsSettings): number[] {
  const maxCount = Math.min(cellWidths.length, Math.ceil(lineWidth / MIN_COLUMN_WIDTH));
  for (let columnCount = maxCount; columnCount > 1; columnCount -= 1) {
    const columnWidths = measureColumns(cellWidths, columnCount, layout === 'vertical');
    const totalWidth = columnWidths.reduce((sum, width) => sum + width);
    // GNU ls checks the fit only after a column has grown past its minimum.
    if (totalWidth < lineWidth || totalWidth === columnCount * MIN_COLUMN_WIDTH) {
      return columnWidths;
    }
  }
  return [lineWidth];
}

function writeGrid(cells: readonly Cell[], settings: LsSettings, stdout: OutputStream): void {
  const columnWidths = fitColumns(cells.map(getCellWidth), settings);
  const rowCount = Math.ceil(cells.length / columnWidths.length);
  const [rowStride, columnStride] = settings.layout === 'vertical' ? [1, rowCount] : [columnWidths.length, 1];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    const row = columnWidths.flatMap((_width, index) => cells[rowIndex * rowStride + index * columnStride] ?? []);
    let columnStart = 0;
    row.forEach((cell, columnIndex) => {
      const cellEnd = columnStart + getCellWidth(cell);
      columnStart += columnWidths[columnIndex] ?? 0;
      const isLast = columnIndex === row.length - 1;
      writeCell(cell, isLast ? '\n' : createPadding(cellEnd, columnStart, settings.tabWidth), stdout);
    });
  }
}

/** Writes `separator` and a space between cells, with a newline for the space where the next cell would not fit. */
function writeWrapped(cells: readonly Cell[], separator: string, lineWidth: number, stdout: OutputStream): void {
  let column = 0;
  cells.forEach((cell, index) => {
    const nextCell = cells[index + 1];
    column += getCellWidth(cell) + COLUMN_GAP;
    if (nextCell && column + getCellWidth(nextCell) < lineWidth) {
      writeCell(cell, `${separator} `, stdout);
    } else {
      writeCell(cell, nextCell ? `${separator}\n` : '\n', stdout);
      column = 0;
    }
  });
}

export function writeCells(cells: readonly Cell[], settings: LsSettings, stdout: OutputStream): void {
  const { layout, lineWidth } = settings;
  if (layout === 'verbose' || layout === 'single-column') {
    cells.forEach((cell) => writeCell(cell, '\n', stdout));
  } else if (layout === 'commas' || lineWidth === Infinity) {
    writeWrapped(cells, layout === 'commas' ? ',' : ' ', lineWidth, stdout);
  } else {
    writeGrid(cells, settings, stdout);
  }
}
