import { z } from 'zod';
import { readBarcode } from './barcodes';
import { line, optionalLine, optionalText, typedNumber, unreadable } from './contracts/fields';
import { readCount, readPrice, readSize } from './numbers';
import { MAX_ON_HAND } from './stock';

const MAX_NOTES_PER_TIER = 60;

/** "WOODY" and "woody" would otherwise show as two more families beside "Woody". */
function tidyCase(family: string): string {
  const isOneCase = family === family.toLowerCase() || family === family.toUpperCase();
  return isOneCase ? family.charAt(0).toUpperCase() + family.slice(1).toLowerCase() : family;
}

const barcode = z
  .string('Must be text')
  .max(64, 'A barcode has 8, 12 or 13 digits')
  .transform((typed, context) => {
    if (typed.trim() === '') return null;
    const reading = readBarcode(typed);
    return 'codes' in reading ? reading.codes[0] : unreadable(reading, context);
  });

const price = typedNumber(readPrice, 'Enter a price')
  .pipe(
    z
      .number()
      .min(0, 'Cannot be negative')
      .max(999_999_999, 'Is too high')
      .multipleOf(0.01, 'Use at most two decimals'),
  )
  .transform((value) => value.toFixed(2));

const sizeMl = typedNumber(readSize, 'Enter a size').pipe(
  z.int('Must be a whole number').min(1, 'Must be at least 1 ml').max(100_000, 'Is too large'),
);

/** A list, or one text with commas or semicolons between the notes. */
const notes = z
  .union([z.array(z.string()), z.string()], 'Must be a list of notes')
  .transform((given) =>
    [given]
      .flat()
      .flatMap((part) => part.split(/[,;|\n\r،，、]/))
      .filter((note) => note.trim()),
  )
  .pipe(z.array(optionalLine(100)).max(MAX_NOTES_PER_TIER, `Use at most ${MAX_NOTES_PER_TIER} notes`));

export const bottleCount = typedNumber(readCount, 'Enter a quantity').pipe(
  z
    .int('Must be a whole number')
    .min(0, 'Cannot be negative')
    .max(MAX_ON_HAND, 'Is more than a store can hold'),
);

/** What describes a product, whether it comes from the API, the form or a cell of an imported file. */
export const productDetails = z.object({
  barcode: barcode.nullish(),
  name: line(255, 'Enter a name'),
  house: line(255, 'Enter the house'),
  sizeMl: z
    .preprocess((size: string | number | null) => (size === '' ? null : size), sizeMl.nullable())
    .optional(),
  price,
  family: optionalLine(100).overwrite(tidyCase).optional(),
  notesTop: notes.optional(),
  notesHeart: notes.optional(),
  notesBase: notes.optional(),
  description: optionalText(5000).optional(),
});

export type ProductDetails = z.output<typeof productDetails>;

export const PRODUCT_FIELDS = [...productDetails.keyof().options, 'onHand'] as const;
export type ProductField = (typeof PRODUCT_FIELDS)[number];

export const FIELD_LABELS: Record<ProductField, string> = {
  barcode: 'Barcode',
  name: 'Name',
  house: 'House',
  sizeMl: 'Size in ml',
  price: 'Price',
  family: 'Family',
  notesTop: 'Top notes',
  notesHeart: 'Heart notes',
  notesBase: 'Base notes',
  description: 'Description',
  onHand: 'Quantity',
};
