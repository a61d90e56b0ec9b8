import type { z } from 'zod';
import type { RefusalCode } from './refusals';

/** Each level admits the ones after it. */
export type Access = 'anyone' | 'signedIn' | 'staff' | 'manager';

/** One HTTP call, described once for the server, the app, the tests and OpenAPI. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  /** A call open to anyone that answers differently for a signed-in caller. */
  personalised?: true;
  /**
   * A queue may be sent from a locked phone, or after its owner has left the team.
   * So this call also admits `Authorization: Clock <token>`, and former staff.
   */
  takesClockQueue?: true;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Set when the body is a file rather than JSON. */
  file?: { mediaType: string; maxBytes: number };
  output: z.ZodType;
  /** The refusals particular to this call, beyond malformed input and access. */
  refusals?: readonly RefusalCode[];
}

export function endpoint<const E extends Endpoint>(description: E): E {
  return description;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives, once checked and cleaned. */
export type ParsedInputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type OutputOf<E extends Endpoint> = z.output<E['output']>;
export type BodyOf<E extends Endpoint> = z.input<E['body']>;

/** The endpoints among a module's exports, by addresses such as `GET /products/:id`. */
export type ByAddress<Exports> = {
  [E in Extract<Exports[keyof Exports], Endpoint> as `${E['method']} ${E['path']}`]: E;
};

export function pathOf(path: string, params: unknown): string {
  return path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}

/** Carries a guest's UUID. Sent with a sign-in or a token, it moves that guest's thread to the account. */
export const DEVICE_HEADER = 'x-device-id';
