import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

// Apostrophes that the text already starts with are counted, so that the guard can be taken off exactly.
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

function guardFormula(cell: string): string {
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** Spreadsheets open it as UTF-8 and run none of its cells, even where they split at semicolons. */
export function toCsv(rows: unknown[][]): string {
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\n]/,
    cast: { string: guardFormula },
  });
}

export function sendCsv(reply: FastifyReply, fileName: string, csv: string): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(csv);
}
