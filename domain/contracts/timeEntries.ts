import { z } from 'zod';
import { CLOCK_EVENT_TYPES } from '../clock';
import { TIME_FLAGS, type TimeFlag } from '../timeReview';
import { endpoint } from './endpoint';
import {
  byId,
  clientId,
  cursor,
  day,
  givenInstant,
  id,
  instant,
  listOf,
  pageOf,
  storeMoment,
  text,
  ofWeek,
} from './fields';
import { shift } from './shifts';

const decision = z.enum(['accepted', 'corrected', 'dismissed']);

export const timeEntry = z.object({
  id,
  staffId: id,
  staffName: z.string(),
  storeId: id,
  shiftId: id.nullable(),
  type: z.enum(CLOCK_EVENT_TYPES),
  at: instant,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** Whether it counts towards the clock's state and the hours worked. */
  counted: z.boolean(),
  flags: z.array(z.enum(Object.keys(TIME_FLAGS) as TimeFlag[])),
  review: z.object({ decision, reason: z.string(), by: z.string(), at: instant }).nullable(),
  /** On a manager's correction, the original entry, which stays. */
  correctsId: id.nullable(),
});
export type TimeEntry = z.infer<typeof timeEntry>;

const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);
const accuracyM = z.number().min(-1).max(1e8);

export const recordClockEvent = endpoint({
  method: 'POST',
  path: '/time-entries',
  access: 'staff',
  takesClockQueue: true,
  summary: 'Record a clock event, with the time and location fix of the device',
  body: z.object({
    id: clientId,
    type: z.enum(CLOCK_EVENT_TYPES),
    at: givenInstant,
    lat: lat.nullish(),
    lng: lng.nullish(),
    accuracyM: accuracyM.nullish(),
    secondCheck: z.object({ at: givenInstant, lat, lng, accuracyM }).optional(),
    /** Nobody is waiting for the answer, so a refused event is kept for review. */
    queued: z.boolean().optional(),
    /** The device will not run the background check. */
    unwatched: z.boolean().optional(),
    simulatedLocation: z.boolean().optional(),
  }),
  output: timeEntry,
  refusals: ['not_at_store', 'too_early', 'wrong_state', 'needs_review'],
});
export type ClockEvent = z.infer<typeof recordClockEvent.body>;

export const listTimeEntries = endpoint({
  method: 'GET',
  path: '/time-entries',
  access: 'staff',
  summary: 'List your counted entries: the latest page first, each page in order of time',
  query: z.object({ cursor }),
  output: pageOf(timeEntry),
});

export const getClock = endpoint({
  method: 'GET',
  path: '/clock',
  access: 'staff',
  summary:
    'Read what clocking offline needs: your entries of the last two days and your shifts of the next week',
  output: z.object({ entries: z.array(timeEntry), shifts: z.array(shift) }),
});

export const listFlaggedEntries = endpoint({
  method: 'GET',
  path: '/time-entries/flagged',
  access: 'manager',
  summary: "List the store's entries that wait for review, oldest first",
  output: listOf(timeEntry),
});

export const reviewEntry = endpoint({
  method: 'POST',
  path: '/time-entries/:id/review',
  access: 'manager',
  summary: 'Accept or dismiss a flagged entry, or correct the time of any entry',
  params: byId,
  body: z.object({ decision, reason: text(500, 'Give a reason'), at: storeMoment.optional() }),
  output: timeEntry,
  refusals: ['wrong_status', 'wrong_state'],
});

const workedStretch = z.object({
  /** The store's day on which it started. */
  day,
  start: instant,
  end: instant.nullable(),
  running: z.boolean(),
  workedMs: z.int(),
  breakMs: z.int(),
});
export type WorkedStretch = z.infer<typeof workedStretch>;

const timesheet = z.object({
  staffId: id,
  staffName: z.string(),
  workedMs: z.int(),
  stretches: z.array(workedStretch),
  /** Counted or not, each under the day of its stretch. */
  entries: z.array(timeEntry.extend({ day })),
});
export type Timesheet = z.infer<typeof timesheet>;

export const listTimesheets = endpoint({
  method: 'GET',
  path: '/timesheets',
  access: 'staff',
  summary: "Read a week's hours, net of breaks: your own, or for a manager everyone's by name",
  query: ofWeek.extend({ cursor }),
  output: pageOf(timesheet),
});

export const exportTimesheets = endpoint({
  method: 'GET',
  path: '/timesheets/export',
  access: 'manager',
  summary: "Download a week's hours as CSV",
  query: ofWeek,
  output: z.string(),
});
