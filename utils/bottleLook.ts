import { fold } from '@heartnote/domain/text';
import { type BottleShape, type Palette, PALETTES, SHAPES } from '@/constants/bottles';

function hashOf(text: string): number {
  return [...fold(text)].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003, 0);
}

function pick<Choice>(choices: Record<string, Choice>, text: string): Choice {
  const all = Object.values(choices);
  return all[hashOf(text) % all.length] as Choice;
}

export function shapeOf(house: string): BottleShape {
  return pick<BottleShape>(SHAPES, house);
}

/** A family that suits none of the palettes always gets the same one. */
export function paletteOf(family: string): Palette {
  return Object.values(PALETTES).find(({ suits }) => suits.test(family)) ?? pick<Palette>(PALETTES, family);
}

/** From 0.72 to 1, so that two perfumes of one family do not look the same. */
export function depthOf(name: string): number {
  return 1 - (hashOf(name) % 8) * 0.04;
}
