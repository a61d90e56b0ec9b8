import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { latinDigits } from './text';

export type PhoneReading = { phone: string } | { problem: string };

const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\u061c\ufeff]/g;
const SEPARATORS = /[\s()./\-\u2010-\u2015\u2212]/g;

/** Any usual international spelling gives the same E.164 number. */
export function readPhone(typed: string): PhoneReading {
  const compact = latinDigits(typed.normalize('NFKC'))
    .replace(DIRECTION_MARKS, '')
    .replace(SEPARATORS, '')
    .replace(/^tel:/i, '')
    .replace(/^00/, '+');
  if (compact === '') return { problem: 'Enter a phone number' };
  if (/^\d+$/.test(compact)) return { problem: 'Start with the country code, such as +1 or +44' };

  const parsed = /^\+\d+$/.test(compact) ? parsePhoneNumberFromString(compact) : undefined;
  return parsed?.isPossible()
    ? { phone: parsed.number }
    : { problem: 'That is not a whole phone number. Check the digits' };
}

/** In groups that stay on one line. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational().replaceAll(' ', '\u00a0') ?? phone;
}
