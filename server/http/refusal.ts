import {
  REFUSAL_STATUS,
  type RefusalBody,
  type RefusalCode,
  type RefusalDetails,
} from '@heartnote/domain/contracts/refusals';

/** An expected "no". Its message is written for the person holding the phone. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.status = REFUSAL_STATUS[code];
    this.body = { code, message, ...details };
  }
}

export function invalid(field: string, problem: string): Refusal {
  return new Refusal('invalid', `${field}: ${problem}`, { field, problem });
}

export function signedOut(): Refusal {
  return new Refusal('unauthorized', 'Sign in to continue');
}

export function notFound(kind: string): Refusal {
  return new Refusal('not_found', `We could not find that ${kind}`);
}

/** Someone else's record is refused in the same words as one that does not exist. */
export function found<Record>(record: Record | undefined, kind: string): Record {
  if (record === undefined) throw notFound(kind);
  return record;
}
