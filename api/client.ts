import type * as contracts from '@heartnote/domain/contracts/all';
import type { ByAddress, InputOf, OutputOf } from '@heartnote/domain/contracts/endpoint';
import type { AxiosRequestConfig } from 'axios';
import { useAccount } from '@/stores/account';
import { refusalOf } from './errors';
import { exchange } from './http';

// Only the contracts' types are imported: building their schemas would delay the first screen.
type Api = ByAddress<typeof contracts & typeof contracts.swapSteps>;
type AddressWhere<Facts> = { [A in keyof Api]: Api[A] extends Facts ? A : never }[keyof Api];
type OpenAddress = Exclude<AddressWhere<{ access: 'anyone' }>, AddressWhere<{ personalised: true }>>;
type PersonalAddress = Exclude<keyof Api, OpenAddress>;

let onSessionEnded: () => void;
let refreshing: Promise<void> | undefined;

export function whenSessionEnds(listener: () => void): void {
  onSessionEnded = listener;
}

/** Calls an endpoint that answers everyone alike, so it waits for no token. Rejects with an ApiError. */
export async function callOpen<A extends OpenAddress>(
  address: A,
  input: InputOf<Api[A]>,
  options?: AxiosRequestConfig,
): Promise<OutputOf<Api[A]>> {
  return (await exchange<OutputOf<Api[A]>>(address, input, options)).data;
}

function isStillSignedInWith(refreshToken: string): boolean {
  return useAccount.getState().refreshToken === refreshToken;
}

async function refresh(refreshToken: string): Promise<void> {
  try {
    const { accessToken } = await callOpen('POST /auth/refresh', { body: { refreshToken } });
    if (isStillSignedInWith(refreshToken)) useAccount.setState({ accessToken });
  } catch (error) {
    // Only the server's own refusal signs anyone out; a lost connection never does.
    if (refusalOf(error, 'unauthorized') && isStillSignedInWith(refreshToken)) onSessionEnded();
    throw error;
  }
}

/** Calls that need a new token at the same time share one refresh. */
async function accessTokenOtherThan(rejected: string | null, refreshToken: string): Promise<string | null> {
  if (useAccount.getState().accessToken === rejected) {
    await (refreshing ??= refresh(refreshToken).finally(() => (refreshing = undefined)));
  }
  return isStillSignedInWith(refreshToken) ? useAccount.getState().accessToken : null;
}

/** Calls an endpoint as the signed-in person, retrying once after a refresh. Rejects with an ApiError. */
export async function call<A extends PersonalAddress>(
  address: A,
  input: InputOf<Api[A]>,
  options: AxiosRequestConfig = {},
): Promise<OutputOf<Api[A]>> {
  async function send(accessToken: string | null): Promise<OutputOf<Api[A]>> {
    const headers = { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...options.headers };
    return (await exchange<OutputOf<Api[A]>>(address, input, { ...options, headers })).data;
  }

  const { refreshToken } = useAccount.getState();
  if (!refreshToken) return send(null);
  const accessToken = await accessTokenOtherThan(null, refreshToken);
  try {
    return await send(accessToken);
  } catch (error) {
    if (!refusalOf(error, 'unauthorized') || !isStillSignedInWith(refreshToken)) throw error;
    return send(await accessTokenOtherThan(accessToken, refreshToken));
  }
}

export async function itemsOf<Item>(list: Promise<{ items: Item[] }>): Promise<Item[]> {
  return (await list).items;
}

/** Decoding drops the byte-order mark, without which a spreadsheet misreads accents. */
export async function download<A extends PersonalAddress>(
  address: A,
  input: InputOf<Api[A]>,
): Promise<string> {
  return String(await call(address, input)).replace(/^\ufeff?/, '\ufeff');
}
