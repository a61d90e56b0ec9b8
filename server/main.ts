import { systemClock } from '@heartnote/domain/durations';
import { buildServer, closeOnSignal } from './buildServer';
import { readConfig } from './config';
import { loadProviders } from './providers';
import { runCommand } from './startupError';

runCommand(async () => {
  const config = readConfig(process.env);
  const providers = await loadProviders(config.PROVIDERS_MODULE);
  const server = await buildServer({ ...providers, clock: systemClock }, config);

  if (!providers.push) server.app.log.warn('No push sender: notices appear only inside the app');
  closeOnSignal(server);
  await server.start();
});
