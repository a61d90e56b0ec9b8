/**
 * What shoppers call each family. `names` are what a catalogue may call it,
 * and `notes` are typical of it, for a store that has no such family.
 */
export const FAMILIES: Record<string, { words: string; names?: string; notes: string }> = {
  woody: {
    words: 'wood, woodsy, wooden, forest',
    names: 'wood',
    notes: 'cedar, sandalwood, vetiver, oud, pine',
  },
  floral: {
    words: 'flower, bouquet, petal, blossom, bloom',
    notes: 'rose, jasmine, peony, tuberose, gardenia, lily',
  },
  citrus: {
    words: 'zesty, citric, citrussy',
    names: 'hesperidic',
    notes: 'bergamot, lemon, lime, grapefruit, orange, mandarin',
  },
  fresh: {
    words: 'clean, crisp, airy, refreshing, soapy, laundry',
    notes: 'mint, cucumber, aldehydes, sea salt',
  },
  aquatic: {
    words: 'ocean, oceanic, sea, seaside, watery, ozonic',
    names: 'marine',
    notes: 'sea salt, seaweed, calone',
  },
  green: { words: 'grassy, leafy', notes: 'grass, galbanum, fig leaf, tea, ivy' },
  aromatic: {
    words: 'herb, herbal, barbershop',
    names: 'fougere',
    notes: 'lavender, sage, rosemary, basil, thyme',
  },
  amber: { words: 'resin, resinous, balsamic', names: 'oriental', notes: 'labdanum, benzoin, myrrh, amber' },
  powdery: { words: 'powder, talc', notes: 'iris, violet, heliotrope, mimosa' },
  spicy: {
    words: 'spice, spiced',
    notes: 'pepper, cardamom, cinnamon, clove, nutmeg, ginger, saffron, cumin',
  },
  gourmand: {
    words: 'sugary, edible, dessert, candy, bakery, foodie, cake, cookie, sweetness',
    names: 'sweet',
    notes: 'vanilla, caramel, praline, chocolate, honey, tonka, almond, coffee',
  },
  fruity: {
    words: 'fruit, juicy, berry, berries',
    notes: 'peach, apple, pear, plum, cherry, raspberry, blackcurrant',
  },
  leather: { words: 'leathery', notes: 'leather, suede, birch' },
  chypre: { words: 'mossy, earthy', notes: 'oakmoss, patchouli' },
  smoky: { words: 'smoke, smokey, campfire, bonfire', notes: 'incense, birch, tobacco, guaiac wood' },
};

/** Names for one material. */
export const NOTE_SYNONYMS = [
  'cedar, cedarwood, cedar wood',
  'sandalwood, santal, sandal wood, sandlewood',
  'oud, oudh, aoud, agarwood',
  'iris, orris',
  'incense, frankincense, olibanum',
  'chocolate, cacao, cocoa',
  'blackcurrant, black currant, cassis',
  'lily of the valley, muguet',
  'orange blossom, orange flower',
  'oakmoss, oak moss, moss',
  'mandarin, tangerine',
  'vetiver, vetyver',
  'tonka, tonka bean',
  'ylang ylang, ylang',
  'mint, peppermint, spearmint',
  'pepper, peppercorn',
  'musk',
  'coconut',
  'ambergris',
  'neroli',
  'fig',
  'salt',
];

/** Occasions and moods, and the families that usually suit them. They only break ties. */
export const MOODS: Record<string, string> = {
  'summer, heat, hot, gym, sport, beach, holiday, light': 'citrus, fresh, aquatic',
  'winter, autumn, evening, night, date, cosy, cozy, warm, sexy': 'amber, gourmand, spicy, woody',
  'office, work, subtle, everyday, interview': 'fresh, woody, green, citrus',
  'spring, wedding, romantic': 'floral, green',
  'rugged, masculine, manly, dark': 'leather, woody, smoky',
  'teen, teenager, young, playful': 'fruity, citrus, floral',
};

/** Everyday words that are one letter from a scent word, and must not be corrected into it. */
export const LOOK_ALIKES = `
  close closer closet clone clever glove greet greed peace reach teach beach money phone lather weather letter
  feather space spite spine spike slice would words woman flesh floor lower slower power cheery violent finger
  linger singer paper range grasp gross basic music apply ample lives lines limit smile tonal clear clearer cleaner
  sweat sweater sheet tweet swept flown ember lemme rosie seat forget worry sorry merry berth
  hungry handy sandy crisis resign candle desert earth honest woken moody goody tender almost`;

/** Well-known perfumes that shoppers compare with: the family, then the notes that define them. */
export const KNOWN_PERFUMES: Record<string, string> = {
  'acqua di gio': 'aquatic: sea salt, bergamot, lime',
  alien: 'floral: jasmine, amber, cashmeran',
  angel: 'gourmand: patchouli, caramel, vanilla',
  'angels share': 'gourmand: cognac, cinnamon, praline',
  aventus: 'fruity: pineapple, birch, blackcurrant',
  'baccarat rouge': 'amber: saffron, amberwood, ambergris',
  'black opium': 'gourmand: coffee, vanilla',
  'black orchid': 'amber: patchouli, chocolate, truffle',
  'bleu de chanel': 'woody: grapefruit, incense, cedar',
  'by the fireplace': 'woody: chestnut, guaiac wood, vanilla',
  'chanel no 5': 'floral: aldehydes, jasmine, ylang ylang',
  'ck one': 'citrus: bergamot, lemon, tea',
  'coco mademoiselle': 'chypre: patchouli, orange, rose',
  'cool water': 'aquatic: sea salt, lavender, mint',
  delina: 'floral: rose, lychee, rhubarb',
  'dior homme': 'powdery: iris, chocolate, leather',
  'encre noire': 'woody: vetiver, cypress',
  fahrenheit: 'leather: leather, violet leaf, nutmeg',
  flowerbomb: 'floral: jasmine, patchouli, orchid',
  'good girl': 'amber: tonka, tuberose, chocolate',
  'gucci bloom': 'floral: tuberose, jasmine, honeysuckle',
  'gypsy water': 'woody: juniper, sandalwood, vanilla',
  jadore: 'floral: jasmine, ylang ylang, rose',
  'jazz club': 'leather: rum, tobacco, vanilla',
  'la vie est belle': 'gourmand: praline, iris, patchouli',
  'le male': 'aromatic: lavender, vanilla, mint',
  libre: 'floral: lavender, orange blossom, vanilla',
  'light blue': 'citrus: lemon, apple, cedar',
  'lost cherry': 'fruity: cherry, almond, tonka',
  'miss dior': 'floral: rose, peony, patchouli',
  'one million': 'spicy: cinnamon, leather, amber',
  'oud wood': 'woody: oud, sandalwood, cardamom',
  philosykos: 'green: fig, fig leaf, coconut',
  'pink sugar': 'gourmand: caramel, vanilla',
  'portrait of a lady': 'floral: rose, patchouli, incense',
  'santal 33': 'woody: sandalwood, leather, cardamom',
  sauvage: 'aromatic: bergamot, pepper, ambroxan',
  shalimar: 'amber: vanilla, bergamot, iris',
  spicebomb: 'spicy: cinnamon, pepper, tobacco',
  'terre dhermes': 'woody: vetiver, cedar, orange, pepper',
  'tobacco vanille': 'amber: tobacco, vanilla, tonka',
  'versace eros': 'aromatic: mint, vanilla, apple',
  'virgin island water': 'citrus: coconut, lime, rum',
  'wood sage and sea salt': 'fresh: sea salt, sage',
};
