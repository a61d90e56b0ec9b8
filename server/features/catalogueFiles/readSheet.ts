import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { IMPORT_LIMITS, type ImportLimit, explainImportLimit } from '@heartnote/domain/limits';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { invalid, Refusal } from '../../http/refusal';
import { fieldsOf } from './headers';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  headers: string[];
  rows: SheetRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 30;

const CHUNK_BYTES = 64 * 1024;

const LENIENT: Options = {
  bom: true,
  ltrim: true,
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** The header is the row, under any delimiter, that names the most fields; failing that, the widest one. */
function findHeader(file: Buffer): { delimiter: string; number: number; cells: string[] } | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { ...LENIENT, delimiter, to: ROWS_SEARCHED_FOR_HEADER, skip_records_with_error: true };
    return parseAtOnce(file.subarray(0, CHUNK_BYTES), options).map((cells, index) => {
      const named = fieldsOf(cells.slice(0, IMPORT_LIMITS.columns)).filter(Boolean).length;
      const width = cells.filter(Boolean).length;
      return { delimiter, number: index + 1, cells, named: named > 1 ? named : 0, width };
    });
  });
  return candidates
    .filter(({ width }) => width > 0)
    .sort((a, b) => b.named - a.named || b.width - a.width)[0];
}

/** A large file is read in pieces, so that reservations go on meanwhile. */
async function* piecesOf(file: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < file.length; start += CHUNK_BYTES) {
    yield file.subarray(start, start + CHUNK_BYTES);
    await letOthersRun();
  }
}

function tooLarge(limit: ImportLimit): Refusal {
  return new Refusal('too_large', explainImportLimit(limit));
}

function unclosedQuote(row: number): Refusal {
  return invalid('file', `Row ${row} opens a quotation mark that is never closed`);
}

/** An unclosed quotation mark runs on to the next one, and stays in the cell. A meant one is doubled in the file. */
function hasSwallowedRows(cell: string, file: Buffer): boolean {
  return cell.startsWith('"') && /[\r\n]/.test(cell) && !file.includes(cell.replaceAll('"', '""'));
}

async function readRows(file: Buffer, delimiter: string, headerNumber: number): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let number = headerNumber;
  const parser = Readable.from(piecesOf(file)).pipe(parse({ ...LENIENT, delimiter, from: headerNumber + 1 }));
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      number += 1;
      if (cells.some((cell) => hasSwallowedRows(cell, file))) throw unclosedQuote(number);
      if (cells.some(Boolean)) rows.push({ number, cells });
      // Empty rows do not count towards the limit, but there must be an end to them too.
      if (rows.length > IMPORT_LIMITS.rows || number > 5 * IMPORT_LIMITS.rows) {
        throw tooLarge('rows');
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unclosedQuote(parser.info.records + 1);
  }
  return rows;
}

export async function readSheet(file: Buffer): Promise<Sheet> {
  if (file.length > IMPORT_LIMITS.bytes) throw tooLarge('bytes');
  if (!isUtf8(file)) {
    throw invalid('file', 'This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8"');
  }

  const header = findHeader(file);
  if (!header) {
    throw invalid('file', 'This file is empty. It needs a row of column names, then a row for each product');
  }
  if (header.cells.length > IMPORT_LIMITS.columns) throw tooLarge('columns');
  return {
    headers: header.cells.map((cell) => cell.trim()),
    rows: await readRows(file, header.delimiter, header.number),
  };
}
