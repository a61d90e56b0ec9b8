import { z } from 'zod';
import { user } from './account';
import { endpoint } from './endpoint';
import { id, listOf, personName, phone } from './fields';

export const teamMember = user.omit({ biometricEnabled: true });
export type TeamMember = z.infer<typeof teamMember>;

export const listTeam = endpoint({
  method: 'GET',
  path: '/team',
  access: 'manager',
  summary: "List the store's staff and managers",
  output: listOf(teamMember),
});

export const putOnTeam = endpoint({
  method: 'POST',
  path: '/team',
  access: 'manager',
  summary: "Add someone by phone number, or change a member's role; an existing account keeps its name",
  body: z.object({ phone, name: personName, role: z.enum(['staff', 'manager']) }),
  output: teamMember,
  refusals: ['other_store', 'last_manager'],
});

export const removeFromTeam = endpoint({
  method: 'DELETE',
  path: '/team/:userId',
  access: 'manager',
  summary: 'Make a member a shopper, deleting their future shifts and keeping their time records',
  params: z.object({ userId: id }),
  output: teamMember,
  refusals: ['last_manager'],
});
