import type { RefusalBody, RefusalCode } from '@heartnote/domain/contracts/refusals';
import { isAxiosError } from 'axios';

/** The server's refusal or, with no `refusal`, a call that got no answer from it. */
export class ApiError extends Error {
  constructor(
    readonly refusal?: RefusalBody,
    readonly status: number = 0,
  ) {
    super(
      refusal?.problem ??
        refusal?.message ??
        'We could not reach the store. Check your connection and try again',
    );
  }
}

export function asApiError(error: unknown): unknown {
  if (!isAxiosError<RefusalBody | undefined>(error)) return error;
  const { data, status } = error.response ?? {};
  // A proxy or a Wi-Fi sign-in page can answer too, but not with a code.
  return data?.code ? new ApiError(data, status) : new ApiError();
}

export function refusalOf(error: unknown, code?: RefusalCode): RefusalBody | undefined {
  const refusal = error instanceof ApiError ? error.refusal : undefined;
  return !code || refusal?.code === code ? refusal : undefined;
}

/** Whether the server has said no, so that sending the same again would not help. */
export function isFinal(error: unknown): boolean {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export function explain(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again';
}
