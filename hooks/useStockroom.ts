import type { Perfume, Product } from '@heartnote/domain/contracts/catalogue';
import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import type { Paged } from '@heartnote/domain/contracts/fields';
import type { Reservation } from '@heartnote/domain/contracts/reservations';
import {
  type adjustStock,
  type createProduct,
  type StockMovement,
} from '@heartnote/domain/contracts/stockroom';
import { call, download, itemsOf } from '@/api/client';
import { device } from '@/services/device/ports';
import { type Change, type Reaction, useChange } from './useChange';
import { useClientId } from './useClientId';
import { type Read, usePagedRead, useRead } from './useRead';
import { useSaveRecord } from './useSaveRecord';

export function useProductHolds(id: string): Read<Reservation[]> {
  return useRead({
    key: ['account', 'holds', id],
    fetch: () => itemsOf(call('GET /products/:id/holds', { params: { id } })),
    refreshOn: ['reservation'],
  });
}

export function useStockHistory(id: string): Read<Paged<StockMovement>> {
  return usePagedRead({
    key: ['account', 'history', id],
    fetch: (cursor) => call('GET /products/:id/history', { params: { id }, query: { cursor } }),
    refreshOn: ['stock', 'catalogue'],
  });
}

export function useArchived(): Read<Perfume[]> {
  return useRead({
    key: ['account', 'archived'],
    fetch: () => itemsOf(call('GET /products/archived', {})),
    refreshOn: ['catalogue'],
  });
}

export function useBarcodeLookup(reaction: Reaction<Product>): Change<string> {
  return useChange({ ...reaction, send: (code) => call('GET /barcodes/:code', { params: { code } }) });
}

export function useAdjustStock(
  productId: string,
  reaction: Reaction<Product>,
): Change<BodyOf<typeof adjustStock>> {
  const [id] = useClientId();
  return useChange({
    ...reaction,
    send: (body) => call('POST /products/:id/stock', { params: { id: productId }, body: { ...body, id } }),
    refreshes: ['catalogue', 'reservation'],
  });
}

export function useSaveProduct(
  existingId: string | undefined,
  reaction: Reaction<Product>,
): Change<BodyOf<typeof createProduct>> {
  return useSaveRecord(existingId, {
    ...reaction,
    create: (body) => call('POST /products', { body }),
    update: (id, body) => call('PATCH /products/:id', { params: { id }, body }),
    refreshes: ['catalogue'],
  });
}

export function useArchiveProduct(id: string, reaction: Reaction<Product>): Change<boolean> {
  return useChange({
    ...reaction,
    send: (archived) => call('PATCH /products/:id', { params: { id }, body: { archived } }),
    refreshes: ['catalogue'],
  });
}

export function useExportCatalogue(): Change<void> {
  return useChange({
    send: async () => device().files.shareCsv('catalogue.csv', await download('GET /products/export', {})),
  });
}
