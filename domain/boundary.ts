import { elapsed, MINUTE } from './durations';

export const BOUNDARY = {
  worstAccuracyM: 100,
  marginM: 50,
  checkEvery: 5 * MINUTE,
  /** Phones do not keep time exactly, so this much counts as five minutes. */
  leastBetweenChecks: 4.5 * MINUTE,
  /** Past this, checks were missed, and the person may have been back in between. */
  mostBetweenChecks: 20 * MINUTE,
} as const;

const EARTH_RADIUS_M = 6_371_008.8;

export interface Position {
  lat: number;
  lng: number;
}

export interface Fix extends Position {
  accuracyM: number;
}

export interface TimedFix extends Fix {
  at: string;
}

export interface Boundary extends Position {
  radiusM: number;
}

/** A new store stands at 0, 0 until its manager sets where it is. */
export function hasPosition({ lat, lng }: Position): boolean {
  return lat !== 0 || lng !== 0;
}

/** Haversine distance in metres. */
export function distanceBetween(a: Position, b: Position): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const share =
    haversine(b.lat - a.lat) + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(share)));
}

/** Phones report an unknown accuracy as zero or less. */
export function isPrecise({ accuracyM }: Fix): boolean {
  return accuracyM > 0 && accuracyM <= BOUNDARY.worstAccuracyM;
}

export function isAtStore(fix: Fix, boundary: Boundary): boolean {
  return isPrecise(fix) && distanceBetween(fix, boundary) <= boundary.radiusM;
}

export type Whereabouts = 'inside' | 'outside' | 'unknown';

/** A weak fix counts only when its whole error circle is outside. */
export function whereaboutsOf(fix: Fix, boundary: Boundary): Whereabouts {
  const beyond = distanceBetween(fix, boundary) - (boundary.radiusM + BOUNDARY.marginM);
  if (isPrecise(fix)) return beyond > 0 ? 'outside' : 'inside';
  return fix.accuracyM > 0 && beyond > fix.accuracyM ? 'outside' : 'unknown';
}

export function showsLeaving(first: TimedFix, second: TimedFix, boundary: Boundary): boolean {
  const gap = elapsed(first.at, second.at);
  return (
    gap >= BOUNDARY.leastBetweenChecks &&
    gap <= BOUNDARY.mostBetweenChecks &&
    [first, second].every((fix) => whereaboutsOf(fix, boundary) === 'outside')
  );
}

/** What the background check remembers from one batch of fixes to the next. */
export interface Watch {
  lastCheck: { at: string; whereabouts: Whereabouts } | null;
  firstOutside: TimedFix | null;
}

export const NEW_WATCH: Watch = { lastCheck: null, firstOutside: null };

export interface Departure {
  first: TimedFix;
  second: TimedFix;
}

/**
 * Takes fixes as phones deliver them: in batches, repeated and out of order.
 * Nothing from before `since`, when work began or resumed, counts.
 */
export function watchFixes(
  earlier: Watch,
  fixes: TimedFix[],
  { boundary, since }: { boundary: Boundary; since: string },
): { watch: Watch; departure?: Departure } {
  const isCurrent = ({ at }: { at: string }): boolean => elapsed(since, at) >= 0;
  let { lastCheck, firstOutside } = earlier.lastCheck && isCurrent(earlier.lastCheck) ? earlier : NEW_WATCH;

  for (const fix of fixes.filter(isCurrent).sort((a, b) => elapsed(b.at, a.at))) {
    const whereabouts = whereaboutsOf(fix, boundary);
    // Even one that arrives late proves that the person came back.
    if (whereabouts === 'inside' && firstOutside && elapsed(firstOutside.at, fix.at) > 0) firstOutside = null;
    if (lastCheck && elapsed(lastCheck.at, fix.at) <= 0) continue;

    lastCheck = { at: fix.at, whereabouts };
    if (whereabouts !== 'outside') continue;
    if (!firstOutside || elapsed(firstOutside.at, fix.at) > BOUNDARY.mostBetweenChecks) firstOutside = fix;
    if (showsLeaving(firstOutside, fix, boundary)) {
      return { watch: NEW_WATCH, departure: { first: firstOutside, second: fix } };
    }
  }
  return { watch: { lastCheck, firstOutside } };
}
