const store = { id: 'mill', lat: 0, lng: 0, radiusM: 150, timezone: 'Europe/London' };
const sam = { id: 'sam', role: 'staff', storeId: store.id };
const at = (time) => `2027-01-08T${time}:00.000Z`;
const entry = (type, time) => ({ id: type, staffId: sam.id, type, at: at(time), counted: true });
const fix = (time, metres) => ({
  timestamp: Date.parse(at(time)),
  coords: { latitude: metres / 111_195, longitude: 0, accuracy: 20 },
});
const accept = ({ body }) => ({ ...body, staffId: sam.id, counted: true });
const posted = () => phone.sent.filter(({ call }) => call === 'POST /time-entries');

/** The system starts the app with no screen, and hands it a batch. */
function deliver(...locations) {
  phone.launch();
  return phone.tasks.get('heartnote-boundary-check')({ data: { locations }, error: null });
}

async function signIn(user) {
  const load = phone.launch();
  await load('services/launch').openApp();
  await load('services/session').beginSession({ user, accessToken: user.id, refreshToken: 'refresh' });
  return load;
}

async function workThenLockPhone(...entries) {
  phone.reset();
  phone.now = at('14:06');
  phone.answers = {
    'GET /clock': () => ({ entries, shifts: [] }),
    'POST /auth/clock-token': () => ({ clockToken: 'tick' }),
  };
  const load = await signIn(sam);
  await load('services/session').setBiometricSignIn(true);
  await load('services/clock/queue').refreshDuty(sam.id, store);
  await load('services/clock/tracking').matchTrackingToClock();
  phone.isLocked = true;
}

beforeEach(() => workThenLockPhone(entry('clock_in', '10:00')));

test('tracking asks for a fix every five minutes, even from someone sitting still', () => {
  expect(phone.tracking).toMatchObject({
    timeInterval: 300_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: {},
  });
  expect(phone.tasks.has(phone.tracking.task)).toBe(true);
});

test('a locked phone, restarted between two checks outside, clocks out at the first', async () => {
  phone.answers['POST /time-entries'] = accept;
  await deliver(fix('14:00', 500));
  expect(posted()).toEqual([]);
  await deliver(fix('14:05', 500));

  expect(posted()).toMatchObject([
    {
      authorization: 'Clock tick',
      body: { type: 'auto_clock_out', at: at('14:00'), secondCheck: { at: at('14:05') } },
    },
  ]);
  expect(phone.notifications).toMatchObject([{ body: expect.stringContaining('at 14:00') }]);
  expect([phone.tracking, phone.prompts, phone.keychain.size, phone.reports]).toEqual([null, 0, 2, []]);
});

test('batched, repeated and out-of-order fixes make one clock-out', async () => {
  phone.answers['POST /time-entries'] = accept;
  const batch = {
    data: {
      locations: [
        fix('14:05', 500),
        fix('09:50', 900),
        fix('13:55', 0),
        fix('14:00', 500),
        fix('14:00', 500),
        fix('13:50', 500),
      ],
    },
  };
  phone.launch();
  const task = phone.tasks.get('heartnote-boundary-check');
  await Promise.all([task(batch), task({ data: null, error: { message: 'No fix' } }), task(batch)]);
  await deliver(...batch.data.locations);
  expect([posted(), phone.notifications.length]).toMatchObject([[{ body: { at: at('14:00') } }], 1]);
});

test('the check pauses on a break', async () => {
  await workThenLockPhone(entry('clock_in', '10:00'), entry('break_start', '13:50'));
  await deliver(fix('14:00', 500), fix('14:05', 500));
  expect([phone.tracking, posted()]).toEqual([null, []]);
});

test.each([
  ['no network', undefined],
  ['a revoked token', () => ({ httpStatus: 401, code: 'unauthorized' })],
  ["a Wi-Fi sign-in page's answer", () => ({ mediaType: 'text/html' })],
])('with %s the event outlasts a sign-out, and only its owner sends it', async (_name, answer) => {
  phone.answers['POST /time-entries'] = answer;
  await deliver(fix('14:00', 500), fix('14:05', 500));
  expect([phone.notifications.length, phone.keychain.size]).toEqual([1, 2]);

  Object.assign(phone, { isLocked: false, sent: [], answers: { 'POST /time-entries': accept } });
  for (const user of [{ ...sam, id: 'priya' }, sam, sam]) {
    await phone.launch()('services/session').signOut();
    await (await signIn(user))('services/clock/queue').sendClockQueue();
  }
  expect(posted()).toMatchObject([{ authorization: 'Bearer sam', body: { at: at('14:00'), queued: true } }]);
});

test('a queue saved in the released format is sent in order, and a refused event stays in view', async () => {
  const queue = ['a', 'b', 'c'].map((id) => ({
    staffId: 'sam',
    event: { id, type: 'clock_in', at: at('10:00') },
  }));
  phone.storage.set(
    'heartnote.clock.v1',
    JSON.stringify({ queue, duty: null, watch: { lastCheck: null, firstOutside: null } }),
  );
  const refusals = {
    a: { httpStatus: 422, code: 'needs_review' },
    b: { httpStatus: 403, code: 'forbidden', message: 'No' },
  };
  phone.answers['POST /time-entries'] = (request) => refusals[request.body.id] ?? accept(request);

  const load = await signIn(sam);
  await load('services/clock/queue').sendClockQueue();
  expect(posted().map(({ body }) => body.id)).toEqual(['a', 'b', 'c']);
  expect(load('stores/clockBook').useClockBook.getState().queue).toEqual([{ ...queue[1], problem: 'No' }]);
});
