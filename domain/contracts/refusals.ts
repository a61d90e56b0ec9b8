/** Every way in which the API says no, with its HTTP status. Screens branch on these codes. */
export const REFUSAL_STATUS = {
  invalid: 400,
  wrong_code: 400,
  code_expired: 400,
  name_required: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  unknown_barcode: 404,
  stock_changed: 409,
  too_many_holds: 409,
  wrong_status: 409,
  last_manager: 409,
  other_store: 409,
  duplicate_barcode: 409,
  stale_count: 409,
  below_reserved: 409,
  in_stock: 409,
  overlap: 409,
  shift_started: 409,
  already_offered: 409,
  too_large: 413,
  not_at_store: 422,
  too_early: 422,
  wrong_state: 422,
  needs_review: 422,
  locked: 429,
  too_soon: 429,
  daily_limit: 429,
  internal: 500,
  sms_unavailable: 502,
  assistant_unavailable: 502,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface RefusalDetails {
  /** The input field at fault, so that a form can show the message beside it. */
  field?: string;
  /** The message without the field's name. */
  problem?: string;
  [detail: string]: unknown;
}

export interface RefusalBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
}
