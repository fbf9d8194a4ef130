import { parse } from 'papaparse';
import type { ImportNotice } from './importedProfile';

// Tab comes first so that a table with one column keeps the commas and semicolons inside its values.
const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;

export interface CsvRow {
  /** Such as "Positions.csv, row 3", as a spreadsheet numbers it. */
  location: string;
  /** Returns the trimmed value, or "" when the row or the table lacks the column. */
  getCell(columnName: string): string;
}

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  columnKeys: string[];
}

function toColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[\s_-]/g, '');
}

export function hasColumn({ columnKeys }: CsvHeader, columnName: string): boolean {
  return columnKeys.includes(toColumnKey(columnName));
}

/** Returns each leading row under each delimiter. Notes above the header defeat Papa Parse's own delimiter guess. */
export function listHeaderCandidates(text: string): CsvHeader[] {
  return DELIMITERS.flatMap((delimiter) => {
    const { data } = parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.map((cells, rowIndex) => ({ delimiter, rowIndex, columnKeys: cells.map(toColumnKey) }));
  });
}

/** False for an empty row, a ruled line and a repeated header. */
function isDataRow(cells: string[], { columnKeys }: CsvHeader): boolean {
  const rowKey = cells.map(toColumnKey).join('');
  return /[\p{L}\p{N}]/u.test(rowKey) && rowKey !== columnKeys.join('');
}

function getRowDefect(cells: string[], header: CsvHeader, hasQuoteError: boolean): string | undefined {
  if (hasQuoteError) return 'A quotation mark is out of place, which can also hide the rows after it.';
  const hasExtraCells = cells.slice(header.columnKeys.length).some((cell) => cell.trim() !== '');
  return hasExtraCells ? 'It has more values than the header has columns.' : undefined;
}

/** Returns the rows below `header`. A malformed row becomes a notice. */
export function readCsvRows(
  fileName: string,
  text: string,
  header: CsvHeader,
): { rows: CsvRow[]; notices: ImportNotice[] } {
  const { data, errors } = parse<string[]>(text, { delimiter: header.delimiter });
  const errorRowIndexes = new Set(errors.map((error) => error.row));
  const rows: CsvRow[] = [];
  const notices: ImportNotice[] = [];
  data.forEach((cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || !isDataRow(cells, header)) return;
    const location = `${fileName}, row ${rowIndex + 1}`;
    const reason = getRowDefect(cells, header, errorRowIndexes.has(rowIndex));
    if (reason) {
      notices.push({ outcome: 'skipped', subject: location, reason });
    } else {
      rows.push({ location, getCell: (name) => cells[header.columnKeys.indexOf(toColumnKey(name))]?.trim() ?? '' });
    }
  });
  return { rows, notices };
}
