import type { ImportReport } from './contracts/catalogueFiles';
import { FIELD_LABELS } from './productFields';

/** "New · 4 in stock", or "Price, Quantity 5 → 3". */
export function describeChange({ action, fields, quantity }: ImportReport['changes'][number]): string {
  if (action === 'create') return `New · ${quantity?.to ?? 0} in stock`;
  const movement = quantity ? ` ${quantity.from} → ${quantity.to}` : '';
  return fields.map((field) => FIELD_LABELS[field] + (field === 'onHand' ? movement : '')).join(', ');
}
