import type { verifyCode } from '@heartnote/domain/contracts/auth';
import type { BodyOf } from '@heartnote/domain/contracts/endpoint';
import { after, SECOND } from '@heartnote/domain/durations';
import { callOpen } from '@/api/client';
import { refusalOf } from '@/api/errors';
import { fromThisDevice } from '@/api/guest';
import { device } from '@/services/device/ports';
import { beginSession } from '@/services/session';
import { type Change, type Reaction, useChange } from './useChange';

export interface SentCode {
  phone: string;
  resendAt: Date;
}

async function askForCode(typed: string): Promise<SentCode> {
  const { phone, resendInSeconds } = await callOpen('POST /auth/code', { body: { phone: typed } }).catch(
    (error: unknown) => {
      // A code sent moments ago still works, so the person goes on to enter it.
      const wait = refusalOf(error, 'too_soon')?.resendInSeconds;
      if (typeof wait !== 'number') throw error;
      return { phone: typed, resendInSeconds: wait };
    },
  );
  return { phone, resendAt: after(device().clock.now(), resendInSeconds * SECOND) };
}

export function useSendCode(reaction: Reaction<SentCode>): Change<string> {
  return useChange({ ...reaction, send: askForCode });
}

export function useVerifyCode(reaction: Reaction<void>): Change<BodyOf<typeof verifyCode>> {
  return useChange({
    ...reaction,
    inline: true,
    send: async (body) => beginSession(await callOpen('POST /auth/verify', { body }, fromThisDevice())),
  });
}
