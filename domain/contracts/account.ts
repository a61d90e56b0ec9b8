import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, instant, personName } from './fields';

export const user = z.object({
  id,
  phone: z.string(),
  name: z.string(),
  role: z.enum(['shopper', 'staff', 'manager']),
  storeId: id.nullable(),
  /** A fact of the calling device, not of the person. */
  biometricEnabled: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;
export type Role = User['role'];

export const named = z.object({ name: personName });

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'signedIn',
  summary: 'Read your profile',
  output: user,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'signedIn',
  summary: 'Change your name, or record that this device uses biometrics',
  body: named.extend({ biometricEnabled: z.boolean() }).partial(),
  output: user,
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  access: 'signedIn',
  summary: 'Delete your account and cancel its reservations; time records stay, under the name',
  output: done,
  refusals: ['last_manager'],
});
