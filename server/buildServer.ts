import { SECOND } from '@heartnote/domain/durations';
import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import type { Context } from './context';
import { openDatabase } from './db/migrate';
import { keepSweeping, sweepOnce } from './dueWork';
import { jobs, routes } from './features';
import { createSecrets } from './features/auth/secrets';
import { setUpHttp } from './http/setUpHttp';
import { createPublisher } from './live/publisher';
import { serveLive } from './live/serveLive';
import type { ServerPorts } from './ports';
import { StartupError } from './startupError';

const SHUTDOWN_GRACE = 10 * SECOND;

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Runs all due work once. */
  sweep(): Promise<void>;
  /** Listens and keeps the due work running until `app.close()`. Gives the address. */
  start(): Promise<string>;
}

/** Migrates the database and builds the server, without listening yet. */
export async function buildServer(ports: ServerPorts, config: Config): Promise<Server> {
  const db = await openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const app = await setUpHttp(config);
  const publisher = createPublisher(db, (err) =>
    app.log.error({ err }, 'live events are waiting to be sent'),
  );
  const secrets = await createSecrets(config.TOKEN_SECRET);
  const context: Context = { ...ports, config, db, secrets, log: app.log, publish: publisher.publish };

  await serveLive(app, context);
  for (const serve of routes) serve(app, context);

  app.addHook('preClose', (done) => {
    // Node would wait without end for a connection that was opened and never used.
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE).unref();
    done();
  });

  let stopSweeping: (() => Promise<void>) | undefined;
  app.addHook('onClose', async () => {
    await stopSweeping?.();
    await publisher.close();
    await db.destroy();
  });

  return {
    app,
    context,
    sweep: () => sweepOnce(jobs, context),
    async start() {
      const address = await app.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
        throw new StartupError(`${error.message}.\nSet HOST and PORT to a free address.`);
      });
      stopSweeping = keepSweeping(jobs, context);
      return address;
    },
  };
}

/** Finishes the requests in hand before the process ends. */
export function closeOnSignal({ app }: Server): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // The operator's providers may hold handles that would keep the process alive.
    process.once(signal, () => void app.close().then(() => process.exit(0)));
  }
}
