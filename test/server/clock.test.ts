import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@heartnote/domain/durations';
import { formatDuration } from '@heartnote/domain/timeText';
import { inStoreTime } from '@heartnote/server/features/stores/calendar';
import { apiClient, outcome, tally } from '../support/client';
import { shopForEachTest } from '../support/eachTest';
import { metresAway } from '../support/shop';

const FRIDAY = '2027-01-15';
let shop, store, noor, sam;
shopForEachTest((made) => ({ shop, store, noor, sam } = made));

const moment = (time) => inStoreTime(time.includes('T') ? time : `${FRIDAY}T${time}`, 'Europe/London');
const send = (type, time, fields = {}, who = sam) =>
  who.post('/time-entries', { type, at: moment(time), ...metresAway(0), ...fields });
function punch(type, time, fields?) {
  shop.clock.set(moment(time));
  return send(type, time, fields);
}
const addShift = (start, end, published = true) =>
  noor.post('/shifts', { staffId: sam.id, start: moment(start), end: moment(end), published });
const types = async () => (await sam.items('/time-entries')).map(({ type }) => type);
const flagged = () => noor.items('/time-entries/flagged');
const review = ({ id }, decision, time?) =>
  noor.post(`/time-entries/${id}/review`, { decision, reason: 'Checked', at: time && moment(time) });
async function hours(week = FRIDAY) {
  const { stretches } = (await noor.items(`/timesheets?week=${week}`)).find(
    ({ staffId }) => staffId === sam.id,
  );
  return stretches.map(({ day, workedMs }) => `${day} ${formatDuration(workedMs)}`);
}

test('a day with a break is recorded in order and paid net of the break', async () => {
  const shift = await addShift('10:00', '18:00');
  expect(await punch('clock_in', '09:45')).toMatchObject({ shiftId: shift.id, flags: [] });
  expect(await punch('break_start', '12:30', { lat: null, lng: null, accuracyM: null })).toMatchObject({
    lat: null,
  });
  expect(await outcome(punch('clock_out', '12:40'))).toBe('422 wrong_state');
  await punch('break_end', '13:00');
  await punch('clock_out', '18:00');

  expect(await types()).toEqual(['clock_in', 'break_start', 'break_end', 'clock_out']);
  expect(await hours()).toEqual([`${FRIDAY} 7 h 45 min`]);
  expect(await noor.get(`/timesheets/export?week=${FRIDAY}`)).toContain(
    'Sam Okafor,0.00,0.00,0.00,0.00,7.75,0.00,0.00,7.75,0',
  );
  expect(await sam.items(`/timesheets?week=${FRIDAY}`)).toMatchObject([{ staffId: sam.id }]);
});

test.each([
  [metresAway(400), /about 400 m away/],
  [metresAway(0, 101), /signal is too weak/],
  [{ accuracyM: null }, /signal is too weak/],
])('clocking in with %j records nothing', async (fix, advice) => {
  await expect(punch('clock_in', '10:00', fix)).rejects.toMatchObject({
    code: 'not_at_store',
    message: 'You are not at the store',
    advice: expect.stringMatching(advice),
  });
  expect([await types(), await flagged()]).toEqual([[], []]);
});

test('clock-in opens 15 minutes before a published shift, and is flagged without one', async () => {
  await addShift('10:00', '12:00');
  await addShift('20:00', '22:00', false);
  await expect(punch('clock_in', '09:44')).rejects.toMatchObject({
    code: 'too_early',
    message: 'Clock-in opens at 09:45',
  });
  expect(await punch('clock_in', '12:30', { unwatched: true })).toMatchObject({
    counted: true,
    flags: ['no_shift', 'unwatched'],
  });
  expect(await noor.noticeTitles()).toEqual(["Review Sam Okafor's time"]);
});

test('a shift just after midnight opens the evening before', async () => {
  const shift = await addShift('2027-01-16T00:05', '2027-01-16T04:00');
  expect(await punch('clock_in', '23:55')).toMatchObject({ shiftId: shift.id });
  expect(await punch('clock_out', '2027-01-16T06:01')).toMatchObject({
    counted: true,
    flags: ['late_clock_out'],
  });
});

test('an overnight stretch belongs to the day on which it starts', async () => {
  await addShift('20:00', '2027-01-16T01:00');
  await addShift('2027-01-16T12:00', '2027-01-16T18:00');
  await punch('clock_in', '20:00');
  await punch('clock_out', '2027-01-16T01:10');
  expect([await hours(), await flagged()]).toEqual([[`${FRIDAY} 5 h 10 min`], []]);
});

test("a large team's timesheets come by page, and the export has them all", async () => {
  for (let number = 10; number < 40; number++) await store.addMember(`Élise ${number}`);
  const first = await noor.get(`/timesheets?week=${FRIDAY}`);
  expect(first.items).toHaveLength(30);
  expect(await noor.get(`/timesheets?week=${FRIDAY}&cursor=${first.next}`)).toMatchObject({
    items: [{ staffId: noor.id }, { staffId: sam.id }],
    next: null,
  });
  expect((await noor.get(`/timesheets/export?week=${FRIDAY}`)).trim().split('\n')).toHaveLength(33);
});

test('hours are real time across a clock change', async () => {
  await punch('clock_in', '2027-10-30T22:00');
  await punch('clock_out', '2027-10-31T06:00');
  expect(await hours('2027-10-30')).toEqual(['2027-10-30 9 h']);
});

test('two devices make one entry, and so does an event sent twice', async () => {
  expect(await tally([punch('clock_in', '10:00'), punch('clock_in', '10:00')])).toEqual({
    ok: 1,
    '422 wrong_state': 1,
  });
  const id = randomUUID();
  expect(await tally([punch('clock_out', '11:00', { id }), punch('clock_out', '11:00', { id })])).toEqual({
    ok: 2,
  });
  expect(await types()).toEqual(['clock_in', 'clock_out']);
});

describe('leaving the store', () => {
  const leaving = (second) => ({
    ...metresAway(500),
    secondCheck: { at: moment('14:05'), ...second },
    queued: true,
  });
  beforeEach(async () => {
    await addShift('10:00', '18:00');
    await punch('clock_in', '10:00');
    shop.clock.set(moment('14:05'));
  });

  test('a locked phone clocks out with its clock token, which can do nothing else and ends at sign-out', async () => {
    const { clockToken } = await sam.post('/auth/clock-token');
    const lockedPhone = apiClient(shop.url, async () => ({ authorization: `Clock ${clockToken}` }));
    await send('auto_clock_out', '14:00', leaving(metresAway(500)), lockedPhone);
    expect(await hours()).toEqual([`${FRIDAY} 4 h`]);
    expect(await noor.noticeTitles()).toEqual(['Sam Okafor left the store and was clocked out']);

    expect(await outcome(lockedPhone.get('/time-entries'))).toBe('401 unauthorized');
    await shop.guest.post('/auth/sign-out', sam.session);
    expect(await outcome(send('clock_in', '14:05', {}, lockedPhone))).toBe('401 unauthorized');
  });

  test.each([metresAway(100), metresAway(400, 900), { ...metresAway(500), at: '2027-01-15T14:01:00Z' }])(
    'the server does not count it on a second check of %j',
    async (second) => {
      expect(await outcome(send('auto_clock_out', '14:00', leaving(second)))).toBe('422 needs_review');
      expect(await types()).toEqual(['clock_in']);
    },
  );
});

describe('review', () => {
  test('a day that arrives 13 hours late is kept once, and counts when accepted', async () => {
    shop.clock.set(moment('23:00'));
    const clockIn = { id: randomUUID(), queued: true };
    for (const event of [
      ['clock_in', '10:00', clockIn],
      ['clock_in', '10:00', clockIn],
      ['clock_out', '18:00', { queued: true }],
    ]) {
      expect(await outcome(send(...event))).toBe('422 needs_review');
    }
    const [first, second, ...others] = await flagged();
    expect([first.flags[0], second.flags, others, await hours()]).toEqual([
      'too_old',
      ['wrong_state'],
      [],
      [],
    ]);
    expect(await sam.noticeTitles()).toEqual(Array(2).fill('A manager will review your time'));

    expect(await outcome(review(second, 'accepted'))).toBe('422 wrong_state');
    await review(first, 'accepted');
    await shop.pass(5 * HOUR);
    await review(second, 'accepted');
    expect([await hours(), await flagged()]).toEqual([[`${FRIDAY} 8 h`], []]);
    expect(await outcome(review(second, 'dismissed'))).toBe('409 wrong_status');
  });

  test('an event from the future is kept, and can be dismissed but not accepted', async () => {
    shop.clock.set(moment('10:00'));
    expect(await outcome(send('clock_in', '10:06'))).toBe('422 needs_review');
    const [entry] = await flagged();
    expect(await outcome(review(entry, 'accepted'))).toBe('422 wrong_state');
    expect(await review(entry, 'dismissed')).toMatchObject({ counted: false, review: { by: 'Noor Haddad' } });
  });

  test('a correction keeps the original, and cannot put entries out of order', async () => {
    const [start, end] = [await punch('clock_in', '10:00'), await punch('clock_out', '18:00')];
    expect(await outcome(review(end, 'corrected', '09:00'))).toBe('422 wrong_state');
    shop.clock.advance(2 * HOUR);
    expect(await outcome(review(start, 'corrected', '19:00'))).toBe('422 wrong_state');

    await review(start, 'corrected', '09:30');
    expect(await hours()).toEqual([`${FRIDAY} 8 h 30 min`]);
    expect((await sam.get('/clock')).entries).toMatchObject([
      { correctsId: start.id },
      { id: start.id, counted: false },
      { id: end.id },
    ]);
  });

  test("a second device's clock-in cannot be accepted into the middle of a stretch", async () => {
    await punch('clock_in', '10:00');
    await punch('clock_out', '18:00');
    await outcome(send('clock_in', '14:00', { queued: true }));
    expect(await outcome(review((await flagged()).at(-1), 'accepted'))).toBe('422 wrong_state');
    expect(await hours()).toEqual([`${FRIDAY} 8 h`]);
  });

  test('a refused first clock-in cannot be accepted beside the one that counts', async () => {
    await outcome(punch('clock_in', '09:00', { queued: true, accuracyM: 400 }));
    await punch('clock_in', '10:00');
    await punch('clock_out', '18:30');
    expect(await outcome(review((await flagged())[0], 'accepted'))).toBe('422 wrong_state');
    expect(await hours()).toEqual([`${FRIDAY} 8 h 30 min`]);
  });

  test("no review joins one day's entries to another's stretch", async () => {
    await punch('clock_in', '15:00');
    await shop.pass(16 * HOUR);
    const saturday = await punch('clock_in', '2027-01-16T09:00');
    await punch('clock_out', '2027-01-16T13:00');
    const suggestion = (await flagged()).find(({ type }) => type === 'clock_out');
    expect(await outcome(review(suggestion, 'corrected', '2027-01-16T10:00'))).toBe('422 wrong_state');
    await review(saturday, 'dismissed');
    expect(await hours()).toEqual([`${FRIDAY} 0 min`]);
  });

  test("dismissing a late clock-out suggests the shift's end in its place", async () => {
    await addShift('09:00', '17:00');
    await punch('clock_in', '09:00');
    await review(await punch('clock_out', '19:30'), 'dismissed');
    await review((await flagged())[0], 'accepted');
    expect(await hours()).toEqual([`${FRIDAY} 8 h`]);
  });

  test('after 16 hours a stretch is flagged once, and the person can clock in again', async () => {
    await addShift('10:00', '18:00');
    await punch('clock_in', '10:00');
    await shop.pass(16 * HOUR);
    await shop.pass(MINUTE);
    const suggestions = await flagged();
    expect(suggestions).toMatchObject([
      { type: 'clock_out', at: moment('18:00'), flags: ['missing_clock_out'] },
    ]);

    await punch('clock_in', '2027-01-16T09:00');
    await review(suggestions[0], 'corrected', '17:30');
    expect(await hours()).toEqual([`${FRIDAY} 7 h 30 min`, '2027-01-16 0 min']);
  });

  test('on removal, an open stretch and events queued before it go to review', async () => {
    await addShift('10:00', '18:00');
    await punch('clock_in', '10:00');
    shop.clock.set(moment('15:00'));
    await noor.delete(`/team/${sam.id}`);

    expect(await outcome(send('break_start', '14:00', { queued: true }))).toBe('422 needs_review');
    expect(await outcome(punch('clock_out', '15:30'))).toBe('403 forbidden');
    for (const entry of await flagged()) await review(entry, 'accepted');
    expect(await hours()).toEqual([`${FRIDAY} 4 h`]);
  });
});
