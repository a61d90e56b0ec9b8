import { fold, latinDigits } from './text';

export type NumberReading = { value: number } | { problem: string };

const PLAIN = /^(\d*)(?:[.,](\d+))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
export const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d{1,2}$/i;
const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Reads 1250, 1,250.00, 1.250,00 and 1 250,00 alike. "1,250" could be either of two numbers, so it is refused. */
function readNumber(typed: string): NumberReading {
  const compact = latinDigits(typed.normalize('NFKC'))
    .replace(/[\s'’\u066c]/g, '')
    .replace('\u066b', '.');
  if (/^[-−(]|[-−]$/.test(compact) && /\d/.test(compact)) return { problem: 'Cannot be negative' };

  if (SCIENTIFIC_NOTATION.test(compact)) return { value: Number(compact.replace(',', '.')) };
  const [, before, after] = AMBIGUOUS.exec(compact) ?? [];
  if (before) {
    return {
      problem: `Could mean ${before}${after} or ${Number(`${before}.${after}`)}. Write it as one of those`,
    };
  }
  const grouped = GROUPED.exec(compact);
  const [whole, fraction] = grouped ? [grouped[1], grouped[3]] : (PLAIN.exec(compact)?.slice(1) ?? []);
  if (!whole && !fraction) return { problem: 'Must be a number' };
  return { value: Number(`${whole?.replace(/\D/g, '')}.${fraction ?? 0}`) };
}

const CURRENCY_MARK = String.raw`(?:[a-z]{0,3}[$¢£¥\u20a0-\u20bf]|[a-z]{2,3}\.?|zł|kč|r)`;
const AROUND_PRICE = new RegExp(`^${CURRENCY_MARK}|([.,][-–]+)?\\s*${CURRENCY_MARK}?$`, 'gi');

export function readPrice(typed: string): NumberReading {
  return readNumber(typed.trim().replace(AROUND_PRICE, ''));
}

export function readCount(typed: string): NumberReading {
  return readNumber(typed.replace(/(pcs?|pieces?|units?|bottles?|x)\.?\s*$/i, ''));
}

const ML_PER_UNIT: Record<string, number> = { ml: 1, cl: 10, l: 1000, oz: 29.57 };

/** Ounces on a box are a rounding of one of these: 3.3 and 3.4 oz are both 100 ml. */
const BOTTLE_SIZES = [5, 10, 15, 20, 25, 30, 35, 40, 50, 60, 75, 80, 90, 100, 120, 125, 150, 200, 250];

/** Whole millilitres, from "50", "7.5 ml", "10cl", "1.7 fl oz" or "3.4 oz / 100 ml". */
export function readSize(typed: string): NumberReading {
  const text = fold(typed);
  const [, amount = text, unit = 'ml'] =
    /([-\d.][\d.,]*) ?(ml|cl|l)\b/.exec(text) ?? /([-\d.][\d.,]*) ?(?:fl\.? ?)?(oz)\b/.exec(text) ?? [];
  const reading = readNumber(amount);
  if ('problem' in reading) return { problem: 'Must be a size in ml' };
  const ml = reading.value * (ML_PER_UNIT[unit] ?? 1);
  const nearest = BOTTLE_SIZES.reduce((best, size) =>
    Math.abs(size - ml) < Math.abs(best - ml) ? size : best,
  );
  return { value: unit === 'oz' && Math.abs(nearest / ml - 1) < 0.07 ? nearest : Math.round(ml) };
}

export function readDegrees(typed: string): NumberReading {
  const value = Number(latinDigits(typed).replace(',', '.').replace('−', '-').replace('°', ''));
  return Number.isFinite(value) ? { value } : { problem: 'Must be a number, such as 51.5074' };
}
