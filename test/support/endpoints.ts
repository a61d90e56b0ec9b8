import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathOf } from '@heartnote/domain/contracts/endpoint';

const FOLDER = join(__dirname, '../../domain/contracts');

/** Every contract there is, by "METHOD /path", so that a new endpoint cannot escape the tests built on this. */
export const ENDPOINTS = Object.fromEntries(
  readdirSync(FOLDER)
    .flatMap((file) => Object.values(require(join(FOLDER, file))))
    .flatMap((exported) =>
      exported.constructor === Object && !exported.method ? Object.values(exported) : [exported],
    )
    .filter((candidate) => candidate?.method && candidate.path)
    .map((contract) => [`${contract.method} ${contract.path}`, contract]),
);

export function callWith(client, contract, { params, query, body }) {
  const search = new URLSearchParams(Object.entries(query ?? {}).filter(([, value]) => value !== undefined));
  return client.send(contract.method, `${pathOf(contract, params)}?${search}`, body);
}
