import { buildServer, type Server } from '@heartnote/server/buildServer';
import { type Environment, readConfig } from '@heartnote/server/config';
import { transact } from '@heartnote/server/db/transact';
import { chatCompletionsModel } from '@heartnote/server/features/assistant/chatCompletions';
import { startSession } from '@heartnote/server/features/auth/sessions';
import { type Route, route } from '@heartnote/server/http/route';
import { listPushes, loginWithoutCode, moveClock, readLastSms } from '../devContracts';
import { createIfMissing, devDatabaseUrl } from './database';
import { shopAssistant } from './model/shopAssistant';
import { MovableClock, PushRelay, SmsOutbox } from './standIns';

export interface DevServer extends Server {
  clock: MovableClock;
  sms: SmsOutbox;
  push: PushRelay;
}

const DEV_SETTINGS: Environment = {
  TOKEN_SECRET: 'for development only, where anyone may sign in',
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'warn',
  CODES_PER_ADDRESS_PER_HOUR: '1000000',
  GUEST_QUESTIONS_PER_ADDRESS_PER_DAY: '1000000',
};

function devRoutes(server: DevServer): Route[] {
  const { clock, sms, push } = server;
  return [
    route(readLastSms, (_context, { query }) => Promise.resolve(sms.last(query.phone))),

    route(loginWithoutCode, (context, { body: { phone, name } }) =>
      transact(context, (tx) => startSession(tx, context.secrets, { phone, name: name || 'New shopper' })),
    ),

    route(moveClock, async (_context, { body }) => {
      clock.advance(body.advanceMs);
      if (body.sweep) await server.sweep();
      return { now: clock.now().toISOString() };
    }),

    route(listPushes, (_context, { query }) =>
      Promise.resolve({ items: push.sent.filter(({ userId }) => !query.userId || userId === query.userId) }),
    ),
  ];
}

/** The real server, handed stand-ins for what needs an outside service. */
export async function buildDevServer(
  environment: Environment,
  databaseUrl = devDatabaseUrl(),
): Promise<DevServer> {
  const config = readConfig({ ...DEV_SETTINGS, ...environment, DATABASE_URL: databaseUrl });
  await createIfMissing(config.DATABASE_URL);

  const standIns = { clock: new MovableClock(), sms: new SmsOutbox(), push: new PushRelay() };
  const model = chatCompletionsModel(config) ?? shopAssistant;
  const server = { ...(await buildServer({ ...standIns, model }, config)), ...standIns };
  for (const serve of devRoutes(server)) serve(server.app, server.context);
  return server;
}
