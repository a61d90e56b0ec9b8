import { z } from 'zod';
import type { NumberReading } from '../numbers';
import { readPhone } from '../phone';
import { readTimeOfDay } from '../storeTime';

export const id = z.guid('Must be a UUID').toLowerCase();
export const byId = z.object({ id });

/** A client-made id that makes a create safe to send twice. */
export const clientId = id.optional();

const PLAUSIBLE_YEAR = /^2\d{3}-/;

export const instant = z.iso.datetime();

export const givenInstant = z.iso
  .datetime({ offset: true, error: 'Must be an ISO 8601 time with a zone' })
  .regex(PLAUSIBLE_YEAR, 'The year is out of range');

export const day = z.iso
  .date('Must be a date, as 2027-01-31')
  .regex(PLAUSIBLE_YEAR, 'The year is out of range');

/** An instant, or a day or `2027-01-11T10:00` on the store's own clock. */
export const storeMoment = z.union(
  [z.iso.datetime({ offset: true, local: true }).regex(PLAUSIBLE_YEAR, 'The year is out of range'), day],
  'Must be an ISO 8601 time',
);

const HALF_AN_EMOJI = /[\ud800-\udfff]/gu;

/** Trimmed text that may be empty. PostgreSQL cannot store the NUL character. */
export function optionalText(max: number): z.ZodString {
  return z
    .string('Must be text')
    .overwrite((value) => value.normalize().replace(HALF_AN_EMOJI, '').replace(/\r\n?/g, '\n').trim())
    .max(max, `Use at most ${max.toLocaleString('en-US')} characters`)
    .refine((value) => !value.includes('\0'), 'Contains a character that cannot be saved');
}

export function text(max: number, whenEmpty: string): z.ZodString {
  return optionalText(max).min(1, whenEmpty);
}

/** Text for one line: pasted line breaks and doubled spaces become single spaces. */
export function optionalLine(max: number): z.ZodString {
  return optionalText(max).overwrite((value) => value.replace(/\s+/g, ' '));
}

export function line(max: number, whenEmpty: string): z.ZodString {
  return optionalLine(max).min(1, whenEmpty);
}

export const personName = line(100, 'Enter a name');

/** Ends a transform with the reason that typed text could not be read. */
export function unreadable({ problem }: { problem: string }, context: z.RefinementCtx): never {
  context.addIssue({ code: 'custom', message: problem });
  return z.NEVER;
}

/** A JSON number, or the text of one as a person typed it. */
export function typedNumber(
  read: (typed: string) => NumberReading,
  whenEmpty: string,
): z.ZodType<number, number | string> {
  return z.union([z.number(), z.string()], whenEmpty).transform((given, context) => {
    if (typeof given === 'number') return given;
    const reading = given.trim() ? read(given.slice(0, 100)) : { problem: whenEmpty };
    return 'value' in reading ? reading.value : unreadable(reading, context);
  });
}

/** Takes any usual international spelling and gives E.164. */
export const phone = z
  .string('Enter a phone number')
  .max(64, 'That is too long for a phone number')
  .transform((typed, context) => {
    const reading = readPhone(typed);
    return 'phone' in reading ? reading.phone : unreadable(reading, context);
  });

export const customer = z.object({ name: z.string(), phone: z.string() });

export const timeOfDay = z.string().transform(readTimeOfDay).pipe(z.string('Enter a time, such as 09:30'));

export const done = z.object({ ok: z.literal(true) });

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** Send a page's `next` back as `cursor` for the older page. */
export const cursor = z
  .string()
  .regex(/^\d{1,15}$/, 'Must be the `next` of an earlier page')
  .optional();

export interface Paged<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** Any day of the week meant. */
export const ofWeek = z.object({ week: day });
