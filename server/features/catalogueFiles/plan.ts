import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { PRODUCT_FIELDS, type ProductField } from '@heartnote/domain/productFields';
import { type Listed, ProductIndex } from './matching';
import type { Entry, Remark } from './readEntries';

export interface Write {
  /** Undefined for a new product. */
  before?: Listed;
  after: Listed;
  fields: ProductField[];
}

/** A row with no errors and no write leaves its product unchanged. */
export interface Outcome {
  row: number;
  errors: Remark[];
  warnings: Remark[];
  write?: Write;
}

export interface Counting {
  /** Each product's onHand when this file was previewed, if it was. */
  previewed: Record<string, number>;
}

type Verdict = Partial<Pick<Outcome, 'errors' | 'warnings' | 'write'>>;

const BLANK_PRODUCT = {
  barcode: null,
  sizeMl: null,
  family: '',
  notesTop: [],
  notesHeart: [],
  notesBase: [],
  description: '',
  archived: false,
  onHand: 0,
  reserved: 0,
};

function refuse(field: ProductField, message: string): Verdict {
  return { errors: [{ field, message }] };
}

function planCreation({ values }: Entry): Verdict {
  const { name, house, price } = values;
  if (name && house && price) {
    return {
      write: { after: { ...BLANK_PRODUCT, ...values, name, house, price, id: randomUUID() }, fields: [] },
    };
  }
  const missing = (['name', 'house', 'price'] as const).filter((field) => !values[field]);
  return refuse(missing[0] ?? 'name', `A new product needs a ${missing.join(' and a ')}.`);
}

function planUpdate({ values }: Entry, before: Listed, counting: Counting | undefined): Verdict {
  const after = { ...before, ...values, ...(!counting && { onHand: before.onHand }) };
  if (after.onHand !== before.onHand) {
    const previewed = counting?.previewed[before.id] ?? before.onHand;
    if (previewed !== before.onHand) {
      return refuse(
        'onHand',
        `Stock moved from ${previewed} to ${before.onHand} since the preview. Count it again.`,
      );
    }
    if (after.onHand < before.reserved) {
      return refuse(
        'onHand',
        `${after.onHand} is below the ${before.reserved} reserved. Adjust it from Stock.`,
      );
    }
  }
  const fields = PRODUCT_FIELDS.filter((field) => !isDeepStrictEqual(before[field], after[field]));
  return {
    write: fields.length > 0 ? { before, after, fields } : undefined,
    warnings: before.archived
      ? [{ field: 'name', message: 'This product is archived, and stays out of Shop.' }]
      : [],
  };
}

function planRow(entry: Entry, index: ProductIndex, counting: Counting | undefined): Verdict {
  if (entry.errors.length > 0) return { errors: entry.errors };

  const [match, ...others] = index.matches(entry);
  if (others.length > 0) {
    return refuse('name', 'Several products have this name. Add the barcode or the size.');
  }
  const earlierRow = match && index.claimOn(match)?.row;
  if (earlierRow) return refuse('name', `Row ${earlierRow} is the same product, so this row is left out.`);

  const verdict = match ? planUpdate(entry, match, counting) : planCreation(entry);
  const product = match ?? verdict.write?.after;
  if (product && !match) index.add(product);
  if (product) index.claim(product, entry);
  return verdict;
}

/** Decides what each row does, touching nothing. The preview and the import share it. */
export function planImport(entries: Entry[], products: Listed[], counting: Counting | undefined): Outcome[] {
  const index = new ProductIndex(products, entries);
  return entries.map((entry) => {
    const { errors = [], warnings = [], write } = planRow(entry, index, counting);
    return { row: entry.row, errors, warnings: [...entry.warnings, ...warnings], write };
  });
}
