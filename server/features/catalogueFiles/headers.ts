import { FIELD_LABELS, PRODUCT_FIELDS, type ProductField } from '@heartnote/domain/productFields';
import { wordsOf } from '@heartnote/domain/text';

/** Beside each field's own name and label. Where a file has two of them, the earlier one here is taken. */
const OTHER_NAMES: Record<ProductField, string> = {
  barcode: 'variant barcode, ean, ean 13, ean code, gtin, gtin 13, upc, upc a, upc code, ean upc, upc ean',
  name: 'product name, title, product title, item name, perfume name, fragrance name, perfume, fragrance, product, item',
  house: 'brand, brand name, perfume house, designer, maker, manufacturer, vendor',
  sizeMl: 'size, ml, volume, volume ml, bottle size, capacity',
  price: 'variant price, retail price, selling price, regular price, unit price, retail, rrp, msrp',
  family: 'fragrance family, scent family, olfactory family, olfactive family',
  notesTop: 'top, top note, head notes, head, opening notes',
  notesHeart: 'heart, heart note, middle notes, middle note, middle, mid notes, notes middle',
  notesBase: 'base, base note, bottom notes, dry down',
  description: 'product description, desc, details',
  onHand:
    'qty, stock, quantity on hand, qty on hand, stock quantity, stock qty, variant inventory qty, inventory, count',
};

function keyOf(header: string): string {
  return wordsOf(header).join('');
}

const KNOWN_HEADERS = new Map(
  PRODUCT_FIELDS.flatMap((field) =>
    [field, FIELD_LABELS[field], ...OTHER_NAMES[field].split(',')].map(
      (name, rank) => [keyOf(name), { field, rank }] as const,
    ),
  ),
);

/** The field of each header, or null. A unit in brackets, as in "Price (USD)", is ignored. */
export function fieldsOf(headers: string[]): (ProductField | null)[] {
  const known = headers
    .map((header) => header.slice(0, 100).normalize('NFKC'))
    .map(
      (header) => KNOWN_HEADERS.get(keyOf(header)) ?? KNOWN_HEADERS.get(keyOf(header.replace(/[([].*/, ''))),
    );
  const best = known.filter((it) => it !== undefined).toSorted((a, b) => a.rank - b.rank);
  return known.map((it, index) =>
    it && known.indexOf(best.find(({ field }) => field === it.field)) === index ? it.field : null,
  );
}
