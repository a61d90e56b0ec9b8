import type { Access, Endpoint } from '@heartnote/domain/contracts/endpoint';
import type { Context } from '../context';
import { type Caller, callerOfAccessToken, callerOfClockToken, type Member } from '../features/auth/callers';
import { Refusal, signedOut } from './refusal';

export type CallerWith<Level extends Access> = {
  anyone: Caller | null;
  signedIn: Caller;
  staff: Member;
  manager: Member;
}[Level];

async function identify(context: Context, contract: Endpoint, authorization: string): Promise<Caller> {
  const [scheme = '', token = ''] = authorization.split(' ');
  if (/^bearer$/i.test(scheme)) return callerOfAccessToken(context, token);
  if (/^clock$/i.test(scheme) && contract.takesClockQueue) return callerOfClockToken(context, token);
  throw signedOut();
}

export async function authorize(
  context: Context,
  contract: Endpoint,
  authorization: string | undefined,
): Promise<Caller | null> {
  const { access, personalised } = contract;
  if (access === 'anyone' && !(personalised && authorization)) return null;

  const caller = await identify(context, contract, authorization ?? '');
  const countsAsStaff = caller.storeId ?? (contract.takesClockQueue && caller.formerStoreId);
  if (access === 'staff' && !countsAsStaff) throw teamOnly();
  if (access === 'manager' && caller.role !== 'manager') throw managersOnly();
  return caller;
}

export function managersOnly(): Refusal {
  return new Refusal('forbidden', 'Only a manager can do that');
}

export function teamOnly(): Refusal {
  return new Refusal('forbidden', "Only the store's team can do that");
}
