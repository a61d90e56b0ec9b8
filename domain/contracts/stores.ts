import { z } from 'zod';
import { readCount, readDegrees } from '../numbers';
import { isTimeZone } from '../storeTime';
import { endpoint } from './endpoint';
import { byId, id, line, listOf, optionalText, phone, typedNumber } from './fields';

export const store = z.object({
  id,
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  hours: z.string(),
  currency: z.string(),
  timezone: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  /** Lets staff, and not only managers, record a counter sale. */
  staffCanSell: z.boolean(),
});
export type Store = z.infer<typeof store>;

export const listStores = endpoint({
  method: 'GET',
  path: '/stores',
  access: 'anyone',
  summary: 'List the stores, oldest first',
  output: listOf(store),
});

function degrees(limit: number): z.ZodType<number, number | string> {
  const outOfRange = `Must be between -${limit} and ${limit}`;
  return typedNumber(readDegrees, 'Enter the position').pipe(
    z.number().min(-limit, outOfRange).max(limit, outOfRange),
  );
}

export const storeSettings = z.object({
  name: line(100, 'Enter a name'),
  address: line(255, 'Enter the address'),
  phone,
  hours: optionalText(255),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as USD'),
  timezone: line(64, 'Enter a time zone').refine(isTimeZone, 'Use a zone name, such as Europe/London'),
  lat: degrees(90),
  lng: degrees(180),
  radiusM: typedNumber(readCount, 'Enter a distance').pipe(
    z.int('Must be a whole number').min(10, 'Use at least 10 m').max(10_000, 'Use at most 10,000 m'),
  ),
  staffCanSell: z.boolean(),
});

export const updateStore = endpoint({
  method: 'PATCH',
  path: '/stores/:id',
  access: 'manager',
  summary: "Change your store's details, boundary or settings",
  params: byId,
  body: storeSettings.partial(),
  output: store,
});
