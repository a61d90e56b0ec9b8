import { DAY, MINUTE, SECOND } from './durations';

export const SIGN_IN = {
  codeLength: 6,
  codeLifetime: 5 * MINUTE,
  resendAfter: 30 * SECOND,
  wrongEntriesBeforeLock: 5,
  lockLength: 15 * MINUTE,
  codesPerNumberPerHour: 6,
  accessTokenLifetime: 15 * MINUTE,
  refreshTokenIdleLifetime: 90 * DAY,
} as const;
