import { randomUUID } from 'node:crypto';
import type { OutputOf } from '@heartnote/domain/contracts/endpoint';
import type { Clock } from '@heartnote/domain/durations';
import type { PushSender, PushToken } from '@heartnote/domain/push';
import type { SmsSender } from '@heartnote/server/ports';
import type { listPushes, readLastSms } from '../devContracts';

/** Runs at real speed, ahead of real time by however far it has been moved. */
export class MovableClock implements Clock {
  private aheadMs = 0;

  now(): Date {
    return new Date(Date.now() + this.aheadMs);
  }

  advance(ms: number): void {
    this.aheadMs += ms;
  }

  set(moment: Date | string): void {
    this.aheadMs = new Date(moment).getTime() - Date.now();
  }
}

export class SmsOutbox implements SmsSender {
  private readonly sent: OutputOf<typeof readLastSms>[] = [];

  send(phone: string, text: string): Promise<void> {
    this.sent.push({ phone, code: /\d{6}/.exec(text)?.[0] ?? null });
    return Promise.resolve();
  }

  last(phone?: string): OutputOf<typeof readLastSms> {
    return this.sent.findLast((sms) => !phone || sms.phone === phone) ?? { phone: null, code: null };
  }
}

/** Keeps pushes for the dev app to collect and raise as local notifications. */
export class PushRelay implements PushSender {
  readonly tokens = new Map<string, PushToken>();
  readonly sent: OutputOf<typeof listPushes>['items'] = [];

  register(token: PushToken): Promise<void> {
    this.tokens.set(token.value, token);
    return Promise.resolve();
  }

  send(userId: string, title: string, body: string): Promise<void> {
    this.sent.push({ id: randomUUID(), userId, title, body });
    return Promise.resolve();
  }
}
