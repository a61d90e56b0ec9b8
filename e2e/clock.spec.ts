import { HOUR } from '@heartnote/domain/durations';
import { formatTime } from '@heartnote/domain/timeText';
import { outcome } from '../test/support/client';
import { metresAway } from '../test/support/shop';
import { expect, loseNextReply, test } from './support/journey';

const hasAllowedLocation = { simulation: { wasAskedForLocation: true } };
const typesOf = async (person) => (await person.items('/time-entries')).map(({ type }) => type);
const addShift = (store, who, day, start = '10:00', end = '18:00') =>
  store.manager.post('/shifts', {
    staffId: who.id,
    start: `2027-01-${day}T${start}`,
    end: `2027-01-${day}T${end}`,
    published: true,
  });

test.beforeEach(({ shop }) => shop.clock.set('2027-01-11T10:00:00Z'));

test('check 6: clocking in away from the store is refused and records nothing', async ({
  store,
  sam,
  phoneOf,
}) => {
  const phone = await phoneOf(sam, '/', { simulation: { place: 'away' } });
  await phone.tap('Clock in');
  await phone.sees(/even when the app is closed/);
  await phone.tap('Continue');
  await phone.sees('You are not at the store', /about 500 m away/);
  await phone.dev('On a weak signal');
  await phone.tap('Clock in');
  await phone.sees('You are not at the store', /signal is too weak/);

  await addShift(store, sam, 11, '14:00');
  await phone.sees('14:00–18:00', 'You can clock in from 13:45.');
  await phone.dev('At the store');
  await phone.tap('Clock in');
  await phone.sees('Clock-in opens at 13:45');
  expect((await sam.get('/clock')).entries).toEqual([]);
});

test('refusing location blocks clock-in; refusing only background use flags it', async ({ sam, phoneOf }) => {
  const phone = await phoneOf(sam, '/', { simulation: { locationAnswer: 'never' } });
  await phone.tap('Clock in');
  await phone.tap('Continue');
  await phone.sees('Clocking in needs your location', 'Open settings');
  await expect(phone.button('Clock in')).toBeDisabled();

  await phone.dev('While in use');
  await phone.page.reload();
  await phone.tap('Clock in');
  await expect.poll(() => sam.items('/time-entries')).toMatchObject([{ flags: ['no_shift', 'unwatched'] }]);
});

test('check 7: a break is recorded in order, and only fitting buttons are enabled', async ({
  sam,
  phoneOf,
}) => {
  const phone = await phoneOf(sam, '/', hasAllowedLocation);
  const enabled = phone.page.getByRole('group', { name: 'Clock' }).getByRole('button', { disabled: false });
  await expect(enabled).toHaveText(['Clock in']);
  await phone.tap('Clock in');
  await phone.tap('Start break');
  await expect(enabled).toHaveText(['End break']);
  await phone.tap('End break');
  await expect(enabled).toHaveText(['Clock out', 'Start break']);
  expect(await typesOf(sam)).toEqual(['clock_in', 'break_start', 'break_end']);
});

test("check 8: two checks outside clock out at the first one's time, with a notification", async ({
  store,
  sam,
  phoneOf,
}) => {
  await addShift(store, sam, 11);
  const phone = await phoneOf(sam, '/', hasAllowedLocation);
  await phone.tap('Clock in');
  await phone.sees(/^At the store/);
  await phone.dev('500 m away', '+5 min');
  await phone.sees(/^Outside the store/, 'Clocked in');
  await phone.dev('+5 min');
  await expect(phone.button('Notification: You were clocked out')).toBeVisible();
  await phone.sees('Off the clock', 'Clocked out automatically', '10:05');

  await expect.poll(() => typesOf(sam)).toEqual(['clock_in', 'auto_clock_out']);
  expect(formatTime((await sam.items('/time-entries'))[1].at, 'UTC')).toBe('10:05');
  expect(await store.manager.noticeTitles()).toEqual(['Sam Okafor left the store and was clocked out']);
});

const MISHAPS = {
  'on reconnect': async () => {},
  async 'after a restart'(phone, shop) {
    await phone.page.route(`${shop.url}/**`, (route) => route.abort());
    await phone.setOffline(false);
    await phone.page.reload();
    await phone.sees('1 entry waiting to be sent', 'Clocked in');
    await phone.page.unrouteAll();
  },
  'when the reply is lost': (phone) => loseNextReply(phone.page, '/time-entries'),
};

for (const [when, mishap] of Object.entries(MISHAPS)) {
  test(`check 12: an offline clock-in is sent once, with its own time, ${when}`, async ({
    shop,
    sam,
    phoneOf,
  }) => {
    const phone = await phoneOf(sam, '/', hasAllowedLocation);
    await phone.sees('Off the clock');
    await phone.setOffline(true);
    await phone.sees(/^Offline/);
    await phone.tap('Clock in');
    await phone.sees('1 entry waiting to be sent', 'Not sent yet');
    expect(await typesOf(sam)).toEqual([]);

    shop.clock.advance(2 * HOUR);
    await mishap(phone, shop);
    await phone.setOffline(false);
    await phone.doesNotSee('1 entry waiting to be sent');
    expect((await sam.get('/clock')).entries).toMatchObject([
      { counted: true, at: expect.stringContaining('T10:00') },
    ]);
  });
}

test('check 10: an offer is accepted and approved, and both schedules show the swap', async ({
  store,
  sam,
  phoneOf,
}) => {
  const priya = await store.addMember('Priya Nair');
  await Promise.all([addShift(store, sam, 13, '12:00', '19:00'), addShift(store, priya, 16)]);
  const [his, hers, manager] = [
    await phoneOf(sam, '/schedule'),
    await phoneOf(priya, '/schedule'),
    await phoneOf(store.manager, '/more/swaps'),
  ];

  await his.within('Wednesday').open('12:00–19:00');
  await his.choose('Priya Nair');
  await his.tap('Send offer');
  await his.sees('Swap offered');
  await hers.tap('Accept');
  await manager.tap('Approve');

  await his.within('Saturday').sees('10:00–18:00');
  await his.within('Wednesday').sees('Day off');
  await hers.within('Wednesday').sees('12:00–19:00');
  await hers.within('Saturday').sees('Day off');
});

test('a week is drafted, published, worked and reviewed into the right hours', async ({
  shop,
  store,
  sam,
  phoneOf,
}) => {
  const [manager, staff] = [
    await phoneOf(store.manager, '/schedule'),
    await phoneOf(sam, '/schedule', hasAllowedLocation),
  ];
  await manager.tab('Team');
  await manager.within('Monday').tap('Add shift');
  await manager.choose('Sam Okafor');
  await manager.type({ Starts: '10', Ends: '5.30 pm' });
  await manager.tap('Save');
  await manager.sees('Draft');
  await staff.page.reload();
  await staff.sees('No shifts this week');
  await manager.tap('Publish 1 draft');
  await staff.sees('10:00–17:30', '7 h 30 min this week');

  await staff.tab('Clock');
  await staff.sees("Today's shift", 'You can clock in now.');
  await staff.setOffline(true);
  await staff.sees(/^Offline/);
  const aheadMs = await staff.page.evaluate(() => JSON.parse(localStorage['dev.simulation']).state.aheadMs);
  await staff.page.clock.setFixedTime(Date.parse('2027-01-11T10:00:00Z') - aheadMs);
  await staff.tap('Clock in');
  await staff.sees('Not sent yet');
  await staff.page.clock.setSystemTime(Date.now());
  shop.clock.advance(13 * HOUR);
  await staff.setOffline(false);
  await staff.sees(/^Arrived more than 12 hours late/);
  await outcome(
    sam.post('/time-entries', {
      type: 'clock_out',
      at: '2027-01-11T22:00:00Z',
      queued: true,
      ...metresAway(0),
    }),
  );

  await manager.tab('More');
  await manager.open('Timesheets');
  await manager.open('2 entries to review');
  await manager.within('Clock-in').tap('Review');
  await manager.tap('Accept entry');
  await manager.sees('Give a reason');
  await manager.type({ Reason: 'No signal all day' });
  await manager.tap('Accept entry');
  await manager.seesCount('Not counted yet: 1');
  await manager.tap('Review');
  await manager.tab('Correct');
  await manager.type({ 'Right time': '1730', Reason: 'Forgot until the evening' });
  await manager.tap('Correct entry');
  await manager.sees('All reviewed');

  await manager.tap('Back');
  await manager.within('Sam Okafor').open('7 h 30 min');
  await manager.sees('Corrected by Noor Haddad: Forgot until the evening');
  expect(await manager.download('Export this week')).toContain(
    'Sam Okafor,7.50,0.00,0.00,0.00,0.00,0.00,0.00,7.50,0',
  );
});
