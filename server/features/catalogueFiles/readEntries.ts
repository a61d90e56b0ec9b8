import { setImmediate as letOthersRun } from 'node:timers/promises';
import { SCIENTIFIC_NOTATION } from '@heartnote/domain/numbers';
import {
  bottleCount,
  type ProductDetails,
  productDetails,
  type ProductField,
} from '@heartnote/domain/productFields';
import { fold, shortened } from '@heartnote/domain/text';
import type { z } from 'zod';
import { withoutFormulaGuard } from '../../http/csv';
import type { Sheet, SheetRow } from './readSheet';

export interface Remark {
  field: ProductField;
  message: string;
}

/** What one row of the file says about a product. An empty or unusable cell leaves its value out. */
export interface Entry {
  row: number;
  values: Partial<ProductDetails & { onHand: number }>;
  errors: Remark[];
  warnings: Remark[];
}

const CELL_RULES: Record<ProductField, z.ZodType> = { ...productDetails.shape, onHand: bottleCount };
/** A product would be wrong, rather than incomplete, if one of these were left out. */
const ESSENTIAL: ProductField[] = ['name', 'house', 'price', 'onHand'];

const ROWS_BETWEEN_PAUSES = 500;

function readCell(entry: Entry, field: ProductField, cell: string): void {
  // A spreadsheet may save a barcode as the number 3350000000012.0
  const typed = field === 'barcode' ? cell.replace(/[.,]0+$/, '') : withoutFormulaGuard(cell);
  const result = CELL_RULES[field].safeParse(typed);
  if (result.success) {
    Object.assign(entry.values, { [field]: result.data });
    return;
  }

  const cause =
    field === 'barcode' && SCIENTIFIC_NOTATION.test(cell)
      ? 'The spreadsheet shortened this barcode. Format the column as text and enter it again'
      : result.error.issues[0]?.message;
  const message = `"${shortened(cell, 30)}": ${cause}.`;
  if (ESSENTIAL.includes(field)) entry.errors.push({ field, message });
  else entry.warnings.push({ field, message: `${message} This cell is left out.` });
}

function readEntry(
  { number, cells }: SheetRow,
  fields: (ProductField | null)[],
  sizeUnit: string,
): Entry | undefined {
  const filled = fields.flatMap((field, index) => {
    const cell = cells[index]?.trim();
    return field && cell ? [{ field, cell }] : [];
  });
  const last = filled.at(-1);
  if (!last) return undefined;

  const entry: Entry = { row: number, values: {}, errors: [], warnings: [] };
  if (cells.slice(fields.length).some(Boolean)) {
    const message =
      'This row has more cells than the header. Put text that holds a separator in quotation marks.';
    entry.errors.push({ field: last.field, message });
  } else {
    for (const { field, cell } of filled) {
      readCell(entry, field, field === 'sizeMl' && /\d$/.test(cell) ? `${cell} ${sizeUnit}` : cell);
    }
  }
  return entry;
}

export function nameKeyOf({ house = '', name = '' }: Entry['values']): string {
  return fold(`${house} | ${name}`);
}

function contradict(a: Entry['values'], b: Entry['values']): boolean {
  return (['name', 'house', 'sizeMl'] as const).some(
    (key) => a[key] && b[key] && fold(String(a[key])) !== fold(String(b[key])),
  );
}

/** A barcode that the file gives to different products cannot say which of them it means. */
function dropSharedBarcodes(entries: Entry[]): void {
  const firstWith = new Map<string, Entry['values']>();
  const shared = new Set<string>();
  for (const { values } of entries) {
    if (!values.barcode) continue;
    const first = firstWith.get(values.barcode) ?? values;
    firstWith.set(values.barcode, first);
    if (first !== values && contradict(first, values)) shared.add(values.barcode);
  }
  for (const { values, warnings } of entries) {
    if (!values.barcode || !shared.has(values.barcode)) continue;
    const message = `The file gives ${values.barcode} to several different products. This cell is left out.`;
    warnings.push({ field: 'barcode', message });
    delete values.barcode;
  }
}

export async function readEntries(sheet: Sheet, fields: (ProductField | null)[]): Promise<Entry[]> {
  const sizeUnit = /\b(oz|cl|g|grams)\b/i.exec(sheet.headers[fields.indexOf('sizeMl')] ?? '')?.[0] ?? 'ml';
  const entries: Entry[] = [];
  for (const [index, row] of sheet.rows.entries()) {
    const entry = readEntry(row, fields, sizeUnit);
    if (entry) entries.push(entry);
    if (index % ROWS_BETWEEN_PAUSES === 0) await letOthersRun();
  }
  dropSharedBarcodes(entries);
  return entries;
}
