import { createHmac, randomBytes, subtle } from 'node:crypto';
import { after } from '@heartnote/domain/durations';
import { SIGN_IN } from '@heartnote/domain/signIn';
import { jwtVerify, SignJWT } from 'jose';

/** Everything that needs the server's secret. */
export interface Secrets {
  /** Keyed, because six-digit codes and phone numbers are few enough to guess from a plain hash. */
  hash(value: string): string;
  signAccessToken(sessionId: string, now: Date): Promise<string>;
  /** Gives the session's id, or undefined for a forged or expired token. */
  readAccessToken(token: string, now: Date): Promise<string | undefined>;
}

export function opaqueToken(): string {
  return randomBytes(32).toString('base64url');
}

export async function createSecrets(secret: string): Promise<Secrets> {
  const keyFor = (purpose: string): Buffer<ArrayBuffer> =>
    createHmac('sha256', secret).update(purpose).digest();
  const hashingKey = keyFor('hashing');
  const signingKey = await subtle.importKey(
    'raw',
    keyFor('signing'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    hash: (value) => createHmac('sha256', hashingKey).update(value).digest('base64url'),
    signAccessToken: (sessionId, now) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(sessionId)
        .setExpirationTime(after(now, SIGN_IN.accessTokenLifetime))
        .sign(signingKey),
    readAccessToken: (token, now) =>
      jwtVerify(token, signingKey, { algorithms: ['HS256'], currentDate: now }).then(
        ({ payload }) => payload.sub,
        () => undefined,
      ),
  };
}
