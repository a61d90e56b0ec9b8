import * as fc from 'fast-check';
import { readTable } from '../../test/support/tables';
import { distanceBetween, isAtStore, NEW_WATCH, watchFixes, whereaboutsOf } from '../boundary';

const boundary = { lat: 0, lng: 0, radiusM: 150 };
const at = (time) => `2027-01-08T${time}Z`;
const fix = (time, metres, accuracyM = 20) => ({ at: at(time), lat: metres / 111_195, lng: 0, accuracyM });

function leftAt(batches, since = '09:00:00') {
  let watch = NEW_WATCH;
  for (const batch of batches) {
    const result = watchFixes(watch, batch, { boundary, since: at(since) });
    if (result.departure) return result.departure.first.at.slice(11, -1);
    watch = result.watch;
  }
  return 'still in';
}

test('every verdict agrees with the true geodesic distance', () => {
  const rows = readTable('geodesic.tsv');
  expect(rows).toHaveLength(192);
  for (const row of rows) {
    const store = { lat: +row.store_lat, lng: +row.store_lng, radiusM: 150 };
    const here = { lat: +row.fix_lat, lng: +row.fix_lng, accuracyM: 10 };
    expect(distanceBetween(store, here)).toBeCloseTo(+row.haversine_m, 2);
    expect(`${isAtStore(here, store)}`).toBe(row.within_150);
    expect(`${whereaboutsOf(here, store) === 'outside'}`).toBe(row.beyond_200);
  }
});

test.each([
  [100, true],
  [101, false],
  [0, false],
  [-1, false],
])('an accuracy of %d m at the door is %s', (accuracyM, verdict) => {
  expect(isAtStore(fix('12:00:00', 0, accuracyM), boundary)).toBe(verdict);
});

test.each([
  ['two precise fixes outside', [fix('12:00:00', 400), fix('12:05:00', 400)], '12:00:00'],
  [
    'two weak fixes whose circles reach the store',
    [fix('12:00:00', 400, 900), fix('12:05:00', 400, 900)],
    'still in',
  ],
  ['two weak fixes wholly outside', [fix('12:00:00', 4000, 900), fix('12:04:30', 4000, 900)], '12:00:00'],
  [
    'a second apart, then inside',
    [fix('12:00:00', 250), fix('12:00:01', 250), fix('12:02:00', 0)],
    'still in',
  ],
  ['inside between them', [fix('12:00:00', 400), fix('12:02:00', 0), fix('12:05:00', 400)], 'still in'],
  [
    'a weak fix between them',
    [fix('12:00:00', 400), fix('12:02:00', 0, 900), fix('12:05:00', 400)],
    '12:00:00',
  ],
  ['hours apart', [fix('10:05:00', 400), fix('17:00:00', 400), fix('17:05:00', 400)], '17:00:00'],
  ['within the 50 m margin', [fix('12:00:00', 190), fix('12:05:00', 190)], 'still in'],
  ['on the way to work', [fix('08:50:00', 900), fix('08:55:00', 400), fix('09:01:00', 400)], 'still in'],
])('%s', (_name, fixes, expected) => {
  expect(leftAt(fixes.map((one) => [one]))).toBe(expected);
  const repeatedInAnyOrder = fc.shuffledSubarray([...fixes, ...fixes], { minLength: fixes.length * 2 });
  fc.assert(
    fc.property(repeatedInAnyOrder, (batch) => leftAt([batch, batch]) === expected),
    { seed: 7, numRuns: 30 },
  );
});

test('an inside fix that arrives late still shows that the person came back', () => {
  const batches = [
    [fix('12:00:00', 400), fix('12:03:00', 400)],
    [fix('12:02:00', 0)],
    [fix('12:05:00', 400)],
  ];
  expect(leftAt(batches)).toBe('still in');
});

test('a fix from before a break does not pair with one after it', () => {
  const { watch } = watchFixes(NEW_WATCH, [fix('12:00:00', 400)], { boundary, since: at('09:00:00') });
  expect(
    watchFixes(watch, [fix('12:31:00', 400)], { boundary, since: at('12:30:00') }).departure,
  ).toBeUndefined();
});
