import { checkDigitFor } from '@heartnote/domain/barcodes';
import { PRODUCT_FIELDS } from '@heartnote/domain/productFields';
import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';

const oneOf = (words) => fc.constantFrom(...words.trim().split(/,\s+/));

const note = oneOf(`
  Amber, Ambergris, Amberwood, Apple, Basil, Benzoin, Bergamot, Birch, Blackcurrant, Caramel, Cardamom, Cedar, Cherry,
  Cinnamon, Clove, Coconut, Coffee, Cumin, Fig, Gardenia, Ginger, Grapefruit, Honey, Incense, Iris, Jasmine, Lavender,
  Leather, Lemon, Lemongrass, Lily of the valley, Lime, Mint, Musk, Neroli, Nutmeg, Oakmoss, Orange, Orange blossom, Oud,
  Patchouli, Peach, Pear, Peony, Pepper, Pineapple, Pink pepper, Plum, Rose, Rosemary, Saffron, Sage, Sandalwood,
  Sea salt, Tea, Tobacco, Tonka bean, Tuberose, Vanilla, Vetiver, Violet, White musk`);

const perfume = fc.record({
  first: oneOf(
    'Quiet, Late, Golden, Hidden, Northern, Pale, Wild, Paper, Silver, Été, Distant, Slow, Hollow, Lucid',
  ),
  second: oneOf(
    'Harbour, Letter, Avenue, Meridian, Atlas, Parlour, Lantern, Compass, Sonata, Mirage, Façade, Echo',
  ),
  house: oneOf(
    'Maison Orle, Atelier Rive, Casa Solana, Nord & Vale, Dar Samar, Fenwick Field, Sucre Noir, Studio Ume',
  ),
  family: oneOf(
    'Woody, Floral, Citrus, Fresh, Green, Amber, Powdery, Spicy, Gourmand, Fruity, Aquatic, Leather',
  ),
  notes: fc.uniqueArray(note, { minLength: 6, maxLength: 8 }),
  sizeMl: fc.constantFrom(30, 50, 75, 100),
  price: fc.integer({ min: 20, max: 260 }),
  onHand: fc.nat(30),
});

/** Invented perfumes whose notes are independent of their family, so that neither gives the other away. */
export function generateCatalogue(count, seed = 1) {
  return fc
    .sample(fc.noBias(perfume), { numRuns: count, seed })
    .map(({ first, second, notes, price, ...rest }, index) => {
      const digits = `21${String(index).padStart(10, '0')}`;
      return {
        ...rest,
        id: `00000000-0000-4000-8000-${digits}`,
        storeId: '00000000-0000-4000-8000-000000000000',
        barcode: digits + checkDigitFor(digits),
        name: `${first} ${second} ${index + 1}`,
        price: price.toFixed(2),
        notesTop: notes.slice(0, 2),
        notesHeart: notes.slice(2, 5),
        notesBase: notes.slice(5),
        description: `Opens on ${notes[0]} and ${notes[1]}, then warms slowly into ${notes[2]}. It stays close to the skin for most of a day, and leaves a trace of ${notes[5]} on a scarf long after the evening is over.`,
        updatedAt: '2027-01-01T00:00:00.000Z',
      };
    });
}

export function asCsv(catalogue) {
  return stringify(catalogue, {
    header: true,
    columns: PRODUCT_FIELDS,
    cast: { object: (notes) => notes.join(', ') },
  });
}
