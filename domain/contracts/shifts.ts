import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, clientId, done, id, instant, listOf, storeMoment, ofWeek } from './fields';

export const shift = z.object({
  id,
  storeId: id,
  staffId: id,
  staffName: z.string(),
  start: instant,
  end: instant,
  published: z.boolean(),
});
export type Shift = z.infer<typeof shift>;

const shiftFields = z.object({
  staffId: id,
  start: storeMoment,
  end: storeMoment,
  published: z.boolean().optional(),
});

export const listShifts = endpoint({
  method: 'GET',
  path: '/shifts',
  access: 'staff',
  summary: "List the store's shifts that touch a period, by default from now on; only managers see drafts",
  query: z.object({ from: storeMoment.optional(), to: storeMoment.optional() }),
  output: listOf(shift),
});

export const createShift = endpoint({
  method: 'POST',
  path: '/shifts',
  access: 'manager',
  summary: 'Add a shift, as a draft unless `published`',
  body: shiftFields.extend({ id: clientId }),
  output: shift,
  refusals: ['overlap'],
});

export const updateShift = endpoint({
  method: 'PATCH',
  path: '/shifts/:id',
  access: 'manager',
  summary: 'Change a shift, which cancels its live swap offer',
  params: byId,
  body: shiftFields.partial(),
  output: shift,
  refusals: ['overlap'],
});

export const deleteShift = endpoint({
  method: 'DELETE',
  path: '/shifts/:id',
  access: 'manager',
  summary: 'Delete a shift, which cancels its live swap offer',
  params: byId,
  output: done,
});

export const copyLastWeek = endpoint({
  method: 'POST',
  path: '/shifts/copy-last-week',
  access: 'manager',
  summary: 'Copy the week before into a week, as drafts, skipping any that would overlap',
  body: ofWeek,
  output: z.object({ copied: z.int(), skipped: z.int() }),
});

export const publishWeek = endpoint({
  method: 'POST',
  path: '/shifts/publish',
  access: 'manager',
  summary: "Publish a week's drafts and tell those who work them",
  body: ofWeek,
  output: z.object({ published: z.int() }),
});
