import { latinDigits } from './text';

export type NumberReading = { value: number } | { problem: string };

const PLAIN = /^(\d*)(?:[.,](\d+))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;

/** Reads 1250, 1,250.00, 1.250,00 and 1 250,00 alike. "1,250" could be either of two numbers, so it is refused. */
export function readNumber(typed: string): NumberReading {
  const compact = latinDigits(typed.normalize('NFKC'))
    .replace(/[\s'’\u066c]/g, '')
    .replace('\u066b', '.');
  if (/^[-−(]|[-−]$/.test(compact) && /\d/.test(compact)) return { problem: 'Cannot be negative' };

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

const ML_PER_UNIT: Record<string, number> = { ml: 1, cl: 10, l: 1000 };

/** Whole millilitres, from "50", "7.5 ml", "10cl" or "100 ml / 3.4 oz". */
export function readSize(typed: string): NumberReading {
  const [, amount = typed, unit = 'ml'] = /([-\d][\d.,]*)\s*(ml|cl|l)\b/i.exec(typed.normalize('NFKC')) ?? [];
  const reading = readNumber(amount);
  if ('problem' in reading) return { problem: 'Must be a size in ml' };
  return { value: Math.round(reading.value * (ML_PER_UNIT[unit.toLowerCase()] ?? 1)) };
}

export function readDegrees(typed: string): NumberReading {
  const value = Number(latinDigits(typed).replace(',', '.').replace('−', '-').replace('°', ''));
  return Number.isFinite(value) ? { value } : { problem: 'Must be a number, such as 51.5074' };
}
