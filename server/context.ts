import type { Clock } from '@heartnote/domain/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config';
import type { Db } from './db/connect';
import type { Secrets } from './features/auth/secrets';
import type { Broadcast } from './live/rooms';
import type { ServerPorts } from './ports';

/** Enough to change data and tell the apps. The operator's commands need no more than this. */
export interface Workplace {
  db: Db;
  clock: Clock;
  publish: (broadcasts: Broadcast[]) => void;
}

export interface Context extends Workplace, ServerPorts {
  config: Config;
  log: FastifyBaseLogger;
  secrets: Secrets;
}
