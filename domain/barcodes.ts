import { latinDigits } from './text';

/** `codes` are 13-digit forms, the likeliest first. Only eight typed digits can give two. */
export type BarcodeReading = { codes: [string, ...string[]] } | { problem: string };

const STORED_LENGTH = 13;

export function checkDigitFor(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
}

/** UPC-E is a UPC-A with a run of zeros left out; its last data digit says where. */
export function expandUpcE(code: string): string {
  const system = code.slice(0, 1);
  const data = code.slice(1, 6);
  const check = code.slice(7);
  const last = Number(code[6]);
  if (last <= 2) return `${system}${data.slice(0, 2)}${last}0000${data.slice(2)}${check}`;
  if (last <= 4) return `${system}${data.slice(0, last)}00000${data.slice(last)}${check}`;
  return `${system}${data}0000${last}${check}`;
}

function formsOf(digits: string): string[] {
  // Seven and eleven digits are UPC codes whose leading zero a spreadsheet dropped.
  if (digits.length === 7) return [expandUpcE(`0${digits}`)];
  if (digits.length === 8) return /^[01]/.test(digits) ? [expandUpcE(digits), digits] : [digits];
  if (digits.length === 14 && digits.startsWith('0')) return [digits.slice(1)];
  return digits.length >= 11 && digits.length <= STORED_LENGTH ? [digits] : [];
}

/** The EAN-13, UPC-A, UPC-E and EAN-8 forms of one code all give the same 13 digits. */
export function readBarcode(typed: string): BarcodeReading {
  const digits = latinDigits(typed).replace(/[\s'"=-]/g, '');
  const forms = /^\d+$/.test(digits) ? formsOf(digits) : [];
  if (forms.length === 0) return { problem: 'A barcode has 8, 12 or 13 digits' };

  const [likeliest, ...others] = forms
    .filter((form) => form.endsWith(checkDigitFor(form.slice(0, -1))))
    .map((form) => form.padStart(STORED_LENGTH, '0'));
  return likeliest
    ? { codes: [likeliest, ...others] }
    : { problem: 'The check digit does not match, so one of the digits is wrong' };
}

/** As printed under the bars: "2 000000 000015". */
export function formatBarcode(code: string): string {
  return `${code.slice(0, 1)} ${code.slice(1, 7)} ${code.slice(7)}`;
}
