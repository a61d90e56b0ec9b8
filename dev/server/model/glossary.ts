/** What the stand-in says of a note. */
export const NOTE_NOTES: Record<string, string> = {
  amber: 'Amber is a blend of resins and vanilla: warm, golden and slightly sweet.',
  bergamot: 'Bergamot is the bitter citrus in Earl Grey tea: bright, and a little floral.',
  cardamom: 'Cardamom is a cool, green spice that lifts woods and coffee.',
  cedar: 'Cedar smells dry and clean, like pencil shavings.',
  fig: 'Fig is green and milky, more leaf and sap than fruit.',
  incense: 'Incense is a resin that starts lemony and turns smoky and calm.',
  iris: 'Iris comes from the root, not the flower: cool, powdery and a little earthy.',
  jasmine: 'Jasmine is a rich white flower, sweet and warm on skin.',
  lavender: 'Lavender is herbal and clean, the heart of most barbershop scents.',
  leather: 'Leather ranges from soft suede to smoky saddle.',
  musk: 'Musk is soft and clean, like warm skin or fresh cotton, and helps a scent to last.',
  neroli: 'Neroli is distilled orange blossom: fresh, green and faintly soapy.',
  oakmoss: 'Oakmoss smells of a damp forest floor, and gives depth to green scents.',
  oud: 'Oud is a dark, resinous wood: smoky, leathery and very long-lasting.',
  patchouli: 'Patchouli is an earthy leaf with a hint of dark chocolate.',
  rose: 'Rose can be dewy and lemony or deep and jammy.',
  saffron: 'Saffron is warm and leathery, with a burnt-sugar edge.',
  sandalwood: 'Sandalwood is a smooth, creamy wood that stays close to the skin.',
  tonka: 'Tonka smells of almond, hay and vanilla at once.',
  tuberose: 'Tuberose is the boldest white flower: creamy and heady.',
  vanilla: 'Vanilla is warm and comforting, and can be sugary or dark and boozy.',
  vetiver: 'Vetiver is a grass root: dry, earthy and a little smoky.',
};

export const STOCK_ANSWERS: [asked: RegExp, answer: string][] = [
  [
    /headache|migraine|allerg|pregnan|asthma|\bsafe\b/i,
    "I can't promise that any perfume will suit your health. Lighter scents bother fewer people, so try one on paper in the store, and ask a doctor if you react to fragrance.",
  ],
  [
    /\b(edt|edp|eau de|concentration)\b/i,
    'The difference is the concentration of perfume oil. An eau de parfum is stronger and lasts longer, and an eau de toilette is lighter and brighter.',
  ],
  [
    /\b(top|heart|base)\b.*\b(mean|notes?)\b/i,
    'Top notes are what you smell in the first minutes. As they fade the heart shows for a few hours, and the base is what lasts all day.',
  ],
  [
    /\b(choose|pick|which|what)\b.*\bnotes\b/i,
    'Start from smells that you already enjoy. If that is fresh laundry, try musk or bergamot; for a forest, cedar or vetiver; for a bakery, vanilla or tonka. Which sounds most like you?',
  ],
];
