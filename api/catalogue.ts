import { type listProducts, type Perfume } from '@heartnote/domain/contracts/catalogue';
import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import { exchange } from './http';

export interface Catalogue {
  etag: string | undefined;
  perfumes: Perfume[];
}

/** An unchanged catalogue comes back as the same object, so nothing is indexed, drawn or saved again. */
export async function fetchCatalogue(storeId: string, known: Catalogue | undefined): Promise<Catalogue> {
  const { status, data, headers } = await exchange<OutputOf<typeof listProducts>>(
    'GET /products',
    { query: { storeId } },
    { headers: { 'if-none-match': known?.etag }, validateStatus: (code) => code === 200 || code === 304 },
  );
  return known && status === 304 ? known : { etag: headers.etag as string | undefined, perfumes: data.items };
}
