import {parse} from 'csv-parse/sync';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';

const DECIMAL_NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

const FIRST_DELIMITER_PATTERN = /\S *([,;\t])/;

/** One data line of a CSV file. Its errors name the file, the line and the value. */
export class CsvRow {
  constructor(
    private readonly source: string,
    private readonly columnIndexes: ReadonlyMap<string, number>,
    private readonly cells: readonly string[],
  ) {}

  getText(column: string): string {
    return this.cells[this.columnIndexes.get(column) ?? -1] ?? '';
  }

  getNumber(column: string): number {
    const text = this.getText(column);
    const value = Number(text);
    if (!DECIMAL_NUMBER_PATTERN.test(text) || !Number.isFinite(value)) {
      throw this.createError(column, 'a number');
    }
    return value;
  }

  /** Returns null for an empty cell or an absent column. */
  getOptionalNumber(column: string): number | null {
    return this.getText(column) === '' ? null : this.getNumber(column);
  }

  createError(column: string, expected: string): Error {
    return new Error(
      `${this.source}: ${column} is "${this.getText(column)}"; expected ${expected}`,
    );
  }
}

interface ParsedLine {
  lineNumber: number;
  cells: string[];
}

function findCsvFile(directory: string, tableName: string): string {
  const filePath = [`${tableName}.csv`, `${tableName}.csv.gz`]
    .map(fileName => path.join(directory, fileName))
    .find(candidate => existsSync(candidate));
  if (filePath === undefined) {
    throw new Error(`${directory}: found neither ${tableName}.csv nor ${tableName}.csv.gz`);
  }
  return filePath;
}

function parseLines(filePath: string): ParsedLine[] {
  const lines: ParsedLine[] = [];
  try {
    const storedBytes = readFileSync(filePath);
    const bytes = filePath.endsWith('.gz') ? gunzipSync(storedBytes) : storedBytes;
    parse(bytes, {
      delimiter: FIRST_DELIMITER_PATTERN.exec(bytes.toString('latin1'))?.[1],
      bom: true,
      trim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (cells, context) => {
        lines.push({lineNumber: context.lines, cells});
        return null;
      },
    });
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, {cause: error});
  }
  return lines;
}

function indexColumns(
  filePath: string,
  {lineNumber, cells}: ParsedLine,
  requiredColumns: readonly string[],
): Map<string, number> {
  const names = cells.map(cell => cell.toLowerCase());
  for (const column of requiredColumns) {
    if (names.filter(name => name === column).length !== 1) {
      throw new Error(
        `${filePath}, line ${lineNumber}: the header is "${cells.join(',')}"; ` +
          `expected one ${column} column`,
      );
    }
  }
  return new Map(names.map((name, index) => [name, index]));
}

/** Reads `<tableName>.csv` or `<tableName>.csv.gz`. Columns are found by their header names. */
export function readCsvTable(
  directory: string,
  tableName: string,
  requiredColumns: readonly string[],
): CsvRow[] {
  const filePath = findCsvFile(directory, tableName);
  const [header, ...dataLines] = parseLines(filePath);
  if (header === undefined) {
    throw new Error(
      `${filePath}, line 1: the file is empty; expected ${requiredColumns.join(',')}`,
    );
  }
  const columnIndexes = indexColumns(filePath, header, requiredColumns);
  // A spreadsheet may append empty columns to any line.
  const columnCount = header.cells.findLastIndex(name => name !== '') + 1;
  return dataLines.map(({lineNumber, cells}) => {
    const source = `${filePath}, line ${lineNumber}`;
    const extraCells = cells.slice(columnCount);
    if (cells.length < columnCount || extraCells.some(cell => cell !== '')) {
      throw new Error(
        `${source}: "${cells.join(',')}" has ${cells.length} values; expected ${columnCount}`,
      );
    }
    return new CsvRow(source, columnIndexes, cells);
  });
}
