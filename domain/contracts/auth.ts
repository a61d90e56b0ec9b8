import { z } from 'zod';
import { SIGN_IN } from '../signIn';
import { latinDigits } from '../text';
import { user } from './account';
import { endpoint } from './endpoint';
import { done, optionalLine, phone } from './fields';

const code = z
  .string('Enter the code')
  .max(32)
  .overwrite((typed) => latinDigits(typed).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN.codeLength}}$`), `The code has ${SIGN_IN.codeLength} digits`);

const withRefreshToken = z.object({ refreshToken: z.string().min(1).max(200) });

export const sendCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  access: 'anyone',
  summary: 'Send a sign-in code by SMS',
  body: z.object({ phone }),
  output: z.object({ phone: z.string(), resendInSeconds: z.int() }),
  refusals: ['locked', 'too_soon', 'sms_unavailable'],
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  access: 'anyone',
  summary: 'Sign in with the code; a new number also gives a name',
  body: z.object({ phone, code, name: optionalLine(100).optional() }),
  output: z.object({ accessToken: z.string(), refreshToken: z.string(), user }),
  refusals: ['wrong_code', 'code_expired', 'name_required', 'locked'],
});
export type SignedIn = z.infer<typeof verifyCode.output>;

export const refreshAccess = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  access: 'anyone',
  summary: 'Exchange a refresh token for a new access token',
  body: withRefreshToken,
  output: z.object({ accessToken: z.string() }),
  refusals: ['unauthorized'],
});

export const revokeSession = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'anyone',
  summary: "Revoke one device's refresh token and its access tokens",
  body: withRefreshToken,
  output: done,
});

export const issueClockToken = endpoint({
  method: 'POST',
  path: '/auth/clock-token',
  access: 'staff',
  summary: 'Get a token for this device that can only send clock events; it ends at sign-out',
  output: z.object({ clockToken: z.string() }),
});
