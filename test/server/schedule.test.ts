import { eventually, outcome, tally } from '../support/client';
import { shopForEachTest } from '../support/eachTest';

let shop, store, noor, sam, priya;
shopForEachTest(async (made) => {
  ({ shop, store, noor, sam } = made);
  priya = await store.addMember('Priya Nair');
  shop.clock.set('2027-01-08T12:00:00Z');
});

const addShift = (who, day, start = '10:00', end = '18:00', published = true) =>
  noor.post('/shifts', {
    staffId: who.id,
    start: `2027-${day}T${start}`,
    end: `2027-${day}T${end}`,
    published,
  });
const offer = (who, from, to) => who.post('/swaps', { fromShiftId: from.id, toShiftId: to.id });
const step = (who, { id }, name) => who.post(`/swaps/${id}/${name}`);
const owners = async () =>
  (await noor.items('/shifts?from=2027-01-01')).map(({ staffName }) => staffName.split(' ')[0]);

describe('planning', () => {
  test('staff neither see nor hear of drafts until the week is published', async () => {
    const live = await sam.watch(store);
    await addShift(sam, '01-11', '10:00', '18:00', false);
    await addShift(sam, '01-17', '10:00', '18:00', false);
    await addShift(sam, '01-18', '10:00', '18:00', false);
    expect([await sam.items('/shifts'), await sam.noticeTitles()]).toEqual([[], []]);

    expect(await noor.post('/shifts/publish', { week: '2027-01-13' })).toEqual({ published: 2 });
    expect(await sam.items('/shifts')).toHaveLength(2);
    expect(await sam.noticeTitles()).toEqual(['Your schedule is published']);
    await eventually(() => expect(live.ofType('shift')).toHaveLength(1));
  });

  test("one person's shifts may touch but not overlap, even when added at once", async () => {
    expect(await tally([addShift(sam, '01-11'), addShift(sam, '01-11', '09:00', '11:00')])).toEqual({
      ok: 1,
      '409 overlap': 1,
    });
    expect(await outcome(addShift(sam, '01-11', '18:00', '20:00'))).toBe('ok');
    expect(await outcome(addShift(sam, '01-12', '18:00', '10:00'))).toBe('400 invalid');
  });

  test('copying a week keeps wall-clock times across a clock change, and adds nothing twice', async () => {
    await addShift(sam, '03-26');
    const copy = () => noor.post('/shifts/copy-last-week', { week: '2027-03-29' });
    expect([await copy(), await copy()]).toEqual([
      { copied: 1, skipped: 0 },
      { copied: 0, skipped: 1 },
    ]);
    expect(await noor.items('/shifts?from=2027-03-29&to=2027-04-05')).toMatchObject([
      { start: '2027-04-02T09:00:00.000Z', published: false },
    ]);
  });

  test('people are told of each change to a published shift', async () => {
    const { id } = await addShift(sam, '01-11');
    await noor.patch(`/shifts/${id}`, { end: '2027-01-11T18:00' });
    await noor.patch(`/shifts/${id}`, { end: '2027-01-11T16:00' });
    await noor.patch(`/shifts/${id}`, { staffId: priya.id });
    await noor.delete(`/shifts/${id}`);
    const [gained, lost] = ['You have a new shift', 'A shift was taken off your schedule'];
    expect(await sam.noticeTitles()).toEqual([gained, 'Your shift has changed', lost]);
    expect(await priya.noticeTitles()).toEqual([gained, lost]);
  });
});

describe('swaps', () => {
  let his, hers;
  beforeEach(async () => {
    [his, hers] = [await addShift(sam, '01-11'), await addShift(priya, '01-11', '12:00', '20:00')];
  });

  test('only approval exchanges the shifts, which may overlap each other', async () => {
    const swap = await offer(sam, his, hers);
    expect(await outcome(step(sam, swap, 'accept'))).toBe('403 forbidden');
    expect(await outcome(step(noor, swap, 'approve'))).toBe('409 wrong_status');
    await step(priya, swap, 'accept');
    expect([await owners(), await noor.noticeTitles()]).toEqual([
      ['Sam', 'Priya'],
      ['A swap needs approval'],
    ]);

    expect(await tally([step(noor, swap, 'approve'), step(noor, swap, 'approve')])).toEqual({
      ok: 1,
      '409 wrong_status': 1,
    });
    expect(await owners()).toEqual(['Priya', 'Sam']);
    expect((await priya.noticeTitles()).slice(1)).toEqual(['Sam offers a swap', 'Your swap is approved']);
  });

  test('a shift is in one live offer at a time', async () => {
    for (const [who, ending] of [
      [sam, 'cancel'],
      [priya, 'decline'],
    ]) {
      const swap = await offer(sam, his, hers);
      expect(await outcome(offer(priya, hers, his))).toBe('409 already_offered');
      await step(who, swap, ending);
    }
    expect(await outcome(offer(priya, hers, his))).toBe('ok');
  });

  test('overlap is checked again at each step', async () => {
    const swap = await step(priya, await offer(sam, his, hers), 'accept');
    await addShift(sam, '01-11', '19:00', '22:00');
    await expect(step(noor, swap, 'approve')).rejects.toThrow(
      'Sam Okafor already works Mon 11 Jan, 19:00–22:00',
    );
    await step(noor, swap, 'reject');
    expect(await outcome(offer(sam, his, hers))).toBe('409 overlap');
  });

  test('a draft holds up only the approval, so staff do not learn of it', async () => {
    await addShift(sam, '01-11', '19:00', '22:00', false);
    const swap = await step(priya, await offer(sam, his, hers), 'accept');
    expect(await outcome(step(noor, swap, 'approve'))).toBe('409 overlap');
  });

  test('an offer is cancelled when either shift starts', async () => {
    const swap = await offer(sam, his, hers);
    shop.clock.set(his.start);
    expect(await outcome(step(priya, swap, 'accept'))).toBe('409 shift_started');
    await shop.sweep();
    expect(await sam.items('/swaps')).toMatchObject([{ status: 'cancelled' }]);
    expect(await outcome(offer(sam, his, hers))).toBe('409 shift_started');
  });

  test('an approval racing with an edit leaves no overlap and no half swap', async () => {
    for (let date = 10; date < 25; date++) {
      const [from, to] = [
        await addShift(sam, `02-${date}`, '08:00', '10:00'),
        await addShift(priya, `02-${date}`, '12:00', '14:00'),
      ];
      await addShift(priya, `02-${date}`, '10:00', '12:00');
      const swap = await step(priya, await offer(sam, from, to), 'accept');

      const calls = [
        () => step(noor, swap, 'approve'),
        () => noor.patch(`/shifts/${from.id}`, { end: `2027-02-${date}T11:00` }),
      ];
      const results = await Promise.all((date % 2 ? calls : calls.reverse()).map((call) => outcome(call())));
      const day = await noor.items(`/shifts?from=${from.start}&to=${to.end}`);
      expect([
        [
          ['409 overlap', 'ok'],
          [priya.id, priya.id, sam.id],
        ],
        [
          ['409 wrong_status', 'ok'],
          [sam.id, priya.id, priya.id],
        ],
      ]).toContainEqual([results.sort(), day.map(({ staffId }) => staffId)]);
    }
  });

  test('a manager approves a swap of their own only as the sole manager', async () => {
    const swap = await step(priya, await offer(noor, await addShift(noor, '01-12'), hers), 'accept');
    await noor.post('/team', { ...sam.session.user, role: 'manager' });
    expect(await outcome(step(noor, swap, 'approve'))).toBe('403 forbidden');
    await noor.post('/team', { ...sam.session.user, role: 'staff' });
    expect(await outcome(step(noor, swap, 'approve'))).toBe('ok');
  });

  test("removal deletes a member's future shifts, keeps past ones and cancels their swaps", async () => {
    await addShift(sam, '01-07');
    await offer(sam, his, hers);
    await noor.delete(`/team/${sam.id}`);
    expect(await owners()).toEqual(['Sam', 'Priya']);
    expect(await noor.items('/shifts')).toMatchObject([{ id: hers.id }]);
    expect(await priya.items('/swaps')).toMatchObject([{ status: 'cancelled' }]);
  });
});
