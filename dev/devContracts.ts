import { verifyCode } from '@heartnote/domain/contracts/auth';
import { endpoint } from '@heartnote/domain/contracts/endpoint';
import { id, instant, listOf, phone } from '@heartnote/domain/contracts/fields';
import { z } from 'zod';

export const readLastSms = endpoint({
  method: 'GET',
  path: '/dev/sms',
  access: 'anyone',
  summary: 'Read the last code sent to a number, or to anyone',
  // An unescaped + in a query arrives as a space.
  query: z.object({
    phone: z
      .string()
      .overwrite((typed) => typed.replace(/^ /, '+'))
      .pipe(phone)
      .optional(),
  }),
  output: z.object({ phone: z.string().nullable(), code: z.string().nullable() }),
});

export const loginWithoutCode = endpoint({
  method: 'POST',
  path: '/dev/login',
  access: 'anyone',
  summary: 'Sign in with no code and no rate limit',
  body: verifyCode.body.omit({ code: true }),
  output: verifyCode.output,
});

export const moveClock = endpoint({
  method: 'POST',
  path: '/dev/clock',
  access: 'anyone',
  summary: "Move the server's clock on and run the due work",
  body: z.object({ advanceMs: z.number().min(0).max(1e12), sweep: z.boolean().default(true) }),
  output: z.object({ now: instant }),
});

export const listPushes = endpoint({
  method: 'GET',
  path: '/dev/pushes',
  access: 'anyone',
  summary: 'List what the push sender was given, oldest first',
  query: z.object({ userId: id.optional() }),
  output: listOf(z.object({ id, userId: id, title: z.string(), body: z.string() })),
});
