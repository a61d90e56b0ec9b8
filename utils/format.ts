import { oncePerName } from '@heartnote/domain/memo';
import { shortened } from '@heartnote/domain/text';

const priceFormatsOf = oncePerName((currency) => {
  const withDecimals = (digits: number): Intl.NumberFormat =>
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  return { whole: withDecimals(0), exact: withDecimals(2) };
});

/** "$128" or "$89.50" */
export function formatPrice(price: string, currency: string): string {
  return priceFormatsOf(currency)[price.endsWith('.00') ? 'whole' : 'exact'].format(Number(price));
}

/** Joins the parts that are present: "50 ml · Woody". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatSize(sizeMl: number | null): string | null {
  return sizeMl ? `${sizeMl} ml` : null;
}

/** "2 × 50 ml" */
export function formatQuantity(qty: number, sizeMl: number | null): string {
  return `${qty} × ${formatSize(sizeMl) ?? 'bottle'}`;
}

/** "Nord & Vale" gives "NV". */
export function initialsOf(name: string): string {
  const words = name.split(/[\s&+-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** For a name that shares its line with other facts. */
export function shortName(name: string): string {
  return shortened(name, 32);
}
