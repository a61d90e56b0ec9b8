import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ServerPorts } from './ports';
import { StartupError } from './startupError';

type Providers = Pick<ServerPorts, 'sms' | 'push'>;

const GUIDE = 'See "Providers" in docs/deploying.md.';

/** Loads the operator's own file, which exports `sms` and, if they have one, `push`. */
export async function loadProviders(path: string | undefined): Promise<Providers> {
  if (!path) throw new StartupError(`Set PROVIDERS_MODULE to a file that exports your SMS sender. ${GUIDE}`);

  const { sms, push } = (await import(pathToFileURL(resolve(path)).href).catch((error: Error) => {
    throw new StartupError(`PROVIDERS_MODULE could not be loaded: ${error.message}`);
  })) as Partial<Providers>;

  if (typeof sms?.send !== 'function') {
    throw new StartupError(
      `${path} must export \`sms\` with send(phone, text): nobody can sign in without it. ${GUIDE}`,
    );
  }
  if (push && (typeof push.register !== 'function' || typeof push.send !== 'function')) {
    throw new StartupError(
      `The \`push\` in ${path} needs register(token) and send(userId, title, body). ${GUIDE}`,
    );
  }
  return { sms, push };
}
