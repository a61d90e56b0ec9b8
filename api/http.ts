import { pathOf } from '@heartnote/domain/contracts/endpoint';
import { SECOND } from '@heartnote/domain/durations';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, asApiError } from './errors';

// Android's HTTP client has no time limit of its own.
const http = axios.create({ timeout: 15 * SECOND });

export function setApiUrl(url: string): void {
  http.defaults.baseURL = url;
}

/** One request to an address such as `GET /products/:id`. Rejects with an ApiError. */
export async function exchange<Output>(
  address: string,
  { params, query, body }: { params?: unknown; query?: unknown; body?: unknown },
  options?: AxiosRequestConfig,
): Promise<AxiosResponse<Output>> {
  const [method, path = ''] = address.split(' ');
  const response = await http
    .request<Output>({ ...options, method, url: pathOf(path, params), params: query, data: body })
    .catch((error: unknown) => {
      throw asApiError(error);
    });
  // A Wi-Fi sign-in page answers 200 too.
  if (response.status === 200 && !/json|csv/.test(String(response.headers['content-type']))) {
    throw new ApiError();
  }
  return response;
}
