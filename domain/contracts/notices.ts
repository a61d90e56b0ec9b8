import { z } from 'zod';
import { endpoint } from './endpoint';
import { cursor, done, id, instant, pageOf, text } from './fields';

/** What a notice opens when tapped. */
export const NOTICE_SUBJECTS = [
  'reservation',
  'product',
  'stock',
  'pickups',
  'schedule',
  'swap_approvals',
  'timesheet',
  'time_review',
  'thread',
  'reply',
] as const;
export type NoticeSubject = (typeof NOTICE_SUBJECTS)[number];

export const notice = z.object({
  id,
  title: z.string(),
  body: z.string(),
  subject: z.enum(NOTICE_SUBJECTS),
  /** The reservation, product or thread, where the subject has one. */
  subjectId: id.nullable(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notice = z.infer<typeof notice>;

export const listNotices = endpoint({
  method: 'GET',
  path: '/notices',
  access: 'signedIn',
  summary: 'List your notices, newest first; `unread` counts up to 100',
  query: z.object({ cursor }),
  output: pageOf(notice).extend({ unread: z.int() }),
});

export const markNoticesRead = endpoint({
  method: 'POST',
  path: '/notices/read',
  access: 'signedIn',
  summary: 'Mark all your notices read',
  output: done,
});

export const registerPushToken = endpoint({
  method: 'POST',
  path: '/push-tokens',
  access: 'signedIn',
  summary: "Hand this device's push token to the push sender",
  body: z.object({ platform: text(20, 'Name the platform'), value: text(4096, 'Give the token') }),
  output: done,
});
