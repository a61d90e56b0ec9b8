import type { Db } from '../../db/connect';
import type { ProductRow } from '../catalogue/products';
import { type Entry, nameKeyOf } from './readEntries';

export type Listed = Omit<ProductRow, 'storeId' | 'version' | 'updatedAt'>;

/** The products that a row could match, so that a short file neither reads nor locks the whole catalogue. */
export async function idsNamedIn(db: Db, storeId: string, entries: Entry[]): Promise<string[]> {
  const named = new Set(entries.flatMap(({ values }) => [nameKeyOf(values), values.barcode]));
  const products = await db
    .selectFrom('products')
    .select(['id', 'barcode', 'house', 'name'])
    .where('storeId', '=', storeId)
    .execute();
  return products
    .filter((it) => (it.barcode && named.has(it.barcode)) || named.has(nameKeyOf(it)))
    .map(({ id }) => id);
}

/** The store's products, and those that earlier rows will create, ready to be matched with rows. */
export class ProductIndex {
  private readonly byBarcode = new Map<string, Listed>();
  private readonly byName = new Map<string, Listed[]>();
  private readonly claims = new Map<string, Entry>();
  private readonly rowsPerName = new Map<string, number>();

  constructor(products: Listed[], entries: Entry[]) {
    for (const key of entries.map(({ values }) => nameKeyOf(values))) {
      this.rowsPerName.set(key, (this.rowsPerName.get(key) ?? 0) + 1);
    }
    for (const product of products) this.add(product);
  }

  add(product: Listed): void {
    if (product.barcode) this.byBarcode.set(product.barcode, product);
    const key = nameKeyOf(product);
    const namesakes = this.byName.get(key) ?? [];
    namesakes.push(product);
    this.byName.set(key, namesakes);
  }

  claim(product: Listed, entry: Entry): void {
    this.claims.set(product.id, entry);
  }

  /** The row that has already spoken for this product. */
  claimOn(product: Listed): Entry | undefined {
    return this.claims.get(product.id);
  }

  /** By barcode or, where either side has none, by house, name and size. */
  matches({ values, warnings }: Entry): Listed[] {
    const scanned = values.barcode ? this.byBarcode.get(values.barcode) : undefined;
    if (scanned) return [scanned];

    const key = nameKeyOf(values);
    const hasBarcode = (product: Listed): boolean =>
      Boolean(product.barcode ?? this.claimOn(product)?.values.barcode);
    const namesakes = (this.byName.get(key) ?? []).filter((it) => !values.barcode || !hasBarcode(it));
    const sameSize = namesakes.filter(({ sizeMl }) => sizeMl === (values.sizeMl ?? null));
    const withoutBarcode = sameSize.filter(({ barcode }) => !barcode);
    if (sameSize.length > 0) return withoutBarcode.length > 0 ? withoutBarcode : sameSize;

    // A price list with no sizes still means the products that it names.
    const namesNoSize = !values.sizeMl && !warnings.some(({ field }) => field === 'sizeMl');
    return namesNoSize && this.rowsPerName.get(key) === 1 ? namesakes : [];
  }
}
