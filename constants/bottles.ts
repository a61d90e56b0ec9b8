export interface Palette {
  /** The families that take it. */
  suits: RegExp;
  backdrop: string;
  liquid: readonly [light: string, deep: string];
  /** Dark enough for text on the backdrop. */
  ink: string;
}

export const PALETTES = {
  woody: { suits: /wood|leather|smok/i, backdrop: '#F3ECE2', liquid: ['#D9A86C', '#8A5524'], ink: '#6B4019' },
  floral: { suits: /flor|fruit/i, backdrop: '#FBEDF0', liquid: ['#F3B6C4', '#C4587A'], ink: '#8E2F50' },
  citrus: { suits: /citrus/i, backdrop: '#FCF6DF', liquid: ['#F7DD7A', '#DFA21B'], ink: '#715005' },
  fresh: {
    suits: /fresh|aquatic|marine/i,
    backdrop: '#E7F3F6',
    liquid: ['#A5D8E4', '#3E8FA8'],
    ink: '#1F5C6F',
  },
  green: {
    suits: /green|aromatic|chypre/i,
    backdrop: '#EBF4E8',
    liquid: ['#A9D3A0', '#4B8A55'],
    ink: '#2C5E35',
  },
  amber: {
    suits: /amber|oriental|spic|gourmand/i,
    backdrop: '#FAEBDD',
    liquid: ['#EFA860', '#A8451A'],
    ink: '#853411',
  },
  powdery: { suits: /powder|musk/i, backdrop: '#EEEAF4', liquid: ['#A996CC', '#4F3C7E'], ink: '#4F3C7E' },
} as const satisfies Record<string, Palette>;

export const METALS = {
  gold: ['#B8913F', '#EFDB9F', '#A57C2C'],
  black: ['#262624', '#5A5A56', '#1A1A18'],
} as const;

/** Paths on a 100 × 120 canvas. Every bottle stands on y = 110. */
export interface BottleShape {
  glass: string;
  liquid: string;
  cap: string;
  capMetal: keyof typeof METALS;
  /** Where the glass starts, under the collar. */
  shoulder: number;
  label: { y: number; width: number };
}

function roundedBox(
  width: number,
  top: number,
  bottom: number,
  topRadius: number,
  bottomRadius: number = topRadius,
): string {
  const left = 50 - width / 2;
  const right = 50 + width / 2;
  const arc = (r: number, x: number, y: number): string => `A${r} ${r} 0 0 1 ${x} ${y}`;
  return (
    `M${left + topRadius} ${top}H${right - topRadius}${arc(topRadius, right, top + topRadius)}` +
    `V${bottom - bottomRadius}${arc(bottomRadius, right - bottomRadius, bottom)}` +
    `H${left + bottomRadius}${arc(bottomRadius, left, bottom - bottomRadius)}` +
    `V${top + topRadius}${arc(topRadius, left + topRadius, top)}Z`
  );
}

export const SHAPES = {
  square: {
    glass: roundedBox(62, 38, 110, 7),
    liquid: roundedBox(55, 48.5, 103.5, 0, 5),
    cap: roundedBox(28, 12, 32.5, 3),
    capMetal: 'black',
    shoulder: 38,
    label: { y: 66, width: 28 },
  },
  round: {
    glass:
      'M50 38A35.5 36.5 0 0 1 85.5 74.5C85.5 90 78 103 66 110H34C22 103 14.5 90 14.5 74.5A35.5 36.5 0 0 1 50 38Z',
    liquid: 'M29 48.5H71C78 55 82 63 82 73C82 86 75 98 64.5 104H35.5C25 98 18 86 18 73C18 63 22 55 29 48.5Z',
    cap: roundedBox(24, 9, 33, 12),
    capMetal: 'gold',
    shoulder: 38.5,
    label: { y: 66, width: 28 },
  },
  slim: {
    glass: roundedBox(42, 38, 110, 11, 4),
    liquid: roundedBox(37, 48.5, 103.5, 1, 3),
    cap: roundedBox(21, 7, 32.5, 4),
    capMetal: 'black',
    shoulder: 38,
    label: { y: 66, width: 27 },
  },
  faceted: {
    glass: 'M33 38H67L83 54V94L67 110H33L17 94V54Z',
    liquid: 'M25 48.5H75L79 52.5V89L64 104H36L21 89V52.5Z',
    cap: 'M39 12H61L66.5 20L58 32.5H42L33.5 20Z',
    capMetal: 'gold',
    shoulder: 38,
    label: { y: 66, width: 28 },
  },
  flask: {
    glass: 'M42 38H58C62 54 83 70 83 92C83 103 76 110 66 110H34C24 110 17 103 17 92C17 70 38 54 42 38Z',
    liquid: 'M37.5 55H62.5C70 66 79 77 79 91C79 99 74 104 65 104H35C26 104 21 99 21 91C21 77 30 66 37.5 55Z',
    cap: 'M50 5C54 12 61 17 61 24C61 29 58 32.5 55 32.5H45C42 32.5 39 29 39 24C39 17 46 12 50 5Z',
    capMetal: 'gold',
    shoulder: 38,
    label: { y: 75, width: 28 },
  },
  pebble: {
    glass: roundedBox(74, 47, 110, 20, 14),
    liquid: 'M22 57H78Q83.5 62 83.5 70V93Q83.5 104 72 104H28Q16.5 104 16.5 93V70Q16.5 62 22 57Z',
    cap: roundedBox(34, 24, 41.5, 8, 2),
    capMetal: 'black',
    shoulder: 47,
    label: { y: 70, width: 30 },
  },
  tapered: {
    glass: 'M23 38H77Q82 38 81.5 43L73 105Q72.3 110 67 110H33Q27.7 110 27 105L18.5 43Q18 38 23 38Z',
    liquid: 'M23 48.5H77L70 100.5Q69.5 104 66 104H34Q30.5 104 30 100.5Z',
    cap: roundedBox(24, 13, 32.5, 1.5),
    capMetal: 'gold',
    shoulder: 38,
    label: { y: 63, width: 28 },
  },
} as const satisfies Record<string, BottleShape>;

/** The heart-shaped bottle of the mark, on a 100 × 100 canvas. */
export const MARK = {
  heart:
    'M50 85C36 75 20 63 20 49C20 40 27 34 35 34C42 34 47 38 50 43C53 38 58 34 65 34C73 34 80 40 80 49C80 63 64 75 50 85Z',
  cap: `${roundedBox(17, 15, 28, 3)}M46.5 27H53.5V36L50 40L46.5 36Z`,
  gold: '#EBD28B',
} as const;
