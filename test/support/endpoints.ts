import * as contracts from '@heartnote/domain/contracts/all';
import { pathOf } from '@heartnote/domain/contracts/endpoint';

/** Every contract, by "METHOD /path". The access test checks that the server has no other route. */
export const ENDPOINTS = Object.fromEntries(
  Object.values({ ...contracts, ...contracts.swapSteps })
    .filter((candidate) => candidate.method && candidate.path)
    .map((contract) => [`${contract.method} ${contract.path}`, contract]),
);

export function callWith(client, { method, path }, { params, query, body }) {
  const search = new URLSearchParams(Object.entries(query ?? {}).filter(([, value]) => value !== undefined));
  return client.send(method, `${pathOf(path, params)}?${search}`, body);
}
