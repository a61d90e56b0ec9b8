import { refreshAccess } from '@heartnote/domain/contracts/auth';
import { type Endpoint, type InputOf, type OutputOf, pathOf } from '@heartnote/domain/contracts/endpoint';
import { SECOND } from '@heartnote/domain/durations';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { useAccount } from '@/stores/account';
import { ApiError, asApiError, refusalOf } from './errors';

// Android's HTTP client has no time limit of its own.
const http = axios.create({ timeout: 15 * SECOND });

let onSessionEnded: () => void;
let refreshing: Promise<void> | undefined;

export function configureApi(options: { baseUrl: string; onSessionEnded: () => void }): void {
  http.defaults.baseURL = options.baseUrl;
  onSessionEnded = options.onSessionEnded;
}

function isStillSignedInWith(refreshToken: string): boolean {
  return useAccount.getState().refreshToken === refreshToken;
}

async function refresh(refreshToken: string): Promise<void> {
  try {
    const { accessToken } = await call(refreshAccess, { body: { refreshToken } });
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

/** Like `call`, for when the status or headers matter. */
export async function exchange<E extends Endpoint>(
  contract: E,
  input: InputOf<E>,
  options: AxiosRequestConfig = {},
): Promise<AxiosResponse<OutputOf<E>>> {
  const { params, query, body } = input as { params?: unknown; query?: unknown; body?: unknown };

  async function send(accessToken: string | null): Promise<AxiosResponse<OutputOf<E>>> {
    const headers = { ...(accessToken && { authorization: `Bearer ${accessToken}` }), ...options.headers };
    const response = await http
      .request<OutputOf<E>>({
        ...options,
        method: contract.method,
        url: pathOf(contract, params),
        params: query,
        data: body,
        headers,
      })
      .catch((error: unknown) => {
        throw asApiError(error);
      });
    // A Wi-Fi sign-in page answers 200 too.
    if (response.status === 200 && !/json|csv/.test(String(response.headers['content-type']))) {
      throw new ApiError();
    }
    return response;
  }

  const { refreshToken } = useAccount.getState();
  if (!refreshToken || (contract.access === 'anyone' && !contract.personalised)) return send(null);

  const accessToken = await accessTokenOtherThan(null, refreshToken);
  try {
    return await send(accessToken);
  } catch (error) {
    if (!refusalOf(error, 'unauthorized') || !isStillSignedInWith(refreshToken)) throw error;
    return send(await accessTokenOtherThan(accessToken, refreshToken));
  }
}

/** Calls an endpoint as the signed-in person, retrying once after a refresh. Rejects with an ApiError. */
export async function call<E extends Endpoint>(
  contract: E,
  input: InputOf<E>,
  options?: AxiosRequestConfig,
): Promise<OutputOf<E>> {
  return (await exchange(contract, input, options)).data;
}

export async function itemsOf<Item>(list: Promise<{ items: Item[] }>): Promise<Item[]> {
  return (await list).items;
}

/** Decoding drops the byte-order mark, without which a spreadsheet misreads accents. */
export async function download<E extends Endpoint>(contract: E, input: InputOf<E>): Promise<string> {
  return String(await call(contract, input)).replace(/^\ufeff?/, '\ufeff');
}
